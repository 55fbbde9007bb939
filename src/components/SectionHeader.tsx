import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { Button } from './Button';
import { Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export const SectionHeader = ({
  title,
  actionLabel,
  onAction,
}: SectionHeaderProps): ReactElement => (
  <View style={styles.header}>
    <Typography role="heading" variant="section" style={styles.title}>
      {title}
    </Typography>
    {actionLabel && onAction ? (
      <Button
        variant="ghost"
        size="small"
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  // With the gap between cards, the top margin makes the distance between sections.
  header: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.md },
  title: { flex: 1 },
  action: { marginVertical: -10, marginRight: -SPACING.sm },
});
