import { type ReactElement, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { type Svg, SvgXml } from 'react-native-svg';

import { useObservable } from '@/hooks/use-observable';
import { systemClock, within } from '@/utils/clock';
import { createObservable } from '@/utils/observable';

import type { SvgPicture } from './film.types';

const DRAW_LIMIT_SEC = 10;
const NOT_DRAWN = 'The phone did not draw the overlay';

type Request = { id: number; picture: SvgPicture; answer(base64?: string): void };

const staged = createObservable<Request | null>(null);
let requestCount = 0;

/** Turns a picture into a PNG in Base64, one at a time. react-native-svg can do that only for a mounted view. */
export async function drawOnStage(picture: SvgPicture): Promise<string> {
  const answered = new Promise<string | undefined>((answer) =>
    staged.set({ id: ++requestCount, picture, answer }),
  );
  const base64 = await within(systemClock, DRAW_LIMIT_SEC, NOT_DRAWN, answered).finally(() =>
    staged.set(null),
  );
  if (!base64) throw new Error(NOT_DRAWN);
  return base64;
}

function StagedPicture({ picture, answer }: Request): ReactElement {
  const svg = useRef<Svg>(null);
  const pixels = { width: picture.width, height: picture.height };
  const points = {
    width: Math.ceil(pixels.width / PixelRatio.get()),
    height: Math.ceil(pixels.height / PixelRatio.get()),
  };
  // iOS draws at the view's own size, in points; Android fills the pixels that it is given.
  const capture = (): void =>
    svg.current?.toDataURL(answer, Platform.OS === 'ios' ? points : pixels);
  return (
    <View aria-hidden testID="svg-stage" style={styles.stage} onLayout={capture}>
      <SvgXml xml={picture.xml} override={{ ref: svg, ...points }} />
    </View>
  );
}

/** Mounted once, at the root. Android waits until the view is on screen, so one corner of it is. */
export function SvgStage(): ReactElement | null {
  const request = useObservable(staged);
  return request && <StagedPicture key={request.id} {...request} />;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, overflow: 'hidden' },
});
