import type { Profile } from '@common/api/accounts.api';
import type { CardDetails, IssuedCard } from '@common/api/card.api';
import type { DeletionRequest } from '@common/api/deletion.api';
import type { IdentityCase } from '@common/api/identity.api';
import type { PasskeyItem } from '@common/api/passkeys.api';
import type { CreationOptions, RequestOptions } from '@common/api/webauthn';
import { DEFAULT_CARD_TERMS } from '@common/card-terms';

import { PURCHASE } from './fixed-activity';
import { OPENED_AT } from './fixed-balances';
import { buildId, FIXED_TIME, NETWORK } from './fixed-market';

const RP_ID = 'onefold.test';
const CEREMONY = { challenge: 'Zml4ZWQtY2hhbGxlbmdl', timeout: 120_000 };

export const SESSION = {
  token: 'fake-server-session-token',
  expiresAt: '2026-07-10T15:00:00.000Z',
};

export const PROFILE: Omit<Profile, 'email' | 'timeZone' | 'kycStatus' | 'deletionRequestedAt'> = {
  id: buildId(21),
  country: null,
  createdAt: OPENED_AT,
  wallet: { chainId: NETWORK.chainId, address: `0x${'11'.repeat(20)}` },
  passkeys: { rpId: RP_ID, credentialIds: ['Zml4ZWQtcGFzc2tleQ'] },
};

export const CREATION_OPTIONS: CreationOptions = {
  ...CEREMONY,
  rp: { id: RP_ID, name: 'Onefold' },
  user: { id: 'Zml4ZWQtdXNlcg', name: 'Onefold', displayName: 'Onefold' },
  pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
  excludeCredentials: [],
  authenticatorSelection: {
    residentKey: 'required',
    requireResidentKey: true,
    userVerification: 'required',
  },
  attestation: 'none',
};

export const REQUEST_OPTIONS: RequestOptions = {
  ...CEREMONY,
  rpId: RP_ID,
  allowCredentials: [],
  userVerification: 'required',
};

export const PASSKEY: PasskeyItem = {
  id: buildId(22),
  label: 'First passkey',
  status: 'active',
  synced: true,
  current: true,
  external: false,
  publicKey: { x: `0x${'55'.repeat(32)}`, y: `0x${'66'.repeat(32)}` },
  createdAt: OPENED_AT,
  lastUsedAt: FIXED_TIME,
};

const DECIDED_CASE = {
  id: buildId(23),
  details: { fullName: 'Mira Okafor', birthDate: '1990-03-14', country: 'AL' },
  submittedAt: FIXED_TIME,
  decidedAt: FIXED_TIME,
  rejectReason: null,
};

export const IDENTITY_CASES: Record<IdentityCase['status'], IdentityCase> = {
  pending: { ...DECIDED_CASE, status: 'pending', decidedAt: null },
  approved: { ...DECIDED_CASE, status: 'approved' },
  rejected: { ...DECIDED_CASE, status: 'rejected', rejectReason: 'Your ID photo is blurred.' },
};

export const SERVED_COUNTRIES = [DECIDED_CASE.details.country];

const FIRST_TIER = { level: 1, minMonthlySpendUsd: '0.00', ratePct: '1' };

export const CARD: IssuedCard = {
  id: buildId(24),
  status: 'active',
  last4: '9010',
  frozenByUser: false,
  exitNoticeExpiresAt: null,
  terms: DEFAULT_CARD_TERMS,
  fundingMode: 'spendable',
  pendingTerms: null,
  termsChangeFailed: false,
  dailyUsedUsd: PURCHASE.amountUsd,
  monthlyUsedUsd: PURCHASE.amountUsd,
  cashback: {
    currentTier: FIRST_TIER,
    nextMonthTier: FIRST_TIER,
    monthSpendUsd: PURCHASE.amountUsd,
    targetTier: { level: 2, minMonthlySpendUsd: '500.00', ratePct: '1.5', remainingUsd: '450.00' },
  },
};

export const CARD_DETAILS: CardDetails = {
  number: '4000123456789010',
  securityCode: '321',
  expiryMonth: 6,
  expiryYear: 2030,
};

export const DELETION_REQUEST: DeletionRequest = {
  status: 'scheduled',
  requestedAt: FIXED_TIME,
  eraseAfter: '2026-07-10T15:00:00.000Z',
};
