import { z } from 'zod';

import { errorCodeValues, type ErrorResponse } from './schema';

export const errorResponseSchema = z.object({
  // A newer server can send a code that this version of the app does not have.
  code: z.enum(errorCodeValues).catch('bad-request'),
  message: z.string(),
  fields: z.array(z.object({ field: z.string(), message: z.string() })),
  productId: z.string().nullable(),
}) satisfies z.ZodType<ErrorResponse>;

/** The API responded with an error status and its documented error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** Method and route template, without parameter values: `PUT /favorites/{productId}`. */
    readonly route: string,
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(`${route} responded with status ${status} and code ${body.code}`);
  }
}

/** No reply came from the API: no connection, a timeout, or a page from a proxy or Wi-Fi portal. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: ErrorResponse['code']): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** Returns whether the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || [408, 429].includes(error.status);
  return error instanceof NetworkError;
}
