import * as z from 'zod';

export const booleanColumnSchema = z.int().transform(Boolean);

export const jsonColumnSchema = z.string().transform((text): unknown => JSON.parse(text));

export const stringArrayColumnSchema = jsonColumnSchema.pipe(z.array(z.string()));
