import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';

export const SaveStatus = (): ReactElement => {
  const { storage } = useAccount();
  const hasFailedWrites = useStore(storage.writeStatus, status => status.hasFailedWrites);

  return hasFailedWrites ? (
    <Tag tone="danger" label="Not saved" style={styles.tag} />
  ) : (
    <Tag tone="success" icon={Check} label="Saved" style={styles.tag} />
  );
};

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
