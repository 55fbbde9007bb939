import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, usePendingAction } from '../hooks/usePendingAction';
import { SPACING } from '../theme/spacing';
import type { Tone } from '../theme/tones';
import { Button } from './Button';
import { TrailIllustration } from './TrailIllustration';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  actionLabel?: string;
  actionIcon?: LucideIcon;
  /** The button shows a spinner until a returned promise settles. */
  onAction?: Action;
  /** Further actions, below the main one. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  tone = 'primary',
  actionLabel,
  actionIcon,
  onAction,
  children,
}: EmptyStateProps): ReactElement => {
  const { isPending, runAction } = usePendingAction(onAction);

  return (
    <View style={styles.container}>
      <TrailIllustration icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Typography role="heading" variant="title" align="center">
          {title}
        </Typography>
        <Typography align="center">{message}</Typography>
      </View>
      <View style={styles.actions}>
        {actionLabel && onAction ? (
          <Button label={actionLabel} icon={actionIcon} isLoading={isPending} onPress={runAction} />
        ) : null}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm },
});
