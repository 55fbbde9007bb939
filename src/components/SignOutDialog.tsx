import type { ReactElement } from 'react';

export const SignOutDialog = (_props: { onCancel: () => void }): ReactElement | null => null;
