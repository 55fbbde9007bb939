import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SignOutRow } from '../../components/SignOutRow';
import { useAccount } from '../../hooks/useAccount';
import { SyncStatusRow } from './SyncStatusRow';

export const AccountGroup = (): ReactElement => {
  const { email, profile } = useAccount();
  const displayName = useStore(profile, state => state.displayName);

  return (
    <ListGroup title="Account">
      <ListRow
        icon={UserRound}
        tone="neutral"
        title={displayName || 'Signed in'}
        description={email}
      />
      <SyncStatusRow />
      <SignOutRow />
    </ListGroup>
  );
};
