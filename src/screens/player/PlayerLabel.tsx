import type { ReactElement } from 'react';
import { Typography, type TypographyProps } from '../../components/Typography';

/** One line of text in the controls. The 16:9 frame cannot grow, so the system's scale is limited. */
export const PlayerLabel = (props: TypographyProps): ReactElement => (
  <Typography
    variant="caption"
    weight="semibold"
    isTabular
    numberOfLines={1}
    maxFontSizeMultiplier={1.2}
    {...props}
  />
);
