import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import type { FakeNotifier } from '../fakes/createFakeNotifier';

interface NotificationListProps {
  notifier: FakeNotifier;
}

export const NotificationList = ({ notifier }: NotificationListProps): ReactElement => {
  const notifications = useStore(notifier.pending);

  return (
    <ListGroup title={`Scheduled notifications (${notifications.length})`} hasIcons={false}>
      {notifications.length === 0 && (
        <ListRow title="None" description="Allow notifications in the app’s Settings." />
      )}
      {notifications.map(({ id, title, body, deliverAt, target }) => (
        <ListRow
          key={id}
          title={title}
          value={format(deliverAt, 'EEE d MMM HH:mm')}
          description={body}
          onPress={() => notifier.simulateTap(target)}
        />
      ))}
    </ListGroup>
  );
};
