import { z } from 'zod';

const codedErrorSchema = z.object({ code: z.string() });

/** Returns the `code` of a Firebase error, such as `auth/invalid-credential`. */
export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}
