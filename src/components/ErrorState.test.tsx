import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorState } from './ErrorState';

it('is busy while the retry runs', () => {
  render(<ErrorState message="Failed" onRetry={() => new Promise(() => {})} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});
