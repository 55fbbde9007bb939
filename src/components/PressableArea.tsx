import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface PressableAreaProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const PressableArea = ({
  isDisabled = false,
  style,
  ...pressableProps
}: PressableAreaProps): ReactElement => (
  <Pressable
    role="button"
    disabled={isDisabled}
    {...pressableProps}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
