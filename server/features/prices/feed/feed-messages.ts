import { z } from 'zod';

import { instantInputSchema } from '@common/api/fields';
import { parsePrice } from '@common/money';

import type { Tick } from '../prices.schema';

const MAX_CLOCK_SKEW_MS = 5000;

// Ticks are validated one by one, so that a bad tick does not cost the rest of its message.
const feedMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ticks'), ticks: z.array(z.unknown()) }),
  z.object({ type: z.literal('ping'), id: z.int() }),
]);

const tickSchema = z.object({
  symbol: z.string(),
  priceUsd: z.string().regex(/^\d{1,9}(\.\d{1,18})?$/),
  at: instantInputSchema,
});

type FeedMessage = z.infer<typeof feedMessageSchema>;

/** Returns undefined unless `text` is a message of the protocol in docs/price-feed.md. */
export function parseFeedMessage(text: string): FeedMessage | undefined {
  try {
    return feedMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Returns undefined for a tick that must be dropped. A tick slightly ahead of `now` is stamped `now`. */
export function parseTick(
  input: unknown,
  symbols: ReadonlySet<string>,
  now: Date,
): Tick | undefined {
  const { data } = tickSchema.safeParse(input);
  if (!data || !symbols.has(data.symbol)) return undefined;

  const price = parsePrice(data.priceUsd);
  const sourceMs = Date.parse(data.at);
  if (price === 0n || sourceMs > now.getTime() + MAX_CLOCK_SKEW_MS) return undefined;
  return { symbol: data.symbol, price, sourceAt: new Date(Math.min(sourceMs, now.getTime())) };
}
