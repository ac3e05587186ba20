import { base58, bech32, bech32m, createBase58check } from '@scure/base';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAddress, sha256, zeroAddress } from 'viem';

import { parseRecipient } from '@common/addresses';

const RECIPIENT = getAddress('0x4be1c7a09d52f83e6b17d0c4a95e2f38b6d90c15');
const RULES = {
  networkName: 'Base',
  ownAddress: getAddress(`0x${'ab'.repeat(20)}`),
  assets: [{ tokenAddress: getAddress(`0x${'cd'.repeat(20)}`) }],
};

const base58check = createBase58check((bytes) => sha256(bytes, 'bytes'));

function encodeVersioned(version, bytes) {
  return base58check.encode(Uint8Array.of(version, ...bytes.slice(0, 20)));
}

const OTHER_ADDRESS_FORMS = [
  ['Bitcoin', 'P2PKH', (bytes) => encodeVersioned(0x00, bytes)],
  ['Bitcoin', 'P2SH', (bytes) => encodeVersioned(0x05, bytes)],
  ['Bitcoin', 'SegWit', (bytes) => bech32.encode('bc', [0, ...bech32.toWords(bytes.slice(0, 20))])],
  ['Bitcoin', 'Taproot', (bytes) => bech32m.encode('bc', [1, ...bech32m.toWords(bytes)])],
  ['Tron', 'account', (bytes) => encodeVersioned(0x41, bytes)],
  ['Solana', 'account', (bytes) => base58.encode(bytes)],
];

function assertRefused(text, message) {
  assert.throws(() => parseRecipient(text, RULES), { code: 'invalid', field: 'to', message });
}

test('an address is trimmed', () => {
  assert.equal(parseRecipient(` ${RECIPIENT}\n`, RULES), RECIPIENT);
});

test('an address in a single case is accepted and given its checksum', () => {
  assert.equal(parseRecipient(RECIPIENT.toLowerCase(), RULES), RECIPIENT);
  assert.equal(parseRecipient(`0x${RECIPIENT.slice(2).toUpperCase()}`, RULES), RECIPIENT);
});

test('changing the case of any one letter fails the checksum', () => {
  for (const { 0: letter, index } of RECIPIENT.matchAll(/[a-f]/gi)) {
    const flipped = letter === letter.toLowerCase() ? letter.toUpperCase() : letter.toLowerCase();
    assertRefused(RECIPIENT.slice(0, index) + flipped + RECIPIENT.slice(index + 1), /typo/);
  }
});

for (const [network, form, encodeAddress] of OTHER_ADDRESS_FORMS) {
  test(`a ${network} ${form} address is refused by name`, () => {
    const property = fc.property(fc.uint8Array(), (seed) =>
      assertRefused(
        encodeAddress(sha256(seed, 'bytes')),
        new RegExp(`${network} address.* on Base`),
      ),
    );
    fc.assert(property, { seed: 1 });
  });
}

test('text of any other form is told what an address looks like', () => {
  for (const text of [
    '0x',
    RECIPIENT.slice(0, -1),
    `${RECIPIENT}0`,
    RECIPIENT.slice(2),
    'a'.repeat(40),
    'alice.eth',
  ]) {
    assertRefused(text, /0x followed by 40 characters/);
  }
});

test('an empty address is asked for', () => assertRefused('  ', /Enter the address/));

test('the zero address is refused', () => assertRefused(zeroAddress, /Nobody owns/));

test("a token's contract is refused", () =>
  assertRefused(RULES.assets[0].tokenAddress.toLowerCase(), /token's contract/));

test("the user's own account is refused", () =>
  assertRefused(RULES.ownAddress.toLowerCase(), /your own/));
