import { z } from 'zod/v3';
import {
  createNumberSchema,
  createTextSchema,
} from '../../shared/validation/schemas';

const SHORT_TEXT_MAX_LENGTH = 100;
export const LONG_TEXT_MAX_LENGTH = 10_000;
export const MAX_AMOUNT = 9_999_999;

export const PEOPLE = ['me', 'partner'] as const;
export type Person = (typeof PEOPLE)[number];

export const idSchema = z.string().min(1).max(200);
export const sortIndexSchema = z.number().int().safe().min(0);
export const shortTextSchema = createTextSchema(SHORT_TEXT_MAX_LENGTH);
export const longTextSchema = createTextSchema(LONG_TEXT_MAX_LENGTH);
export const amountSchema = createNumberSchema(1, MAX_AMOUNT).int();
export const personSchema = z.enum(PEOPLE);
