import { z } from 'zod';

const codedErrorSchema = z.object({ code: z.string() });

/** Returns the code that a native module attached to its rejection, or null if it has none. */
export function getNativeErrorCode(error: unknown): string | null {
  return codedErrorSchema.safeParse(error).data?.code ?? null;
}
