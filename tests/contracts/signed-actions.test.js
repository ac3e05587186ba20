import { p256 } from '@noble/curves/p256';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { encodeFunctionData, maxUint256, numberToHex } from 'viem';

import { ACTION_LIFETIME_SECONDS } from '@common/signed-actions';
import { encodeAccountCall } from '@server/chain/accounts/account-calls';

import {
  compiledAbis,
  createAddress,
  deployFixture,
  sendTransaction,
} from '../support/chain-transactions.js';
import {
  createExitNonce,
  deployAccount,
  giveNotice,
  sendDirectCall,
  signCall,
} from '../support/direct-actions.js';
import {
  advanceSeconds,
  buildWithdrawal,
  chain,
  clock,
  createOwner,
  createPasskey,
  deskAddress,
  getToken,
  parseQuantity,
  readBalance,
  relayAction,
  relayCall,
} from './account-harness.js';

const INVALID_SIGNATURE = { message: 'InvalidSignature' };

function revokeNonce(owner, { authorization }) {
  return relayCall(owner, { kind: 'revokeNonce', nonce: authorization.nonce });
}

function replaceWallet(owner, changes) {
  return {
    ...owner,
    profile: { ...owner.profile, wallet: { ...owner.profile.wallet, ...changes } },
  };
}

describe('a relayed withdrawal', () => {
  for (const symbol of ['USDC', 'ETH']) {
    test(`moves ${symbol} that arrived before the account was deployed, with the fee on top`, async () => {
      const owner = await createOwner({ [symbol]: '100' });
      const action = buildWithdrawal({
        token: getToken(symbol),
        amount: parseQuantity(symbol, '10'),
        fee: parseQuantity(symbol, '0.5'),
      });
      await relayAction(owner, action);
      assert.equal(await readBalance(symbol, action.to), '10');
      assert.equal(await readBalance(symbol, owner.address), '89.5');
    });
  }

  test('fails when the operator signs it with a key of its own', async () => {
    const impostor = { ...(await createOwner()), passkey: createPasskey() };
    await assert.rejects(relayAction(impostor, buildWithdrawal()), INVALID_SIGNATURE);
  });

  test("fails when another key's signature names the owner's passkey", async () => {
    const owner = await createOwner();
    const call = await signCall({ ...owner, passkey: createPasskey() }, buildWithdrawal());
    const authorization = { ...call.authorization, ...owner.firstPublicKey };
    await assert.rejects(relayCall(owner, { ...call, authorization }), INVALID_SIGNATURE);
  });

  test('fails when it is replayed', async () => {
    const owner = await createOwner();
    const call = await signCall(owner, buildWithdrawal());
    await relayCall(owner, call);
    await assert.rejects(relayCall(owner, call), { message: 'UsedNonce' });
  });

  test('fails after its deadline', async () => {
    const guard = { deadline: getUnixTime(clock.now()) - 1 };
    await assert.rejects(relayAction(await createOwner(), buildWithdrawal(), guard), {
      message: 'DeadlinePassed',
    });
  });

  test('fails once it is revoked, whoever sends it', async () => {
    const owner = await createOwner();
    const call = await signCall(owner, buildWithdrawal());
    await revokeNonce(owner, call);
    await assert.rejects(relayCall(owner, call), { message: 'RevokedNonce' });
    await assert.rejects(sendDirectCall(chain, owner, call), { message: 'RevokedNonce' });
  });

  test('fails when any signed field is altered', async () => {
    const owner = await createOwner();
    const call = await signCall(owner, buildWithdrawal());
    for (const change of [
      { token: getToken('BTC') },
      { to: createAddress() },
      { amount: 1n },
      { fee: 1n },
    ]) {
      await assert.rejects(
        relayCall(owner, { ...call, action: { ...call.action, ...change } }),
        INVALID_SIGNATURE,
      );
    }
    for (const change of [{ nonce: createExitNonce() }, { deadline: maxUint256 }]) {
      const authorization = { ...call.authorization, ...change };
      await assert.rejects(relayCall(owner, { ...call, authorization }), INVALID_SIGNATURE);
    }
  });

  test('fails when it was signed for another account', async () => {
    const owner = replaceWallet(await createOwner(), { address: createAddress() });
    await assert.rejects(relayAction(owner, buildWithdrawal()), INVALID_SIGNATURE);
  });

  test('fails when it was signed for another chain', async () => {
    const owner = replaceWallet(await createOwner(), { chainId: 1 });
    await assert.rejects(relayAction(owner, buildWithdrawal()), INVALID_SIGNATURE);
  });

  test('fails when the passkey did not verify the user', async () => {
    const owner = await createOwner();
    const passkey = createPasskey({ privateKey: owner.passkey.privateKey, verifiesUser: false });
    await assert.rejects(relayAction({ ...owner, passkey }, buildWithdrawal()), INVALID_SIGNATURE);
  });

  test('fails with the high-s form of a valid signature', async () => {
    const owner = await createOwner();
    const call = await signCall(owner, buildWithdrawal());
    const { assertion } = call.authorization;
    assertion.s = numberToHex(p256.CURVE.n - BigInt(assertion.s), { size: 32 });
    await assert.rejects(relayCall(owner, call), INVALID_SIGNATURE);
  });

  test('fails when its token calls back with another action that could run', async () => {
    const owner = await createOwner();
    const innerCall = await giveNotice(chain, owner, buildWithdrawal());
    await advanceSeconds(secondsInHour);
    const token = await deployFixture(chain, 'ReentrantToken', [encodeAccountCall(innerCall)]);
    await assert.rejects(relayAction(owner, buildWithdrawal({ token })), {
      message: 'ReentrancyGuardReentrantCall',
    });
  });
});

