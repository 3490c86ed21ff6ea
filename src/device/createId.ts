import { nanoid } from '@reduxjs/toolkit';

/** Unique but not secret. nanoid uses Math.random, so the timestamp keeps separate launches from colliding. */
export const createId = (): string => Date.now().toString(36) + nanoid(12);
