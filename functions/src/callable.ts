import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

/** Defines a callable that runs `handler` only for a signed-in caller whose input satisfies `inputSchema`. */
export function defineCallable<Input, Output>(
  inputSchema: z.ZodType<Input>,
  handler: (uid: string, input: Input) => Promise<Output>,
  options: CallableOptions = {},
) {
  return onCall(options, (request) => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    }
    const result = inputSchema.safeParse(request.data);
    if (!result.success) {
      throw new HttpsError('invalid-argument', z.prettifyError({ issues: result.error.issues.slice(0, 5) }));
    }
    return handler(request.auth.uid, result.data);
  });
}
