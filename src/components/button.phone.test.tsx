import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

test.each([
  [false, 1],
  [true, 0],
])('with disabled %s, a press is heard %i times', (disabled, times) => {
  const onPress = jest.fn();
  render(<Button label="Delete" icon="delete" disabled={disabled} onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onPress).toHaveBeenCalledTimes(times);
});
