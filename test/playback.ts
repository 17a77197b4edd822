import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openTab, pass, press } from './app';
import { storeClip } from './clips';

export const MAP_SIZE = { width: 360, height: 240 };
export const SCRUBBER_PX = 300;

/** Stores a clip with a file where its video belongs. */
export async function saveClip({ core }, row, children) {
  await act(async () => {
    await core.files.write(row.filePath, new Uint8Array(8));
    await storeClip(core.database, row, children);
  });
}

/** Jest lays nothing out, so a view that measures itself is told its size. */
export async function layOut(element, size) {
  if (element) fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await pass(0.1);
}

export async function layOutClip() {
  await pass(0.3, 0.05);
  await layOut(screen.queryByTestId('scrubber'), { width: SCRUBBER_PX, height: 44 });
  await layOut(screen.queryByLabelText('Recorded video'), { width: 360, height: 200 });
  await layOut(screen.queryByLabelText("Map of the clip's path"), MAP_SIZE);
}

export async function openClip(name = /^Clip at/) {
  await openTab('History');
  await press(name);
  await layOutClip();
}

/** Begins with the first event, moves through the rest and ends with the last. */
export async function gesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await pass(0.5, 0.1);
}
