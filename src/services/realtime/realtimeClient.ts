import type { Unsubscribe } from '../device/types';
import type { components } from './generated';

type Schemas = components['schemas'];

export type SendMessageRequest = Schemas['SendMessageRequest'];
export type ResourceChange = Schemas['ResourceChange'];
export type SocketFailure = Schemas['SocketFailure'];

export interface IncomingEvents {
  'message:new': Schemas['Message'];
  'message:updated': Schemas['Message'];
  'read:mark': Schemas['ReadMark'];
  'typing:start': Schemas['TypingEvent'];
  'resource:changed': ResourceChange;
  'import:progress': Schemas['ImportProgress'];
}

export interface OutgoingEvents {
  'message:send': { payload: SendMessageRequest; result: Schemas['MessageAcknowledgement'] };
  'read:mark': { payload: Schemas['ReadMarkRequest']; result: Schemas['ReadMark'] };
  'typing:start': { payload: Schemas['TypingRequest']; result: Schemas['TypingEvent'] };
}

/** The last two are the server's reasons for refusing the token. */
export type RealtimeStatus = 'connected' | 'disconnected' | 'unauthorized' | 'token_expired';

export interface RealtimeClient {
  /** Connects, and reconnects after any loss until `disconnect` is called or the token is refused. */
  connect(): void;
  disconnect(): void;
  subscribeToStatus(listener: (status: RealtimeStatus) => void): Unsubscribe;
  subscribe<Name extends keyof IncomingEvents>(
    name: Name,
    listener: (payload: IncomingEvents[Name]) => void,
  ): Unsubscribe;
  /** Emits once and resolves to the acknowledgement. Rejects with an `ApiError`. */
  emitEvent<Name extends keyof OutgoingEvents>(
    name: Name,
    payload: OutgoingEvents[Name]['payload'],
  ): Promise<OutgoingEvents[Name]['result']>;
}