describe('the desk', () => {
  const payment = { kind: 'payCash', quantity: 1n };

  test('accepts a relay id once', async () => {
    const owner = await createOwner();
    const id = randomUUID();
    await relayCall(owner, payment, { id });
    await assert.rejects(relayCall(owner, payment, { id }), { message: 'AlreadyRelayed' });
  });

  test("relays for the operator's key only", async () => {
    await assert.rejects(relayCall(await createOwner(), payment, { account: null }), {
      message: 'OwnableUnauthorizedAccount',
    });
  });
});

describe('a swap', () => {
  const [cash, coin, fee] = [
    parseQuantity('USDC', '40'),
    parseQuantity('ETH', '0.02'),
    parseQuantity('USDC', '0.12'),
  ];
  const buy = {
    type: 'Swap',
    sellToken: getToken('USDC'),
    buyToken: getToken('ETH'),
    sellAmount: cash,
    minBuyAmount: coin,
    fee,
  };
  const sale = {
    type: 'Swap',
    sellToken: getToken('ETH'),
    buyToken: getToken('USDC'),
    sellAmount: coin,
    minBuyAmount: cash,
    fee,
  };

  test('charges the fee on top of a buy', async () => {
    const owner = await createOwner();
    await relayAction(owner, buy);
    assert.equal(await readBalance('USDC', owner.address), '59.88');
    assert.equal(await readBalance('ETH', owner.address), '0.02');
  });

  test('takes the fee out of a sale', async () => {
    const owner = await createOwner({ ETH: '0.02' });
    await relayAction(owner, sale);
    assert.equal(await readBalance('USDC', owner.address), '39.88');
    assert.equal(await readBalance('ETH', owner.address), '0');
  });

  test('fails when the desk delivers less than the signed minimum', async () => {
    const owner = await createOwner();
    const call = { ...(await signCall(owner, buy)), buyAmount: coin - 1n };
    await assert.rejects(relayCall(owner, call), { message: 'PriceOutOfBounds' });
  });

  test('fails when the desk does not send the native coin that it names', async () => {
    const owner = await createOwner();
    await deployAccount(chain, owner);
    const data = encodeAccountCall(await signCall(owner, buy));
    await assert.rejects(
      sendTransaction(chain, { account: deskAddress, to: owner.address, data }),
      { message: 'WrongNativeAmount' },
    );
  });

  test('cannot be sent by anyone but the desk', async () => {
    await assert.rejects(giveNotice(chain, await createOwner(), buy), {
      message: 'CallerNotAllowed',
    });
  });
});

