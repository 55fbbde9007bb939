import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { FONT_FAMILIES } from '../theme/typography';
import { Typography, type TypographyProps } from './Typography';

interface HighlightedTextProps extends Omit<TypographyProps, 'children'> {
  text: string;
  /** Indexes into `text`, `end` exclusive. They may overlap and be in any order. */
  ranges: readonly { start: number; end: number }[];
}

export const HighlightedText = ({
  text,
  ranges,
  ...typographyProps
}: HighlightedTextProps): ReactElement => {
  const styles = useStyles();
  const segments: ReactNode[] = [];
  let offset = 0;

  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push(
      text.slice(offset, start),
      <Text key={start} style={styles.highlight}>
        {text.slice(start, range.end)}
      </Text>
    );
    offset = range.end;
  }
  segments.push(text.slice(offset));

  return <Typography {...typographyProps}>{segments}</Typography>;
};

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    color: colors.text,
    backgroundColor: colors.warningTint,
    fontFamily: FONT_FAMILIES.semibold,
  },
}));
