import { secondsInDay } from 'date-fns/constants';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parseUsd } from '@common/money';

import { createAddress } from '../support/chain-transactions.js';
import { sendDirectCall } from '../support/direct-actions.js';
import {
  advanceSeconds,
  chain,
  createOwner,
  getToken,
  parseQuantity,
  readBalance,
  relayAction,
  relayCall,
} from './account-harness.js';

const CAP_EXCEEDED = { message: 'CapExceeded' };

/** A daily limit of 100 USD makes each cap 200 USD. */
const TERMS = {
  type: 'SetCardTerms',
  dailyLimit: parseQuantity('USDC', '100'),
  monthlyLimit: parseQuantity('USDC', '1000'),
  autoSellTokens: [getToken('ETH'), getToken('BTC')],
};

async function createCardOwner(terms = TERMS) {
  await chain.setOraclePrices({ ETH: '100', BTC: '100', LINK: '100' });
  const owner = await createOwner({ USDC: '1000', ETH: '10', BTC: '10', LINK: '10' });
  await relayAction(owner, terms);
  return owner;
}

function collectCash(owner, usd) {
  return relayCall(owner, { kind: 'collectCash', quantity: parseQuantity('USDC', usd) });
}

function payCash(owner, usd) {
  return relayCall(owner, { kind: 'payCash', quantity: parseQuantity('USDC', usd) });
}

function sellAsset(owner, symbol, qty, usd) {
  const sale = {
    token: getToken(symbol),
    quantity: parseQuantity(symbol, qty),
    proceeds: parseUsd(usd),
  };
  return relayCall(owner, { kind: 'autoSell', ...sale });
}

describe('collecting cash', () => {
  test('fails until the owner has signed card terms', async () => {
    await assert.rejects(collectCash(await createOwner(), '0.000001'), CAP_EXCEEDED);
  });

  test('is for the desk only', async () => {
    const call = { kind: 'collectCash', quantity: 1n };
    await assert.rejects(sendDirectCall(chain, await createCardOwner(), call), {
      message: 'CallerNotAllowed',
    });
  });

  test('stops at twice the daily limit, until the next UTC day', async () => {
    const owner = await createCardOwner();
    await collectCash(owner, '150');
    await collectCash(owner, '50');
    await assert.rejects(collectCash(owner, '0.000001'), CAP_EXCEEDED);
    await advanceSeconds(secondsInDay);
    await collectCash(owner, '200');
    assert.equal(await readBalance('USDC', owner.address), '600');
  });

  test('is allowed again for as much as was paid back', async () => {
    const owner = await createCardOwner();
    await collectCash(owner, '200');
    await payCash(owner, '30');
    await collectCash(owner, '30');
    await assert.rejects(collectCash(owner, '0.01'), CAP_EXCEEDED);
  });

  test('gains no room from a payment in advance', async () => {
    const owner = await createCardOwner();
    await payCash(owner, '500');
    await assert.rejects(collectCash(owner, '200.01'), CAP_EXCEEDED);
  });

  test('gains no room from the same terms being signed again', async () => {
    const owner = await createCardOwner();
    await collectCash(owner, '200');
    await relayAction(owner, TERMS);
    await assert.rejects(collectCash(owner, '0.01'), CAP_EXCEEDED);
  });
});

describe('an auto-sale', () => {
  for (const symbol of ['ETH', 'BTC']) {
    test(`of ${symbol} must pay at least 97% of the oracle's value`, async () => {
      const owner = await createCardOwner();
      await assert.rejects(sellAsset(owner, symbol, '1', '96.99'), { message: 'PriceOutOfBounds' });
      await sellAsset(owner, symbol, '1', '97');
      assert.equal(await readBalance(symbol, owner.address), '9');
      assert.equal(await readBalance('USDC', owner.address), '1097');
    });
  }

  test('fails for an asset that the owner did not list', async () => {
    await assert.rejects(sellAsset(await createCardOwner(), 'LINK', '1', '100'), {
      message: 'TokenNotListed',
    });
  });

  test('fails for an asset that the owner no longer lists', async () => {
    const owner = await createCardOwner();
    await relayAction(owner, { ...TERMS, autoSellTokens: [] });
    await assert.rejects(sellAsset(owner, 'ETH', '1', '100'), { message: 'TokenNotListed' });
  });

  test('fails for a listed token that had no feed at deployment', async () => {
    const token = createAddress();
    const owner = await createCardOwner({ ...TERMS, autoSellTokens: [token] });
    await assert.rejects(
      relayCall(owner, { kind: 'autoSell', token, quantity: 1n, proceeds: 1n }),
      { message: 'NoFreshPrice' },
    );
  });

  test('fails when the feed is stale', async () => {
    const owner = await createCardOwner();
    await advanceSeconds(2 * secondsInDay);
    await assert.rejects(sellAsset(owner, 'ETH', '1', '100'), { message: 'NoFreshPrice' });
  });

  test('fails when the feed reports zero', async () => {
    const owner = await createCardOwner();
    await chain.setOraclePrices({ ETH: '0' });
    await assert.rejects(sellAsset(owner, 'ETH', '10', '0'), { message: 'NoFreshPrice' });
  });

  test('stops at twice the daily limit, whatever is collected and paid back', async () => {
    const owner = await createCardOwner();
    await sellAsset(owner, 'ETH', '2', '194');
    await collectCash(owner, '194');
    await payCash(owner, '200');
    await assert.rejects(sellAsset(owner, 'BTC', '0.0001', '0.01'), CAP_EXCEEDED);
  });

  test('counts its discount as cash collected', async () => {
    const owner = await createCardOwner();
    await sellAsset(owner, 'ETH', '2', '194');
    await assert.rejects(collectCash(owner, '194.01'), CAP_EXCEEDED);
  });
});
