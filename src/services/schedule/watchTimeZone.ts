import type { AccountContext } from '../account/createAccountContext';

export const watchTimeZone = (_context: AccountContext, _isBusy: () => boolean): void => {};
