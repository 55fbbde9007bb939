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

/** The large title of a tab, for the `header` of `Screen`. */
export const ScreenHeader = ({ title, eyebrow, actions }: ScreenHeaderProps): ReactElement => {
  const { fontScale } = useTheme();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow ? <Typography variant="overline">{eyebrow}</Typography> : null}
        <Typography
          role="heading"
          variant={fontScale > 1.15 ? 'title' : 'screenTitle'}
          numberOfLines={2}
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
