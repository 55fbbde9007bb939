import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** The tone of the icon tile; `danger` also colors the title. */
  tone?: Tone;
  value?: string;
  /** Replaces the chevron. It is outside the row's own button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export const ListRow = ({
  title,
  description,
  icon,
  tone,
  value,
  trailing,
  onPress,
  isDisabled,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement => {
  const { colors, isNarrow } = useTheme();

  const content = (
    <>
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Typography
            variant="row"
            color={tone === 'danger' ? 'danger' : 'text'}
            style={styles.shrinking}
          >
            {title}
          </Typography>
          {value ? (
            <Typography variant="secondary" color="textMuted" isTabular style={styles.shrinking}>
              {value}
            </Typography>
          ) : null}
        </View>
        {description ? (
          <Typography variant="secondary" color="textMuted">
            {description}
          </Typography>
        ) : null}
      </View>
      {onPress && !trailing && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableArea
          aria-label={ariaLabel}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </PressableArea>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  // The value wraps below the title where both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1 },
  trailing: { paddingRight: SPACING.lg },
});
