import { createContext } from 'react';

/** False while the app lock hides the content. Native modals would otherwise show above the lock. */
export const ContentVisibilityContext = createContext(true);
