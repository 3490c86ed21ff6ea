import { createContext } from 'react';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import type { Settings } from './readSettings';

export const SettingsContext = createContext<Settings | null>(null);

/** Synchronous: no screen renders until the settings have loaded. */
export const useSettings = (): Settings =>
  useRequiredContext(SettingsContext, 'SettingsContext');
