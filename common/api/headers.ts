export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** The server's clock in epoch milliseconds. Deadlines and countdowns use it, not the device's. */
export const SERVER_TIME_HEADER = 'server-time';
