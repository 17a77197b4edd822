import { useAnimatedKeyboard } from '@gorhom/bottom-sheet/src/hooks/useAnimatedKeyboard';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';

const turnTo = (width, height) => {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
};

// The library's own hook, as patched. Unpatched, it takes the keyboard to be taller than the screen.
test('the sheet leaves room for just the keyboard after the phone has turned', async () => {
  const listen = jest.spyOn(Keyboard, 'addListener');
  turnTo(390, 844);
  const { state } = renderHook(useAnimatedKeyboard).result.current;
  state.set({ ...state.get(), target: 1 });
  turnTo(844, 390);
  const [, onShow] = listen.mock.calls.find(([name]) => name.endsWith('Show'));
  act(() => onShow({ endCoordinates: { height: 200, screenY: 190 }, duration: 0 }));
  await waitFor(() => expect(state.get().height).toBe(200));
});
