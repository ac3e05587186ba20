import { randomUUID } from 'node:crypto';
import { keccak256 } from 'viem';

import { REQUEST_DELETION_ACTION } from '@common/api/deletion.api';
import { routeTable } from '@common/api/route-table';
import { buildCardTermsAction, DEFAULT_CARD_TERMS } from '@common/card-terms';
import { buildAddPasskeyAction, buildRemovePasskeyAction } from '@common/passkey-actions';
import { buildTradeAction } from '@common/trade-action';
import { buildWithdrawAction } from '@common/withdrawal-rules';
import { createCardTerminal } from '@dev/card/card-terminal';
import { FAUCET_ADDRESS, TEST_ASSETS } from '@dev/chain/test-assets';
import { signUpUser } from '@dev/client/api-user';
import {
  buildIdentitySubmission,
  requestDeletion,
  submitIdentity,
} from '@dev/client/identity-actions';
import { addPasskey, removePasskey } from '@dev/client/passkey-actions';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder, requestQuote } from '@dev/client/trading-actions';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';
import { getAsset } from '@server/catalogue';

import { createInactiveCardholder } from './cardholder.js';
import { startTestStack } from './test-stack.js';
import { createTrader } from './trader.js';

/** A Saturday, so that a stock order rests and can be cancelled. */
const START_TIME = new Date('2026-06-06T15:00:00Z');

async function createVerifiedUser(stack) {
  return (await createInactiveCardholder(stack)).user;
}

/** Returns the same passkey each time for one user. */
function deriveSecondPasskey(stack, user) {
  return createSoftwarePasskey({
    origin: stack.appOrigin,
    privateKey: keccak256(user.passkey.privateKey),
  });
}

async function findSecondPasskey(user) {
  const { items } = await user.sendRequest('GET /passkeys', {});
  return items.find((item) => !item.current);
}

async function createUserWithTwoPasskeys(stack) {
  const user = await signUpUser(stack);
  await addPasskey(user, deriveSecondPasskey(stack, user));
  await stack.waitUntilIdle();
  return user;
}

async function buildCaseParams(user) {
  return { id: (await submitIdentity(user)).id };
}

const ACCOUNT_CASES = [
  {
    key: 'POST /auth/register/verify',
    async buildInput(user, stack) {
      const options = await user.sendRequest('POST /auth/register/options', {});
      const registration = await deriveSecondPasskey(stack, user).createCredential(options);
      return { body: { registration, timeZone: 'UTC' } };
    },
  },
  {
    key: 'POST /auth/login/verify',
    async buildInput(user) {
      const options = await user.sendRequest('POST /auth/login/options', {});
      return { body: { assertion: await user.passkey.getAssertion(options) } };
    },
  },
  { key: 'PATCH /me', buildInput: () => ({ body: { email: 'alex@example.com' } }) },
  {
    key: 'POST /passkeys',
    async buildInput(user, stack) {
      const passkey = deriveSecondPasskey(stack, user);
      const registration = await passkey.createCredential(
        await user.sendRequest('POST /passkeys/options', {}),
      );
      return {
        body: { label: 'Laptop', registration },
        action: buildAddPasskeyAction(passkey.publicKey),
      };
    },
    // While the passkey is on the account, a repeat is a retry and returns it.
    async prepareReplay(user, stack) {
      await stack.waitUntilIdle();
      await removePasskey(user, await findSecondPasskey(user));
      await stack.waitUntilIdle();
    },
  },
  {
    key: 'DELETE /passkeys/:id',
    createUser: createUserWithTwoPasskeys,
    async buildInput(user) {
      const { id, publicKey } = await findSecondPasskey(user);
      return { params: { id }, action: buildRemovePasskeyAction(publicKey) };
    },
  },
  { key: 'POST /kyc', buildInput: async () => ({ body: await buildIdentitySubmission() }) },
  { key: 'POST /deletion', buildInput: () => ({ action: REQUEST_DELETION_ACTION }) },
];

