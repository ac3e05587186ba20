import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sumIntegers } from '@common/decimal';
import { HISTORY_RANGES } from '@common/history-ranges';
import { parseUsd } from '@common/money';
import { repriceDashboard } from '@common/reprice';
import { signUpUser } from '@dev/client/api-user';
import { ScenarioPlayer } from '@dev/scenarios/scenario-player';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';
import { listPriceTicks } from '@server/features/prices/prices.service';
import { rebuildSnapshots } from '@server/ledger/rebuild-snapshots';
import { listSnapshotsSince } from '@server/ledger/snapshots.repository';
import { withUserLock } from '@server/ledger/user-lock';

import { historyArbitrary } from '../support/random-history.js';
import { startTestStack } from '../support/test-stack.js';

// The histories span the clock changes of early April in Chile and on Lord Howe Island.
const stack = await startTestStack({
  startTime: new Date('2026-03-20T15:07:00Z'),
  environment: { TRADE_FEE_PCT: '0.30', SAVINGS_APR_PCT: '4.00', NETWORK_FEE_USD: '0.50' },
});

async function readEveryRange(player) {
  const dashboards = [];
  for (const range of HISTORY_RANGES)
    dashboards.push((await player.playStep({ do: 'look', range })).dashboard);
  return dashboards;
}

async function playHistory({ timeZone, events }) {
  const user = await signUpUser(stack, { timeZone });
  const player = new ScenarioPlayer(stack, user);
  for (const { delayMinutes, step } of events) {
    await player.playStep({
      ...step,
      at: addMinutes(stack.clock.now(), delayMinutes).toISOString(),
    });
  }
  const dashboards = await readEveryRange(player);
  await player.playStep({ do: 'prices', usd: { BTC: '2222.22', ETH: '1777.777' } });
  const ticks = Object.fromEntries(
    (await listPriceTicks(stack.context)).map((tick) => [tick.symbol, tick]),
  );
  return {
    userId: user.profile.id,
    dashboards,
    ticks,
    dashboardsAfterTicks: await readEveryRange(player),
  };
}

// Playing a history takes seconds, so every property is checked against the same seeded sample.
const histories = [];
for (const history of fc.sample(historyArbitrary, {
  seed: 20_270_108,
  numRuns: 4,
  unbiased: true,
})) {
  histories.push(await playHistory(history));
}
const allDashboards = histories.flatMap((history) => history.dashboards);

function sumUsd(...amounts) {
  return sumIntegers(amounts.map(parseUsd));
}

test('the histories exercise every line of the breakdown', () => {
  for (const line of [
    'addedUsd',
    'withdrawnUsd',
    'spentUsd',
    'marketUsd',
    'interestUsd',
    'cashbackUsd',
    'feesUsd',
  ]) {
    assert.ok(
      allDashboards.some(({ change }) => change[line] !== '0.00'),
      line,
    );
  }
});

test('the parts equal the total', () => {
  for (const { totalUsd, spendableUsd, onHoldUsd, savingsUsd, holdings } of allDashboards) {
    const holdingValues = holdings.map((holding) => holding.valueUsd);
    assert.equal(sumUsd(spendableUsd, onHoldUsd, savingsUsd, ...holdingValues), parseUsd(totalUsd));
  }
});

test('the breakdown leads from the opening to the total', () => {
  for (const { totalUsd, change } of allDashboards) {
    const assetMoves = change.marketByAsset.map((line) => line.marketUsd);
    const credits = sumUsd(
      change.openingUsd,
      change.addedUsd,
      change.interestUsd,
      change.cashbackUsd,
      ...assetMoves,
    );
    const debits = sumUsd(change.withdrawnUsd, change.spentUsd, change.feesUsd);
    assert.equal(credits - debits, parseUsd(totalUsd));
  }
});

test('the last point is the headline', () => {
  for (const { totalUsd, points } of allDashboards) assert.equal(points.at(-1).totalUsd, totalUsd);
});

test('the gap between the two lines at the last point is the amount earned', () => {
  for (const { totalUsd, change, points } of allDashboards) {
    assert.equal(sumUsd(points.at(-1).withoutEarningsUsd, change.earnedUsd), parseUsd(totalUsd));
  }
});

test('ranges agree on the total at every instant that they share', () => {
  for (const { dashboards } of histories) {
    const points = dashboards.flatMap((dashboard) => dashboard.points.slice(0, -1));
    const totalsByInstant = new Map(points.map((point) => [point.at, point.totalUsd]));
    for (const { at, totalUsd } of points) assert.equal(totalUsd, totalsByInstant.get(at), at);
  }
});

test('repricing in the app equals a new read of the server', () => {
  for (const { dashboards, ticks, dashboardsAfterTicks } of histories) {
    assert.deepEqual(
      dashboards.map((dashboard) => repriceDashboard(dashboard, ticks)).map(sortBySymbol),
      dashboardsAfterTicks.map(sortBySymbol),
    );
  }
});

function sortBySymbol(dashboard) {
  const compareSymbols = (left, right) => left.symbol.localeCompare(right.symbol);
  const change = {
    ...dashboard.change,
    marketByAsset: dashboard.change.marketByAsset.toSorted(compareSymbols),
  };
  return { ...dashboard, change, holdings: dashboard.holdings.toSorted(compareSymbols) };
}

test('the snapshots equal a rebuild from the journal', async () => {
  const { database } = stack.context;
  for (const { userId } of histories) {
    const expectedSnapshots = await listSnapshotsSince(database, userId, '2000-01-01');
    await database.$client.query('delete from balance_snapshots where user_id = $1', [userId]);
    await withUserLock(stack.context, userId, rebuildSnapshots);
    assert.deepEqual(await listSnapshotsSince(database, userId, '2000-01-01'), expectedSnapshots);
  }
});

test('the chain reconciles with the ledger', async () => {
  assert.deepEqual(await reconcileLedger(stack.context), []);
});
