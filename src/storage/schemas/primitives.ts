import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Epoch milliseconds. */
export const timestampSchema = v.number();

export const dateKeySchema = v.pipe(v.string(), v.isoDate());