describe('passkeys', () => {
  test('an added passkey can withdraw', async () => {
    const owner = await createOwner();
    const passkey = createPasskey();
    await relayAction(owner, { type: 'AddPasskey', ...passkey.publicKey });
    await relayAction({ ...owner, passkey }, buildWithdrawal());
    assert.equal(await readBalance('USDC', owner.address), '90');
  });

  test('removing a passkey also stops the action that it gave notice of', async () => {
    const owner = await createOwner();
    const passkey = createPasskey();
    const call = await giveNotice(chain, owner, buildWithdrawal());
    await relayAction(owner, { type: 'AddPasskey', ...passkey.publicKey });
    await relayAction({ ...owner, passkey }, { type: 'RemovePasskey', ...owner.firstPublicKey });
    await advanceSeconds(secondsInHour);
    await assert.rejects(sendDirectCall(chain, owner, call), INVALID_SIGNATURE);
  });

  test('the last passkey cannot be removed', async () => {
    const owner = await createOwner();
    await assert.rejects(relayAction(owner, { type: 'RemovePasskey', ...owner.firstPublicKey }), {
      message: 'LastPasskey',
    });
  });

  test('the operator cannot add a passkey by signing with it', async () => {
    const passkey = createPasskey();
    const impostor = { ...(await createOwner()), passkey };
    await assert.rejects(
      relayAction(impostor, { type: 'AddPasskey', ...passkey.publicKey }),
      INVALID_SIGNATURE,
    );
  });

  test('the operator cannot add a passkey by initializing the account again', async () => {
    const owner = await createOwner();
    await deployAccount(chain, owner);
    const { x, y } = createPasskey().publicKey;
    const data = encodeFunctionData({
      abi: compiledAbis.account,
      functionName: 'initialize',
      args: [x, y],
    });
    await assert.rejects(
      sendTransaction(chain, { account: deskAddress, to: owner.address, data }),
      { message: 'CallerNotAllowed' },
    );
  });
});

describe('an action sent without the desk', () => {
  test('runs an hour after its notice and not a second sooner', async () => {
    const owner = await createOwner();
    const call = await giveNotice(chain, owner, buildWithdrawal());
    await advanceSeconds(secondsInHour - 1);
    await assert.rejects(sendDirectCall(chain, owner, call), { message: 'NoticePeriodNotOver' });
    await advanceSeconds(1);
    await sendDirectCall(chain, owner, call);
    assert.equal(await readBalance('USDC', owner.address), '90');
  });

  test('needs a new notice a day after it could first run', async () => {
    const owner = await createOwner();
    const call = await giveNotice(chain, owner, buildWithdrawal());
    await advanceSeconds(secondsInHour + secondsInDay + 1);
    await sendDirectCall(chain, owner, call);
    await assert.rejects(sendDirectCall(chain, owner, call), { message: 'NoticePeriodNotOver' });
  });

  test("needs the owner's signature for its notice", async () => {
    const owner = await createOwner();
    await deployAccount(chain, owner);
    const call = await signCall({ ...owner, passkey: createPasskey() }, buildWithdrawal());
    await assert.rejects(sendDirectCall(chain, owner, call), INVALID_SIGNATURE);
  });

  test("gives no notice with the app's short deadline", async () => {
    const owner = await createOwner();
    await deployAccount(chain, owner);
    const call = await signCall(owner, buildWithdrawal(), {
      deadline: getUnixTime(clock.now()) + ACTION_LIFETIME_SECONDS,
    });
    await assert.rejects(sendDirectCall(chain, owner, call), {
      message: 'DeadlineWithinNoticePeriod',
    });
  });

  test('runs although the operator revoked its exit nonce first', async () => {
    const owner = await createOwner();
    const call = await signCall(owner, buildWithdrawal(), { nonce: createExitNonce() });
    await revokeNonce(owner, call);
    await sendDirectCall(chain, owner, call);
    await advanceSeconds(secondsInHour);
    await sendDirectCall(chain, owner, call);
    assert.equal(await readBalance('USDC', owner.address), '90');
  });

  test('can take a whole balance that changed during the notice', async () => {
    const owner = await createOwner();
    const call = await giveNotice(chain, owner, buildWithdrawal({ amount: maxUint256 }));
    await chain.sendAsset('USDC', owner.address, '0.07');
    await advanceSeconds(secondsInHour);
    await sendDirectCall(chain, owner, call);
    assert.equal(await readBalance('USDC', call.action.to), '100.07');
  });
});
