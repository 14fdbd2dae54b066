import type { HonoRequest } from 'hono';
import * as z from 'zod';
import { ApiError } from './apiError';

/** Validates a path parameter, query or body. Throws `invalid_request`, naming `parameterName`. */
export function parseRequestValue<T>(
  parameterName: string,
  value: unknown,
  schema: z.ZodType<T>,
): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    const reason = z.prettifyError(result.error);
    throw new ApiError('invalid_request', `Invalid ${parameterName}: ${reason}`);
  }
  return result.data;
}

export async function parseRequestBody<T>(request: HonoRequest, schema: z.ZodType<T>): Promise<T> {
  return parseRequestValue('body', parseJson(await request.text()), schema);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', `Body is not JSON: length=${text.length}`);
  }
}
