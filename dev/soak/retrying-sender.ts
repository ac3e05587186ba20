import { setTimeout as sleep } from 'node:timers/promises';
import { inspect, isDeepStrictEqual } from 'node:util';

import { isTransientError } from '@/api/request-errors';
import type { SeededRandom } from '@dev/stack/seeded-random';

/** Sends the same request, with the same key or message id, each time that it is called. */
type Request<Response> = (serverUrl: string) => Promise<Response>;

export type RetryingSender = {
  /** Retries on one server after another until a response or a refusal arrives. */
  sendUntilAnswered<Response>(request: Request<Response>): Promise<Response>;
  /** Also sometimes sends the write to both servers at once, or repeats an earlier one. */
  sendWrite<Response>(request: Request<Response>): Promise<Response>;
  /** Describes each repeat that did not get its write's first response. */
  changedResponses: string[];
};

type SenderOptions = {
  listUrls(): string[];
  random: SeededRandom;
  signal: AbortSignal;
  onFault(kind: (typeof REQUEST_FAULT_KINDS)[number]): void;
};

export const REQUEST_FAULT_KINDS = ['concurrentRepeat', 'lateRepeat'] as const;

const REPEAT_PROBABILITY = 0.1;
const RETRY_DELAY_MS = 50;

export function createRetryingSender({
  listUrls,
  random,
  signal,
  onFault,
}: SenderOptions): RetryingSender {
  const acknowledgedWrites: { request: Request<unknown>; response: unknown }[] = [];
  const changedResponses: string[] = [];
  let attemptCount = 0;

  async function sendUntilAnswered<Response>(request: Request<Response>): Promise<Response> {
    for (;;) {
      const urls = listUrls();
      const url = urls[attemptCount++ % urls.length];
      try {
        if (url) return await request(url);
      } catch (error) {
        if (!isTransientError(error)) throw error;
      }
      await sleep(RETRY_DELAY_MS, undefined, { signal });
    }
  }

  /** A refusal stores nothing, so one copy can be refused and the other accepted. */
  async function sendTwice<Response>(request: Request<Response>): Promise<Response> {
    onFault('concurrentRepeat');
    const [first, second] = [sendUntilAnswered(request), sendUntilAnswered(request)];
    await Promise.allSettled([first, second]);
    return first.catch(() => second);
  }

  async function repeatEarlierWrite(): Promise<void> {
    onFault('lateRepeat');
    const { request, response } = random.pickItem(acknowledgedWrites);
    const repeatedResponse = await sendUntilAnswered(request).catch(String);
    if (!isDeepStrictEqual(repeatedResponse, response))
      changedResponses.push(`a repeat got ${inspect(repeatedResponse)} after ${inspect(response)}`);
  }

  return {
    changedResponses,
    sendUntilAnswered,
    async sendWrite(request) {
      const send = random.getFraction() < REPEAT_PROBABILITY ? sendTwice : sendUntilAnswered;
      const response = await send(request);
      acknowledgedWrites.push({ request, response });
      if (random.getFraction() < REPEAT_PROBABILITY) await repeatEarlierWrite();
      return response;
    },
  };
}
