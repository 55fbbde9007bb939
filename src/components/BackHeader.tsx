import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { BackButton } from './BackButton';
import { Typography } from './Typography';

interface BackHeaderProps {
  title?: string;
  actions?: ReactNode;
}

/** The compact header of a stack screen, for the `header` of `Screen`. */
export const BackHeader = ({ title, actions }: BackHeaderProps): ReactElement => (
  <View style={styles.header}>
    <BackButton />
    <View style={styles.title}>
      {title ? (
        <Typography role="heading" variant="section" numberOfLines={1}>
          {title}
        </Typography>
      ) : null}
    </View>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
