import { render, screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../theme/colors';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Typography } from './Typography';

function renderText({ preference = 'light', fontScale = 1, style }) {
  render(
    <ThemeProvider preference={preference} fontScale={fontScale}>
      <Typography style={style}>Listening</Typography>
    </ThemeProvider>
  );
  return screen.getByText('Listening');
}

it('multiplies the size and line height by the font scale', () => {
  expect(renderText({ fontScale: 1.25 })).toHaveStyle({ fontSize: 20, lineHeight: 30 });
});

it('scales a size given in style, with a proportional line height', () => {
  expect(renderText({ fontScale: 1.25, style: { fontSize: 32 } })).toHaveStyle({
    fontSize: 40,
    lineHeight: 60,
  });
});

it('uses the dark colors when dark is preferred', () => {
  expect(renderText({ preference: 'dark' })).toHaveStyle({ color: DARK_COLORS.textBody });
});
