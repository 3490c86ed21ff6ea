import type { Clock } from '../../src/services/services';
import { getPhoneState } from '../phoneState';

export const previewClock: Clock = {
  getNow: () => new Date(Date.now() + getPhoneState().clockOffsetMs),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
