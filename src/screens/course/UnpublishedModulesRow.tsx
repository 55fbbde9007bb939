import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';

interface UnpublishedModulesRowProps {
  count: number;
}

export const UnpublishedModulesRow = ({ count }: UnpublishedModulesRowProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconTile icon={Hourglass} tone="accent" size={44} />
      <View style={styles.texts}>
        <Typography variant="row">{formatCount(count, 'more module')} to come</Typography>
        <Typography variant="secondary">New lessons appear here once published.</Typography>
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: 2 },
}));
