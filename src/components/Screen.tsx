import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScreenPadding } from '../hooks/useScreenPadding';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { GUTTER, SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { ThemedRefreshControl } from './ThemedRefreshControl';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  isScrollable?: boolean;
  /** False for full-width content, or for a list that applies `useScreenPadding` itself. */
  isPadded?: boolean;
  background?: ColorToken;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The root of a screen. It must start at the top of the window for keyboard avoidance to be exact. */
export const Screen = ({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  isPadded = true,
  background = 'background',
  isRefreshing = false,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const padding = useScreenPadding({ hasFloatingButton: Boolean(floatingButton) });
  const contentStyles = [
    isPadded && [padding, styles.spaced, Boolean(footer) && styles.aboveFooter],
    contentStyle,
  ];

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            // Lets a hardware keyboard scroll a screen that has no control.
            tabIndex={0}
            contentContainerStyle={contentStyles}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyles]}>{children}</View>
        )}
        {floatingButton}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  spaced: { gap: SPACING.md },
  aboveFooter: { paddingBottom: SPACING.xxl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
