import type { Logger } from 'pino';

import type { Catalogue } from './catalogue';
import type { Database } from './database/client';
import type { Settings } from './settings';

export type Clock = { now(): Date };

/** The parts that every service receives. */
export type ServerContext = {
  settings: Settings;
  catalogue: Catalogue;
  database: Database;
  clock: Clock;
  logger: Logger;
};
