import { daysInYear, secondsInDay, secondsInHour, secondsInWeek } from 'date-fns/constants';

import type { AssetKind } from '@common/api/assets.api';

/** `volatility` is the yearly standard deviation of the log price. */
type Instrument = { kind: AssetKind; typicalUsd: number; volatility: number };

export const SIMULATED_INSTRUMENTS: Record<string, Instrument> = {
  BTC: { kind: 'crypto', typicalUsd: 96_000, volatility: 0.42 },
  ETH: { kind: 'crypto', typicalUsd: 3300, volatility: 0.56 },
  SHIB: { kind: 'crypto', typicalUsd: 0.000014, volatility: 0.85 },
  LINK: { kind: 'crypto', typicalUsd: 17, volatility: 0.72 },
  UNI: { kind: 'crypto', typicalUsd: 8.4, volatility: 0.8 },
  AAVE: { kind: 'crypto', typicalUsd: 240, volatility: 0.78 },
  LDO: { kind: 'crypto', typicalUsd: 1.15, volatility: 0.9 },
  ARB: { kind: 'crypto', typicalUsd: 0.46, volatility: 0.86 },
  OP: { kind: 'crypto', typicalUsd: 0.82, volatility: 0.88 },
  POL: { kind: 'crypto', typicalUsd: 0.27, volatility: 0.74 },
  MKR: { kind: 'crypto', typicalUsd: 1650, volatility: 0.7 },
  CRV: { kind: 'crypto', typicalUsd: 0.64, volatility: 0.92 },
  GRT: { kind: 'crypto', typicalUsd: 0.11, volatility: 0.82 },
  PEPE: { kind: 'crypto', typicalUsd: 0.0000095, volatility: 1.1 },
  ENS: { kind: 'crypto', typicalUsd: 22, volatility: 0.84 },
  AAPL: { kind: 'stock', typicalUsd: 245, volatility: 0.24 },
  MSFT: { kind: 'stock', typicalUsd: 480, volatility: 0.22 },
  NVDA: { kind: 'stock', typicalUsd: 175, volatility: 0.44 },
  AMZN: { kind: 'stock', typicalUsd: 225, volatility: 0.3 },
  GOOGL: { kind: 'stock', typicalUsd: 260, volatility: 0.28 },
  META: { kind: 'stock', typicalUsd: 670, volatility: 0.34 },
  TSLA: { kind: 'stock', typicalUsd: 380, volatility: 0.55 },
  NFLX: { kind: 'stock', typicalUsd: 105, volatility: 0.34 },
  JPM: { kind: 'stock', typicalUsd: 295, volatility: 0.22 },
  KO: { kind: 'stock', typicalUsd: 70, volatility: 0.14 },
  XAU: { kind: 'gold', typicalUsd: 3900, volatility: 0.16 },
  XAG: { kind: 'commodity', typicalUsd: 48, volatility: 0.28 },
  WTI: { kind: 'commodity', typicalUsd: 66, volatility: 0.32 },
};

const MARKET_SEED = 22;

// Each layer of noise has twice the period of the last, from 2 seconds to about a year.
const LAYER_COUNT = 25;
// Scales the sum of the layers so that its daily changes match a volatility of 1.
const NOISE_SCALE = 0.8 / Math.sqrt(daysInYear * secondsInDay);

// Instruments of one kind move together. The squares of the two weights add up to 1.
const SHARED_WEIGHT = 0.6;
const OWN_WEIGHT = 0.8;

// 13:30 to 21:00 UTC on weekdays covers the NYSE session in summer and in winter.
const FIRST_MONDAY_OPEN_SECONDS = 4 * secondsInDay + 13.5 * secondsInHour;
const SESSION_SECONDS = 7.5 * secondsInHour;
const SESSIONS_PER_WEEK = 5;
const SESSION_VARIANCE_SHARE = 0.85;

function hashInteger(seed: number, value: number): number {
  let hash = Math.imul(seed ^ value, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

function hashText(text: string): number {
  return [...text].reduce((hash, letter) => hashInteger(hash, letter.charCodeAt(0)), MARKET_SEED);
}

/** Interpolates between pseudo-random values in [-1, 1) at whole positions. */
function getValueNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const left = hashInteger(seed, index);
  const right = hashInteger(seed, index + 1);
  return (left + (right - left) * (position - index)) / 2 ** 31;
}

/** Layers whose amplitude is the square root of their period add up to a random walk at every zoom. */
function getRandomWalk(name: string, seconds: number): number {
  const nameSeed = hashText(name);
  let sum = 0;
  for (let layer = 1; layer <= LAYER_COUNT; layer += 1) {
    const seed = hashInteger(nameSeed, layer);
    const periodSeconds = 1 << layer;
    const phase = seed / 2 ** 31;
    sum += Math.sqrt(periodSeconds) * getValueNoise(seed, seconds / periodSeconds + phase);
  }
  return sum * NOISE_SCALE;
}

/** A clock that runs fast in sessions and slowly between them, so that stocks open with small gaps. */
function getStockMarketSeconds(epochSeconds: number): number {
  const elapsed = epochSeconds - FIRST_MONDAY_OPEN_SECONDS;
  const dayIndex = Math.floor((elapsed % secondsInWeek) / secondsInDay);
  const sessionFraction = Math.min((elapsed % secondsInDay) / SESSION_SECONDS, 1);
  const weekFraction = Math.min((dayIndex + sessionFraction) / SESSIONS_PER_WEEK, 1);
  const sessionClock = (Math.floor(elapsed / secondsInWeek) + weekFraction) * secondsInWeek;
  return SESSION_VARIANCE_SHARE * sessionClock + (1 - SESSION_VARIANCE_SHARE) * elapsed;
}

function formatPrice(priceUsd: number): string {
  return priceUsd.toFixed(priceUsd >= 10 ? 2 : 4 - Math.floor(Math.log10(priceUsd)));
}

/** A pure function of `at`, so history is continuous across restarts. A closed market has a price too. */
export function getSimulatedPrice(symbol: string, at: Date): string {
  const instrument = SIMULATED_INSTRUMENTS[symbol];
  if (!instrument) throw new RangeError(`symbol ${symbol} is not in SIMULATED_INSTRUMENTS`);
  const epochSeconds = at.getTime() / 1000;
  const seconds = instrument.kind === 'stock' ? getStockMarketSeconds(epochSeconds) : epochSeconds;
  const walk =
    SHARED_WEIGHT * getRandomWalk(instrument.kind, seconds) +
    OWN_WEIGHT * getRandomWalk(symbol, seconds);
  return formatPrice(instrument.typicalUsd * Math.exp(instrument.volatility * walk));
}
