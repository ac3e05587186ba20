import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { HISTORY_RANGES } from '@common/history-ranges';

const instantSchema = z.iso.datetime({ offset: true });

const baseStepSchema = z.strictObject({
  at: instantSchema.optional(),
  expect: z.record(z.string(), z.unknown()).optional(),
});

const stepSchema = z.discriminatedUnion('do', [
  baseStepSchema.extend({
    do: z.literal('prices'),
    usd: z.record(z.string(), z.string()),
    sourceAt: instantSchema.optional(),
  }),
  baseStepSchema.extend({ do: z.literal(['verify', 'redeliver']) }),
  baseStepSchema.extend({
    do: z.literal(['deposit', 'withdraw']),
    symbol: z.string(),
    qty: z.string(),
    to: z.string().optional(),
  }),
  baseStepSchema.extend({
    do: z.literal(['buy', 'sell']),
    symbol: z.string(),
    usd: z.string().optional(),
    qty: z.string().optional(),
    waitS: z.number().nonnegative().optional(),
  }),
  baseStepSchema.extend({ do: z.literal(['save', 'unsave']), usd: z.string() }),
  baseStepSchema.extend({
    do: z.literal('card'),
    dailyLimitUsd: z.string().optional(),
    monthlyLimitUsd: z.string().optional(),
    frozen: z.boolean().optional(),
    autoSell: z.array(z.string()).optional(),
  }),
  baseStepSchema.extend({
    do: z.literal(['authorize', 'clear', 'reverse', 'refund']),
    ref: z.string(),
    usd: z.string(),
    merchant: z.string().optional(),
    mcc: z.coerce.string().optional(),
    originalAmount: z.string().optional(),
    originalCurrency: z.string().optional(),
  }),
  baseStepSchema.extend({ do: z.literal('look'), range: z.enum(HISTORY_RANGES) }),
]);

const scenarioSchema = z.object({
  title: z.string().optional(),
  timeZone: z.string().default('UTC'),
  tradeFeePct: z.string().default('0'),
  savingsAprPct: z.string().default('0'),
  networkFeeUsd: z.string().default('0'),
  steps: z.array(stepSchema),
});

export type Step = z.infer<typeof stepSchema>;
export type Scenario = z.infer<typeof scenarioSchema> & { startTime: Date };

export async function readScenario(path: string): Promise<Scenario> {
  const result = scenarioSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
  if (!result.success) throw new Error(z.prettifyError(result.error));

  const startTime = result.data.steps[0]?.at;
  if (!startTime) throw new Error('steps[0].at is required: the user signs up at that time');
  return { ...result.data, startTime: new Date(startTime) };
}
