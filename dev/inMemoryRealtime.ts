import { buildPendingMessage } from '@/src/features/chat/messageWrites';
import { NETWORK_ERROR, TIMEOUT_ERROR } from '@/src/services/api/apiError';
import type { Message, UserSummary } from '@/src/services/api/generated';
import type {
  IncomingEvents,
  RealtimeClient,
  RealtimeStatus,
  SendMessageRequest,
} from '@/src/services/realtime/realtimeClient';

type Events = IncomingEvents & { status: RealtimeStatus };

/** Stands in for the Socket.IO server: it accepts, acknowledges and echoes one user's messages. */
export class InMemoryRealtimeServer {
  readonly messages: Message[] = [];
  readonly receivedEvents: { name: string; payload: object }[] = [];
  /** Makes `message:send` time out, before or after the message is stored. */
  fault: 'none' | 'requestLost' | 'acknowledgementLost' = 'none';
  private readonly events = new EventTarget();

  constructor(
    private readonly user: UserSummary,
    private readonly orgId: string,
  ) {}

  emitEvent<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
    this.events.dispatchEvent(Object.assign(new Event(name), { payload }));
  }

  /** Stores a message under the conversation's next sequence number, without telling the client. */
  storeMessage(conversationId: string, fields: Partial<Message>): Message {
    const lastMessage = this.messages.findLast(
      (message) => message.conversationId === conversationId,
    );
    const sequenceNumber = (lastMessage?.sequenceNumber ?? 0) + 1;
    const defaults = buildPendingMessage(
      { id: conversationId, orgId: this.orgId },
      fields.sender ?? this.user,
      fields,
    );
    const message: Message = {
      ...defaults,
      sequenceNumber,
      revision: sequenceNumber,
      status: 'sent',
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  private receiveMessage(request: SendMessageRequest): object {
    if (this.fault === 'requestLost') throw TIMEOUT_ERROR;
    const duplicate = this.messages.find(({ clientId }) => clientId === request.clientId);
    const message =
      duplicate ?? this.storeMessage(request.conversationId, request as Partial<Message>);
    if (this.fault === 'acknowledgementLost') throw TIMEOUT_ERROR;

    if (duplicate) return { id: message.id, status: 'sent', message };
    this.emitEvent('message:new', message);
    return { id: message.id, status: 'sent' };
  }

  private subscribe<Name extends keyof Events>(
    name: Name,
    listener: (payload: Events[Name]) => void,
  ): () => void {
    function handleEvent(event: Event): void {
      listener((event as Event & { payload: Events[Name] }).payload);
    }
    this.events.addEventListener(name, handleEvent);
    return () => this.events.removeEventListener(name, handleEvent);
  }

  createClient(): RealtimeClient {
    let status: RealtimeStatus = 'disconnected';
    const setStatus = (nextStatus: RealtimeStatus): void => {
      status = nextStatus;
      this.emitEvent('status', status);
    };

    return {
      connect: () => setStatus('connected'),
      disconnect: () => setStatus('disconnected'),
      subscribeToStatus: (listener) => this.subscribe('status', listener),
      subscribe: (name, listener) => this.subscribe(name, listener),
      emitEvent: async (name, payload) => {
        if (status !== 'connected') throw NETWORK_ERROR;
        this.receivedEvents.push({ name, payload });
        const result =
          'clientId' in payload
            ? this.receiveMessage(payload)
            : { ...payload, userId: this.user.id };
        return result as never;
      },
    };
  }
}
