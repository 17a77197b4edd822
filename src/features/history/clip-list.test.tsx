import { act, render } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ClipList } from './clip-list';
import { useClipPages } from './use-clip-pages';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('./clip-row', () => ({ ClipRow: () => null }));
jest.mock('./use-clip-pages', () => ({ useClipPages: jest.fn() }));

const ROW_PX = 64;

function listOf(first, count) {
  const items = Array.from({ length: count }, (_, n) => ({ kind: 'clip', key: `${first + n}` }));
  useClipPages.mockReturnValue({ items, readOn() {} });
  return <ClipList scope={{ filter: 'all' }} start={{ id: '45' }} isShown />;
}

function takeScrolledRows() {
  const { scrollTo } = ScrollView.prototype;
  const rows = new Set(scrollTo.mock.calls.map(([{ y }]) => y / ROW_PX));
  scrollTo.mockClear();
  return [...rows];
}

beforeEach(() => {
  jest.useFakeTimers();
  takeScrolledRows();
});

test.each([
  ['a newer page arrives', 0, 80, 44],
  ['clips above it go', 42, 38, 2],
])('an opening list stays with its clip when %s', (_, first, count, row) => {
  const { rerender } = render(listOf(40, 40));
  expect(takeScrolledRows()).toEqual([4]);
  rerender(listOf(first, count));
  act(() => jest.advanceTimersByTime(1000));
  expect(takeScrolledRows()).toEqual([row]);
});
