import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits an error's other properties: PostgreSQL copies row values into `detail`. */
function serializeError(error: unknown): object {
  return error instanceof Error ? { type: error.name, stack: error.stack } : { value: error };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
