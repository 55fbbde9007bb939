import { z } from 'zod/v3';
import type { ValueStore } from '../../store/createValueStore';
import { createValueStore } from '../../store/createValueStore';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from './createAccountContext';

const profileSchema = z.object({ displayName: z.string().optional() });

export type Profile = ValueStore<z.infer<typeof profileSchema>>;

export const createProfile = ({ uid, services, storage, lifecycle }: AccountContext): Profile => {
  const profile = createValueStore(storage, 'profile', profileSchema, {});

  const refreshProfile = async (): Promise<void> => {
    const displayName = await services.content.fetchDisplayName(uid);
    if (displayName !== profile.getState().displayName) await profile.set({ displayName });
  };

  lifecycle.onSyncOpportunity(() => runDetached('Profile refresh', refreshProfile()));
  return profile;
};
