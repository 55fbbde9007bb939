import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/spacing';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export const SearchField = ({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement => (
  <TextField
    role="searchbox"
    label={label}
    isLabelHidden
    icon={Search}
    value={value}
    onChangeText={onChangeText}
    placeholder={label}
    autoFocus={autoFocus}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    trailing={
      value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          color="textMuted"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    style={styles.input}
  />
);

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
});
