import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { type Action, usePendingAction } from '../hooks/usePendingAction';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/spacing';
import { TONES } from '../theme/tones';
import { TEXT_VARIANTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { NOTICE_ICONS, type NoticeTone } from './noticeIcons';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface NoticeStripProps {
  message: string;
  tone?: NoticeTone;
  icon?: LucideIcon;
  actionLabel?: string;
  /** A spinner replaces the icon until a returned promise settles. */
  onAction?: Action;
  style?: StyleProp<ViewStyle>;
}

const ICON_SIZE = 18;

export const NoticeStrip = ({
  message,
  tone = 'neutral',
  icon: Icon = NOTICE_ICONS[tone],
  actionLabel,
  onAction,
  style,
}: NoticeStripProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const { isPending, runAction } = usePendingAction(onAction);
  const isAlert = tone === 'danger';

  // iOS has no live regions, so VoiceOver would not read an error that appears.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View
      style={[
        styles.strip,
        { backgroundColor: colors[background] },
        tone === 'neutral' && styles.outlined,
        style,
      ]}
    >
      <View style={styles.icon}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon size={ICON_SIZE} color={colors[foreground]} />
        )}
      </View>
      <View style={styles.content}>
        <Typography
          role={isAlert ? 'alert' : 'status'}
          aria-live={isAlert ? undefined : 'polite'}
          variant="secondary"
          weight="medium"
          color={tone === 'neutral' ? 'textBody' : 'text'}
          style={styles.message}
        >
          {message}
        </Typography>
        {actionLabel && onAction ? (
          <PressableArea
            aria-busy={isPending}
            isDisabled={isPending}
            onPress={runAction}
            style={styles.action}
          >
            <Typography
              variant="secondary"
              weight="bold"
              color={tone === 'neutral' ? 'primary' : foreground}
              style={styles.actionLabel}
            >
              {actionLabel}
            </Typography>
          </PressableArea>
        ) : null}
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors, fontScale }) => ({
  strip: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  outlined: { borderWidth: 1, borderColor: colors.track },
  icon: {
    width: ICON_SIZE,
    height: TEXT_VARIANTS.secondary.lineHeight * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The action wraps below a message that needs the whole line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.md, marginVertical: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
