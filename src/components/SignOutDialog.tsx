import { useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useAccountManager } from '../hooks/useAccountManager';
import { prepareSignOut } from '../services/account/prepareSignOut';
import { ConfirmDialog } from './ConfirmDialog';
import { NoticeStrip } from './NoticeStrip';
import { SignOutSummaryView } from './SignOutSummaryView';

interface SignOutDialogProps {
  onCancel: () => void;
}

/** Open for as long as it is mounted. It can be confirmed once the last upload has ended. */
export const SignOutDialog = ({ onCancel }: SignOutDialogProps): ReactElement => {
  const account = useAccount();
  const accountManager = useAccountManager();
  const { data: summary, isFetching } = useQuery({
    queryKey: ['signOutSummary'],
    queryFn: () => prepareSignOut(account),
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={LogOut}
      title="Sign out?"
      message="Everything Waymark keeps on this phone for your account is deleted. It can’t be brought back."
      confirmLabel="Sign out and delete"
      isConfirmDisabled={isFetching}
      onConfirm={accountManager.signOut}
      onCancel={onCancel}
    >
      {isFetching && <NoticeStrip message="Sending your latest progress to the school…" />}
      {!isFetching && summary && <SignOutSummaryView summary={summary} />}
      {!isFetching && !summary && (
        <NoticeStrip
          tone="warning"
          message="Waymark couldn’t count your diary entries and sessions. They are deleted too."
        />
      )}
    </ConfirmDialog>
  );
};
