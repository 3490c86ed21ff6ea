import { createContext } from 'react';

/** Whether the subtree is in a tab other than the selected one. A function, so that switching tabs renders nothing. */
export const IsHiddenContext = createContext<() => boolean>(() => false);
