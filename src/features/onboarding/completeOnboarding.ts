import {
  createOpenCycle,
  type CycleStart,
} from '../../domain/cycles/nextCycle';
import { saveCycle } from '../cycles/cycleActions';
import type { Action } from '../data/action';
import { saveSecureSettings } from '../settings/secureSettings';

/** The cycle is written first, so that a failed write leaves the user on the filled-in form. */
export const completeOnboarding: Action<CycleStart | null> = async (
  context,
  firstCycle,
) => {
  if (firstCycle)
    await saveCycle(context, { cycle: createOpenCycle(firstCycle) });
  await saveSecureSettings(context, { onboarded: true });
};
