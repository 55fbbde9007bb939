import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 240;

export const BottomSheet = ({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement => {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    translateY.setValue(SLIDE_DISTANCE);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isVisible, isMotionReduced, translateY]);

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} placement="bottom">
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <View style={styles.header}>
          <Typography role="heading" variant={isNarrow ? 'section' : 'title'} style={styles.title}>
            {title}
          </Typography>
          <IconButton icon={X} iconSize={20} variant="muted" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
};

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.dialog,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingLeft: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
}));
