import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SignOutDialog } from '../../components/SignOutDialog';
import { useAccount } from '../../hooks/useAccount';
import { SyncStatusRow } from './SyncStatusRow';

export const AccountGroup = (): ReactElement => {
  const { email, profile } = useAccount();
  const displayName = useStore(profile, state => state.displayName);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon={UserRound}
          tone="neutral"
          title={displayName || 'Signed in'}
          description={email}
        />
        <SyncStatusRow />
        <ListRow
          icon={LogOut}
          tone="danger"
          title="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
      </ListGroup>
      {isSigningOut && <SignOutDialog onCancel={() => setIsSigningOut(false)} />}
    </>
  );
};
