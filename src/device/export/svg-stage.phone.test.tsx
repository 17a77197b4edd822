import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, processColor } from 'react-native';
import SvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { Colors, Overlay } from '@/constants/theme';
import { picture } from '@/features/export/overlay-shapes';
import { pathMap } from '@/features/export/path-map';
import { viewAround } from '@/features/map/viewport';
import { createStreetMap } from '@/features/regions/street-map';

import { drawOnStage, SvgStage } from './svg-stage';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

async function stageInset() {
  const [place, box] = [
    { lat: 47, lon: 9 },
    { width: 480, height: 270 },
  ];
  const look = {
    theme: Colors.dark,
    pathColor: Overlay.text,
    bareGround: Overlay.label,
    cornerPx: 8,
  };
  const inset = picture(
    box,
    await pathMap(createStreetMap([]), viewAround(place, box, 200), [[place]], look),
  );
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  render(<SvgStage />);
  let drawing;
  act(() => void (drawing = Promise.allSettled([drawOnStage(inset)])));
  fireEvent(screen.getByTestId('svg-stage', { includeHiddenElements: true }), 'layout');
  const [, size, callback] = SvgViewModule.toDataURL.mock.lastCall;
  return { size, answer: (...base64) => act(() => (callback(...base64), drawing)) };
}

test('the native views get the inset at its size, and their PNG comes back', async () => {
  const { size, answer } = await stageInset();
  const propsOf = (type) => screen.UNSAFE_getByType(type).props;

  expect(size).toEqual(
    Platform.OS === 'ios' ? { width: 160, height: 90 } : { width: 480, height: 270 },
  );
  expect(propsOf(Platform.OS === 'ios' ? 'RNSVGSvgView' : 'RNSVGSvgViewAndroid')).toMatchObject({
    bbWidth: 160,
    vbWidth: 480,
    vbHeight: 270,
  });
  expect(propsOf('RNSVGRect').fill.payload).toBe(processColor(Overlay.label));
  expect(propsOf('RNSVGPath').stroke.payload).toBe(processColor(Overlay.text));

  expect(await answer('iVBORw==')).toMatchObject([{ value: 'iVBORw==' }]);
  expect(screen.toJSON()).toBeNull();
});

test('an answer with no picture is an error', async () => {
  const { answer } = await stageInset();

  expect(await answer()).toMatchObject([
    { reason: { message: 'The phone did not draw the overlay' } },
  ]);
});
