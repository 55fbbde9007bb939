import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Action } from '../hooks/usePendingAction';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  onRetry: Action;
}

export const ErrorState = ({
  title = 'Something went wrong',
  message,
  icon = TriangleAlert,
  onRetry,
}: ErrorStateProps): ReactElement => (
  <EmptyState
    icon={icon}
    tone="warning"
    title={title}
    message={message}
    actionLabel="Try again"
    actionIcon={RotateCw}
    onAction={onRetry}
  />
);
