import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import { BaseError as ChainError } from 'viem';

import type { Settings } from './settings';

/** Drizzle's messages hold query parameters and viem's hold calldata, so neither is logged whole. */
export function getLoggableMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `${error.cause?.message} in query: ${error.query}`;
  if (error instanceof ChainError) return error.shortMessage;
  return error instanceof Error ? error.message : String(error);
}

function serializeError(error: unknown): { message: string; stack: string[] } {
  const stackLines = error instanceof Error ? (error.stack ?? '').split('\n') : [];
  return {
    message: getLoggableMessage(error),
    stack: stackLines.filter((line) => line.startsWith('    at ')),
  };
}

/** Logs the route pattern only: no IP address, header, id or query value. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(
  level: Settings['logLevel'],
  destination: DestinationStream = process.stderr,
): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
