import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  actions?: ReactNode;
}

const MAX_LARGE_TITLE_LENGTH = 16;
const MAX_LARGE_TITLE_FONT_SCALE = 1.15;

/** The large title of a tab, for the `header` of `Screen`. */
export const ScreenHeader = ({ title, eyebrow, actions }: ScreenHeaderProps): ReactElement => {
  const { fontScale } = useTheme();
  // The header is pinned, so a title that would wrap at full size uses the smaller variant.
  const isLarge = title.length <= MAX_LARGE_TITLE_LENGTH && fontScale <= MAX_LARGE_TITLE_FONT_SCALE;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow ? (
          <Typography variant="secondary" weight="medium" color="textMuted">
            {eyebrow}
          </Typography>
        ) : null}
        <Typography
          role="heading"
          variant={isLarge ? 'screenTitle' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Typography>
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, gap: 2 },
});
