import { z } from 'zod';

export const countSchema = z.int().nonnegative();

/** Epoch milliseconds. */
export const timestampSchema = z.number();

export const dateKeySchema = z.iso.date();
