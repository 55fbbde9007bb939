import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement => {
  const { isNarrow } = useTheme();
  const styles = useStyles();

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && !isNarrow && (
            <IconTile icon={icon} size={48} tone={isDestructive ? 'danger' : 'primary'} />
          )}
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography variant={isNarrow ? 'secondary' : 'body'}>{message}</Typography>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
};

const useStyles = createStyles(({ colors, isNarrow }) => ({
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    marginBottom: SPACING.xxxl,
    backgroundColor: colors.surface,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.dialog,
    overflow: 'hidden',
  },
  content: {
    gap: SPACING.md,
    padding: isNarrow ? SPACING.lg : SPACING.xxl,
    paddingBottom: SPACING.sm,
  },
  actions: {
    gap: SPACING.sm,
    padding: isNarrow ? SPACING.lg : SPACING.xxl,
    paddingTop: SPACING.md,
  },
}));
