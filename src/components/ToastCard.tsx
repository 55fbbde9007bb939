import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { GUTTER, SPACING } from '../theme/spacing';
import { IconTile } from './IconTile';
import { NOTICE_ICONS, type NoticeTone } from './noticeIcons';
import { Typography } from './Typography';

interface ToastCardProps {
  message: string;
  tone: NoticeTone;
}

export const ToastCard = ({ message, tone }: ToastCardProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles.toast}>
      <IconTile icon={NOTICE_ICONS[tone]} tone={tone} size={32} />
      <Typography role="status" variant="row" weight="medium" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
};

const useStyles = createStyles(({ colors, isDark }) => ({
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    // A shadow alone does not separate the toast from a dark card.
    backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.borderStrong : colors.border,
    borderRadius: RADII.group,
    boxShadow: SHADOWS.dialog,
  },
  message: { flexShrink: 1 },
}));
