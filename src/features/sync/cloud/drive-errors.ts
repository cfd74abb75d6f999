import { CloudStorageErrorCode } from 'react-native-cloud-storage';
import { z } from 'zod';

// The library wraps the 401 of a file look-up, and rethrows that of any other request.
const rejectedTokenErrorSchema = z.union([
  z.object({ code: z.literal(CloudStorageErrorCode.AUTHENTICATION_FAILED) }),
  z.object({ status: z.literal(401) }),
]);

export function isRejectedTokenError(error: unknown): boolean {
  return rejectedTokenErrorSchema.safeParse(error).success;
}
