import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it.each([
  ['enabled', {}, 1],
  ['loading', { isLoading: true }, 0],
  ['disabled', { isDisabled: true }, 0],
])('handles a press while %s (%j) with %i calls of onPress', (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
