import { millisecondsInDay } from 'date-fns/constants';

import type { AssetKind } from './api/assets.api';
import { getNyseSession, type EpochDay, type TradingSession } from './nyse-calendar';

const sessionsByDay = new Map<EpochDay, TradingSession | null>();

function getSessionOfDay(epochMs: number): TradingSession | null {
  const day = Math.floor(epochMs / millisecondsInDay);
  if (!sessionsByDay.has(day)) sessionsByDay.set(day, getNyseSession(day));
  return sessionsByDay.get(day) ?? null;
}

/** Returns the start of the session that is open at `at`: epoch 0 for a market that never closes. */
export function getMarketOpenTime(kind: AssetKind, at: Date): Date | undefined {
  if (kind !== 'stock') return new Date(0);
  const epochMs = at.getTime();
  const session = getSessionOfDay(epochMs);
  const isOpen = session && session.opensAt <= epochMs && epochMs < session.closesAt;
  return isOpen ? new Date(session.opensAt) : undefined;
}

export function isMarketOpen(kind: AssetKind, at: Date): boolean {
  return getMarketOpenTime(kind, at) !== undefined;
}

/** Returns whether the market has a session on the UTC day of `at`. */
export function isTradingDay(kind: AssetKind, at: Date): boolean {
  return kind !== 'stock' || getSessionOfDay(at.getTime()) !== null;
}

/** Returns the start of the first session after `at`, or `at` for a market that never closes. */
export function getNextMarketOpen(kind: AssetKind, at: Date): Date {
  if (kind !== 'stock') return at;
  let epochMs = at.getTime();
  let session = getSessionOfDay(epochMs);
  while (!session || session.opensAt <= at.getTime()) {
    epochMs += millisecondsInDay;
    session = getSessionOfDay(epochMs);
  }
  return new Date(session.opensAt);
}
