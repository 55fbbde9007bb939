import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';

interface FoldedRowProps {
  unit: 'module' | 'lesson';
  count: number;
  onPress: () => void;
}

export const FoldedRow = ({ unit, count, onPress }: FoldedRowProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles[unit]}>
      <Button
        variant={unit === 'module' ? 'secondary' : 'ghost'}
        size="small"
        icon={ChevronsUpDown}
        label={`Show ${formatCount(count, `earlier ${unit}`)}`}
        onPress={onPress}
      />
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  module: { marginTop: SPACING.md },
  lesson: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
}));
