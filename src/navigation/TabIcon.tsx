import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';

interface TabIconProps {
  icon: LucideIcon;
  isSelected: boolean;
}

const ICON_SIZE = 22;

/** The opaque selected state covers the unselected one, so a tab switch renders no SVG again. */
export const TabIcon = ({ icon: Icon, isSelected }: TabIconProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const icons = useMemo(
    () => ({
      unselected: <Icon size={ICON_SIZE} color={colors.textMuted} />,
      selected: <Icon size={ICON_SIZE} color={colors.primary} />,
    }),
    [Icon, colors]
  );

  return (
    <View style={styles.container}>
      {icons.unselected}
      {/* Without `collapsable={false}`, each opacity change would re-attach the native icon. */}
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.indicator, !isSelected && styles.hidden]}
      >
        {icons.selected}
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.group,
    backgroundColor: colors.primaryTint,
  },
  hidden: { opacity: 0 },
}));
