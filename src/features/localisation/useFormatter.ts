import { createContext } from 'react';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** `t` and the formatting functions for the current language and settings. */
export const useFormatter = (): Formatter =>
  useRequiredContext(FormatterContext, 'FormatterContext');
