import { z } from 'zod';

import { bytes32Schema } from '@common/api/fields';
import { isCountryCode } from '@common/countries';

// The job runner and the chain lock each hold one connection while other queries run.
const MIN_POOL_SIZE = 4;

const percentSchema = z
  .string()
  .regex(/^\d{1,2}(\.\d{1,4})?$/, 'must be a percentage such as 0.30');

function createListSchema(itemSchema: z.ZodType, message: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => itemSchema.safeParse(item).success), message);
}

function createCountSchema(defaultValue: number): z.ZodType<number> {
  return z.coerce.number().int().positive().default(defaultValue);
}

const settingsSchema = z.object({
  appOrigin: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  databaseUrl: z.url({ protocol: /^postgres(ql)?$/ }),
  chainRpcUrl: z.url({ protocol: /^https?$/ }),
  priceFeedUrl: z.url({ protocol: /^wss?$/ }),
  cataloguePath: z.string(),
  operatorPrivateKey: bytes32Schema,
  dataEncryptionKey: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  cardNetworkSecret: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and at least 24 bytes in base64'),
  cardBin: z.string().regex(/^\d{6,8}$/, 'must be 6 to 8 digits'),
  staffCredentials: createListSchema(
    z.string().regex(/^[\w.-]+:[\w-]{32,}$/),
    'must be name:token pairs, each token at least 32 letters, digits, dashes or underscores',
  ),
  servedCountries: z
    .string()
    .toUpperCase()
    .pipe(
      createListSchema(z.string().refine(isCountryCode), 'must be ISO 3166 codes such as US,GB'),
    ),

  tradeFeePct: percentSchema.default('0.30'),
  savingsAprPct: percentSchema.default('4.00'),
  networkFeeUsd: z
    .string()
    .regex(/^\d{1,3}(\.\d{1,2})?$/, 'must be an amount such as 0.50')
    .default('0.50'),
  retentionDays: createCountSchema(1825),

  appleAppId: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')
    .optional(),
  androidPackage: z.string().default('app.onefold.wallet'),
  androidCertFingerprints: createListSchema(
    z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i),
    'must be SHA-256 fingerprints such as AB:CD:...',
  ).default([]),

  host: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(3000),
  trustedProxies: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
    'must be IP addresses or CIDR ranges such as 10.0.0.0/8',
  ).optional(),
  rateLimitPerMinute: createCountSchema(1200),
  databasePoolSize: z.coerce.number().int().min(MIN_POOL_SIZE).default(16),
  chainPollIntervalMs: createCountSchema(1000),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

/** The setting `databaseUrl` is read from the variable `DATABASE_URL`. */
function getVariableName(settingName: string): string {
  return settingName.replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Throws one `SettingsError` that lists every missing or invalid variable, and no value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const input = Object.fromEntries(
    Object.keys(settingsSchema.shape).map((name) => [
      name,
      environment[getVariableName(name)]?.trim() || undefined,
    ]),
  );
  const result = settingsSchema.safeParse(input);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${getVariableName(name)}: ${input[name] === undefined ? 'missing' : message}`;
  });
  throw new SettingsError(['Missing or invalid settings:', ...lines].join('\n'));
}
