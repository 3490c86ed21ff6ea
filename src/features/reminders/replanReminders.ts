import type { Action } from '../data/action';

export const replanReminders: Action = async () => undefined;
