import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { ListRow } from './ListRow';
import { SignOutDialog } from './SignOutDialog';

export const SignOutRow = (): ReactElement => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow icon={LogOut} tone="danger" title="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
};
