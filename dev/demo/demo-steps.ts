import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { addLocalDays, getDayStart, getLocalDate } from '@common/local-date';
import { getNextMarketOpen } from '@common/market-hours';
import { applyPercent, parseUsd, serializeUsd } from '@common/money';
import type { Payment } from '@dev/card/card-terminal';
import { getSimulatedPrice } from '@dev/market/simulated-prices';
import type { Step } from '@dev/scenarios/scenario';
import { createSeededRandom } from '@dev/stack/seeded-random';

import { HOME_MERCHANTS, TRIP_MERCHANTS } from './demo-merchants';

export type TimedStep = Step & { at: string };

/** Returns the instant at `hour` on the scenario's day `dayIndex`. The last day is today. */
type GetScenarioTime = (dayIndex: number, hour: number) => Date;

const DAY_COUNT = 120;
const DAY_INDEXES = Array.from({ length: DAY_COUNT }, (_value, index) => index + 1);
const PAY_PERIOD_DAYS = 14;
const TRIP_DAYS = { first: 66, last: 71 };
const EUROS_PER_DOLLAR_PCT = '92';
const CLEARING_DELAY_HOURS = 20;

const TRADES = [
  { dayIndex: 1, do: 'buy', symbol: 'BTC', usd: '2200' },
  { dayIndex: 3, do: 'buy', symbol: 'AAPL', usd: '1400' },
  { dayIndex: 9, do: 'buy', symbol: 'XAU', usd: '1200' },
  { dayIndex: 23, do: 'buy', symbol: 'ETH', usd: '900' },
  { dayIndex: 44, do: 'buy', symbol: 'NVDA', usd: '600' },
  { dayIndex: 60, do: 'sell', symbol: 'ETH', usd: '300' },
  { dayIndex: 87, do: 'buy', symbol: 'XAU', usd: '350' },
  { dayIndex: 115, do: 'buy', symbol: 'BTC', usd: '250' },
] as const;

function scheduleStep(time: Date, step: Step): TimedStep {
  return { ...step, at: time.toISOString() };
}

function buildPurchaseSteps(time: Date, payment: Payment): TimedStep[] {
  return [
    scheduleStep(time, { do: 'authorize', ...payment }),
    scheduleStep(addHours(time, CLEARING_DELAY_HOURS), { do: 'clear', ...payment }),
  ];
}

function convertToEuros(payment: Payment): Payment {
  const originalAmount = serializeUsd(applyPercent(parseUsd(payment.usd), EUROS_PER_DOLLAR_PCT));
  return { ...payment, originalAmount, originalCurrency: 'EUR' };
}

function buildDailyPurchaseSteps(getTime: GetScenarioTime): TimedStep[] {
  const random = createSeededRandom('demo');
  return DAY_INDEXES.flatMap((dayIndex) => {
    const isOnTrip = dayIndex >= TRIP_DAYS.first && dayIndex <= TRIP_DAYS.last;
    return (isOnTrip ? TRIP_MERCHANTS : HOME_MERCHANTS)
      .filter((merchant) => random.getFraction() < merchant.dailyProbability)
      .flatMap(({ name, mcc, minCents, maxCents }) => {
        const usd = serializeUsd(BigInt(random.getInteger(minCents, maxCents)));
        const payment = { ref: `day-${dayIndex}-${mcc}`, merchant: name, mcc, usd };
        const time = addMinutes(getTime(dayIndex, 8), random.getInteger(0, 12 * 60));
        return buildPurchaseSteps(time, isOnTrip ? convertToEuros(payment) : payment);
      });
  });
}

function buildPayDaySteps(getTime: GetScenarioTime): TimedStep[] {
  return DAY_INDEXES.filter((dayIndex) => dayIndex % PAY_PERIOD_DAYS === 0).flatMap((dayIndex) => [
    scheduleStep(getTime(dayIndex, 9), { do: 'deposit', symbol: 'USDC', qty: '1150' }),
    scheduleStep(getTime(dayIndex, 18), { do: 'save', usd: '250' }),
  ]);
}

function buildTradeSteps(getTime: GetScenarioTime): TimedStep[] {
  return TRADES.flatMap(({ dayIndex, ...trade }) => {
    const time = addMinutes(getNextMarketOpen('stock', getTime(dayIndex, 0)), 47);
    const usd = { [trade.symbol]: getSimulatedPrice(trade.symbol, time) };
    return [scheduleStep(time, { do: 'prices', usd }), scheduleStep(time, trade)];
  });
}

function buildOneOffSteps(getTime: GetScenarioTime, now: Date): TimedStep[] {
  const jacket = { ref: 'jacket', merchant: 'Northfield Outfitters', mcc: '5651', usd: '189.00' };
  const hotel = { ref: 'hotel', merchant: 'Casa das Laranjeiras', mcc: '7011', usd: '742.60' };
  return [
    scheduleStep(getTime(0, 9), { do: 'deposit', symbol: 'USDC', qty: '9000' }),
    scheduleStep(getTime(0, 9), { do: 'verify' }),
    scheduleStep(getTime(0, 10), { do: 'save', usd: '1800' }),
    ...buildPurchaseSteps(getTime(47, 20), {
      ref: 'flight',
      merchant: 'Westerly Air',
      mcc: '4511',
      usd: '586.40',
    }),
    ...buildPurchaseSteps(getTime(TRIP_DAYS.last, 11), convertToEuros(hotel)),
    ...buildPurchaseSteps(getTime(93, 15), jacket),
    scheduleStep(getTime(101, 13), { do: 'refund', ...jacket }),
    ...buildPurchaseSteps(getTime(104, 16), {
      ref: 'bicycle',
      merchant: 'Spoke & Gear',
      mcc: '5940',
      usd: '429.00',
    }),
    scheduleStep(getTime(108, 19), { do: 'withdraw', symbol: 'USDC', qty: '200' }),
    ...buildPurchaseSteps(addHours(now, -23), {
      ref: 'groceries',
      merchant: 'Green Street Market',
      mcc: '5411',
      usd: '84.15',
    }),
    ...buildPurchaseSteps(addMinutes(now, -40), {
      ref: 'meal',
      merchant: 'Corner Noodle Bar',
      mcc: '5812',
      usd: '34.20',
    }),
  ];
}

/** Returns 120 days of one user's life up to `now`, in time order. */
export function buildDemoSteps(timeZone: string, now: Date): TimedStep[] {
  const firstDate = addLocalDays(getLocalDate(now, timeZone), -DAY_COUNT);
  const getTime: GetScenarioTime = (dayIndex, hour) =>
    addHours(getDayStart(addLocalDays(firstDate, dayIndex), timeZone), hour);
  return [
    ...buildOneOffSteps(getTime, now),
    ...buildPayDaySteps(getTime),
    ...buildTradeSteps(getTime),
    ...buildDailyPurchaseSteps(getTime),
  ]
    .filter((step) => new Date(step.at) < now)
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}
