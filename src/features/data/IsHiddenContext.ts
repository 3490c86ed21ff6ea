import { createContext } from 'react';

/** Whether the subtree is in a tab that will not be on screen after a save. A function, so that switching tabs renders nothing. */
export const IsHiddenContext = createContext<() => boolean>(() => false);