const MONEY_CASES = [
  {
    key: 'GET /activity/:id',
    buildInput: async (user) => ({ params: { id: (await moveSavings(user, 'in', '1')).id } }),
  },
  {
    key: 'GET /prices/:symbol/candles',
    buildInput: () => ({ params: { symbol: 'BTC' }, query: { range: '1d' } }),
  },
  { key: 'GET /positions/:symbol', buildInput: () => ({ params: { symbol: 'BTC' } }) },
  {
    key: 'POST /quotes',
    buildInput: () => ({ body: { symbol: 'BTC', side: 'buy', amountUsd: '10' } }),
  },
  {
    key: 'POST /orders',
    async buildInput(user) {
      const quote = await requestQuote(user, { symbol: 'BTC', side: 'buy', usd: '10' });
      return { body: { quoteId: quote.id }, action: buildTradeAction(quote, TEST_ASSETS) };
    },
  },
  {
    key: 'POST /orders/:id/cancel',
    createUser: (stack) => createTrader(stack, { isVerified: true }),
    async buildInput(user) {
      const { id } = await placeOrder(user, { symbol: 'AAPL', side: 'buy', usd: '10' });
      return { params: { id } };
    },
  },
  { key: 'POST /savings/in', buildInput: () => ({ body: { amountUsd: '10' } }) },
  {
    key: 'POST /savings/out',
    async buildInput(user) {
      await moveSavings(user, 'in', '10');
      return { body: { amountUsd: '10' } };
    },
  },
  { key: 'POST /withdrawals/quote', buildInput: () => ({ body: { symbol: 'USDC', qty: '10' } }) },
  {
    key: 'POST /withdrawals',
    buildInput(_user, { chain }) {
      const body = { symbol: 'USDC', qty: '10', feeQty: '0', to: FAUCET_ADDRESS };
      return {
        body,
        action: buildWithdrawAction(getAsset(chain.catalogue, 'USDC'), body.to, body),
      };
    },
  },
].map((routeCase) => ({ createUser: createTrader, ...routeCase }));

const CARD_CASES = [
  {
    key: 'GET /activity',
    async buildInput(user, stack) {
      const card = await user.sendRequest('GET /card', {});
      await createCardTerminal(stack, card.id).clear({ ref: 'purchase-1', usd: '10' });
      const { items } = await user.sendRequest('GET /activity', { query: {} });
      return { query: { purchaseId: items.find((item) => item.kind === 'purchase').id } };
    },
  },
  {
    key: 'PATCH /card',
    variant: 'unfreeze',
    buildInput: () => ({
      body: { change: 'unfreeze' },
      action: { type: 'Approve', operation: 'unfreezeCard' },
    }),
  },
  {
    key: 'PATCH /card',
    variant: 'setTerms',
    buildInput() {
      const terms = { ...DEFAULT_CARD_TERMS, autoSellOrder: ['BTC'] };
      return {
        body: { change: 'setTerms', terms },
        action: buildCardTermsAction(terms, TEST_ASSETS),
      };
    },
  },
  {
    key: 'POST /card/details',
    buildInput: () => ({ action: { type: 'Approve', operation: 'showCardDetails' } }),
  },
  ...['authorization', 'refund'].map((type) => ({
    key: 'POST /card-network/messages',
    variant: type,
    buildInput: async (user) => ({
      body: {
        type,
        id: `message-${randomUUID()}`,
        card: { id: (await user.sendRequest('GET /card', {})).id },
        purchaseRef: 'purchase-1',
        amountUsd: '10',
        original: { amount: '9.20', currency: 'EUR' },
        merchant: { name: 'Corner Market', mcc: '5411' },
      },
    }),
  })),
].map((routeCase) => ({ createUser: createVerifiedUser, ...routeCase }));

const ADMIN_CASES = [
  {
    key: 'GET /admin/identity-cases/:id',
    buildInput: async (user) => ({ params: await buildCaseParams(user) }),
  },
  {
    key: 'GET /admin/identity-cases/:id/photos/:kind',
    buildInput: async (user) => ({ params: { ...(await buildCaseParams(user)), kind: 'selfie' } }),
  },
  {
    key: 'POST /admin/identity-cases/:id/decision',
    buildInput: async (user) => ({
      params: await buildCaseParams(user),
      body: { approved: false, reason: 'The photo is blurry.' },
    }),
  },
  {
    key: 'PATCH /admin/deletion-requests/:userId',
    async buildInput(user) {
      await requestDeletion(user);
      return { params: { userId: user.profile.id }, body: { legalHold: true } };
    },
  },
];

const WRITTEN_CASES = [...ACCOUNT_CASES, ...MONEY_CASES, ...CARD_CASES, ...ADMIN_CASES];

/**
 * A valid request for every route of the route table. `buildInput` returns its `params`, `query` and
 * `body`, and the `action` to sign if it needs one. A route with no written case is sent no input, so
 * its tests fail until it has one, unless it needs none.
 */
export const ROUTE_CASES = Object.keys(routeTable).flatMap((key) => {
  const writtenCases = WRITTEN_CASES.filter((routeCase) => routeCase.key === key);
  return (writtenCases.length > 0 ? writtenCases : [{ key }]).map(({ variant, ...routeCase }) => ({
    name: variant ? `${key} (${variant})` : key,
    route: routeTable[key],
    createUser: signUpUser,
    buildInput: () => ({}),
    ...routeCase,
  }));
});

export async function startRouteCaseStack() {
  const stack = await startTestStack({ startTime: START_TIME });
  await publishPrices(stack, { BTC: '50000', AAPL: '200' });
  return stack;
}

export function addAuthorization(input, authorization) {
  return { ...input, body: { ...input.body, authorization } };
}

export async function signInput(user, input) {
  return input.action ? addAuthorization(input, await user.signAction(input.action)) : input;
}
