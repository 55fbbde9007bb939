import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tag } from '../../components/Tag';
import { useHasFailedWrites } from '../../hooks/useHasFailedWrites';

export const SaveStatus = (): ReactElement => {
  const hasFailedWrites = useHasFailedWrites();

  return hasFailedWrites ? (
    <Tag tone="danger" label="Not saved" style={styles.tag} />
  ) : (
    <Tag tone="success" icon={Check} label="Saved" style={styles.tag} />
  );
};

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
