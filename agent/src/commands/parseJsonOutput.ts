import type * as z from 'zod';
import { ApiError } from '../http/apiError';

/** Parses the JSON that `programName` printed. Throws `command_failed` for any other output. */
export function parseJsonOutput<T>(programName: string, output: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(output));
  } catch (error) {
    throw new ApiError(
      'command_failed',
      `Unexpected output: programName=${programName} cause=${String(error)}`,
    );
  }
}
