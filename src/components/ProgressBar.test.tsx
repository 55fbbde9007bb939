import { render, screen } from '@testing-library/react-native';
import { ProgressBar } from './ProgressBar';

it.each([
  [0.404, 40],
  [1.2, 100],
  [-1, 0],
  [NaN, 0],
])('announces progress %p as %i percent', (progress, expectedPercent) => {
  render(<ProgressBar label="Module" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Module' })).toHaveAccessibilityValue({
    now: expectedPercent,
  });
});
