import { SetupError } from './stack/databases';

/** Ends a dev command. A set-up problem prints as one sentence, and a bug with its stack trace. */
export function reportFailure(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
