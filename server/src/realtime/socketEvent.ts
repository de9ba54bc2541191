import { z } from 'zod';
import type { UserContext } from '../context.js';
import { problemSchema } from '../http/errors.js';

/** The acknowledgement of any event that the server refused or failed to handle. */
export const socketFailureSchema = z.object({ status: z.literal('failed'), error: problemSchema });
export type SocketFailure = z.infer<typeof socketFailureSchema>;

/** An event that clients emit. The handler's result is the acknowledgement. */
export interface SocketEvent<PayloadSchema extends z.ZodType = z.ZodType> {
  name: string;
  payloadSchema: PayloadSchema;
  handler(context: UserContext, payload: z.output<PayloadSchema>): Promise<object>;
}

export function defineSocketEvent<PayloadSchema extends z.ZodType>(
  event: SocketEvent<PayloadSchema>,
): SocketEvent {
  return event;
}
