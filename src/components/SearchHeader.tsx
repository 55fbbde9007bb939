import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { GUTTER, SPACING } from '../theme/spacing';
import { BackButton } from './BackButton';
import { SearchField } from './SearchField';

interface SearchHeaderProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

/** The back button and focused field of a search screen, for the `header` of `Screen`. */
export const SearchHeader = (fieldProps: SearchHeaderProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.field}>
        <SearchField {...fieldProps} autoFocus />
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingRight: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
  field: { flex: 1 },
}));
