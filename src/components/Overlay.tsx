import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/spacing';
import { ContentVisibilityContext } from './ContentVisibilityContext';
import { useOverlayRegistration } from './openOverlays';

interface OverlayProps {
  isVisible: boolean;
  /** The name of the dialog for screen readers. */
  label: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  placement?: 'center' | 'bottom';
  children: ReactNode;
}

/** The app's only native modal, so that the app lock can hide every dialog and sheet. */
export const Overlay = ({
  isVisible,
  label,
  onClose,
  placement = 'center',
  children,
}: OverlayProps): ReactElement | null => {
  const styles = useStyles();
  const isContentVisible = useContext(ContentVisibilityContext);
  const { top } = useSafeAreaInsets();
  useOverlayRegistration(isVisible && isContentVisible);
  if (!isContentVisible) return null;

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, styles[placement], { paddingTop: top + SPACING.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  bottom: { justifyContent: 'flex-end' },
}));
