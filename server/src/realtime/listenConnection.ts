import { EventEmitter } from 'node:events';
import type pg from 'pg';

/**
 * Emits `listening` whenever the Socket.IO adapter has run LISTEN on a client of `pool`. The
 * adapter reports neither that nor the loss of the client, and never releases a lost one.
 */
export function watchListenConnection(pool: pg.Pool): EventEmitter<{ listening: [] }> {
  const events = new EventEmitter<{ listening: [] }>();

  pool.on('connect', (client) => {
    const clientEvents: EventEmitter = client;
    clientEvents.on('newListener', (eventName) => {
      if (eventName !== 'notification') return;
      client.once('drain', () => events.emit('listening'));
      client.once('end', () => client.release(true));
    });
  });
  return events;
}
