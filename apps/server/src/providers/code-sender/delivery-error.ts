import { z } from 'zod';

const loggableFieldsSchema = z.object({
  name: z.string(),
  code: z.union([z.string(), z.number()]).optional(),
  responseCode: z.number().optional(),
  cause: z.object({ code: z.string().optional() }).optional(),
});

/**
 * Copies only the name and codes of `error`, and sets no `cause`: its message and other fields
 * can quote the recipient, the sign-in code or a credential.
 */
export function createDeliveryError(transportName: string, error: unknown): Error {
  const loggableFields = loggableFieldsSchema.safeParse(error).data;
  return new Error(`${transportName} delivery failed: ${JSON.stringify(loggableFields)}`);
}
