import { render, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../theme/colors';
import { HighlightedText } from './HighlightedText';

it('highlights the text of a range', () => {
  render(<HighlightedText text="Ask open questions" ranges={[{ start: 4, end: 8 }]} />);

  expect(screen.getByText('open')).toHaveStyle({ backgroundColor: LIGHT_COLORS.warningTint });
});

it('keeps the text intact when ranges overlap and are unsorted', () => {
  const ranges = [
    { start: 6, end: 12 },
    { start: 4, end: 8 },
    { start: 5, end: 6 },
  ];

  render(<HighlightedText text="Ask open questions" ranges={ranges} />);

  expect(screen.getByText('Ask open questions')).toBeOnTheScreen();
});
