import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';

export const SaveStatus = (): ReactElement => {
  const { storage } = useAccount();
  const hasFailedWrites = useStore(storage.writeStatus, status => status.hasFailedWrites);
  const style = { alignSelf: 'center' } as const;

  return hasFailedWrites ? (
    <Tag tone="danger" label="Not saved" style={style} />
  ) : (
    <Tag tone="success" icon={Check} label="Saved" style={style} />
  );
};
