import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import {
  messageAcknowledgementSchema,
  readMarkRequestSchema,
  readMarkSchema,
  sendMessageRequestSchema,
  typingEventSchema,
  typingRequestSchema,
  type Message,
  type ReadMark,
  type TypingEvent,
} from '../modules/chat/messageSchemas.js';
import { importProgressSchema, type ImportProgress } from '../modules/imports/schemas.js';
import { socketFailureSchema } from './socketEvent.js';

const resourceChangeSchema = z.object({
  orgId: idSchema.nullable().meta({ description: 'Null for a record that belongs to no org.' }),
  resource: z.string().meta({ description: 'One of the tags of this document.' }),
  id: idSchema,
});
export type ResourceChange = z.infer<typeof resourceChangeSchema>;

export interface ServerEventPayloads {
  'message:new': Message;
  'message:updated': Message;
  'read:mark': ReadMark;
  'typing:start': TypingEvent;
  'resource:changed': ResourceChange;
  'import:progress': ImportProgress;
}

export const clientPayloadSchemas = {
  SendMessageRequest: sendMessageRequestSchema.meta({ unusedIO: 'input' }),
  ReadMarkRequest: readMarkRequestSchema,
  TypingRequest: typingRequestSchema,
};

export const serverPayloadSchemas = {
  MessageAcknowledgement: messageAcknowledgementSchema,
  SocketFailure: socketFailureSchema,
  ReadMark: readMarkSchema,
  TypingEvent: typingEventSchema,
  ResourceChange: resourceChangeSchema,
  ImportProgress: importProgressSchema,
};
