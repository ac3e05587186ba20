import { ACTIVITY_GROUPS } from '@common/activity-groups';
import type {
  ParsedRouteInput,
  RouteKey,
  RouteResponse,
  RouteTable,
} from '@common/api/route-table';

import {
  buildProfile,
  getItemById,
  saveActivity,
  updateCard,
  type AccountState,
} from './account-state';
import * as account from './fixed-account';
import { SAVINGS_MOVE, TRADE, WITHDRAWAL } from './fixed-activity';
import { BALANCES, HISTORY, INSIGHTS, POSITION, SAVINGS } from './fixed-balances';
import * as market from './fixed-market';

/** The routes that need a user's session, and the ones that open it. */
export type AppRouteKey =
  | { [Key in RouteKey]: RouteTable[Key]['access'] extends 'user' ? Key : never }[RouteKey]
  | Extract<RouteKey, `POST /auth/${string}`>;

type RouteHandlers = {
  [Key in AppRouteKey]: (state: AccountState, input: ParsedRouteInput<Key>) => RouteResponse<Key>;
};

const TRANSFER_KINDS = ['deposit', 'withdrawal', 'savingsMove'];

export const routeHandlers: RouteHandlers = {
  'POST /auth/register/options': () => account.CREATION_OPTIONS,
  'POST /auth/register/verify': (state) => ({ ...account.SESSION, user: buildProfile(state) }),
  'POST /auth/login/options': () => account.REQUEST_OPTIONS,
  'POST /auth/login/verify': (state) => ({ ...account.SESSION, user: buildProfile(state) }),
  'POST /auth/logout': () => ({}),
  'GET /me': buildProfile,
  'PATCH /me': (state, { body }) => {
    state.email = body.email;
    return buildProfile(state);
  },

  'GET /passkeys': ({ passkeys }) => ({ items: passkeys }),
  'POST /passkeys/options': () => account.CREATION_OPTIONS,
  'POST /passkeys': (state, { body }) => {
    const id = market.buildId(100 + state.passkeys.length);
    const passkey = { ...account.PASSKEY, id, label: body.label, current: false };
    state.passkeys = [...state.passkeys, passkey];
    return passkey;
  },
  'DELETE /passkeys/:id': (state, { params }) => {
    const passkey = getItemById(state.passkeys, params.id);
    state.passkeys = state.passkeys.filter(({ id }) => id !== params.id);
    return passkey;
  },

  'GET /kyc': ({ kycStatus }) => ({
    latestCase: kycStatus === 'none' ? null : account.IDENTITY_CASES[kycStatus],
    servedCountries: account.SERVED_COUNTRIES,
  }),
  'POST /kyc': (state) => {
    state.kycStatus = 'pending';
    return account.IDENTITY_CASES.pending;
  },

  'GET /deletion': ({ deletionBlockers, deletionRequest }) => ({
    blockers: deletionBlockers,
    request: deletionRequest,
    retentionDays: 30,
  }),
  'POST /deletion': (state) => {
    state.deletionRequest = account.DELETION_REQUEST;
    return state.deletionRequest;
  },

  'GET /balances': () => BALANCES,
  'GET /dashboard': ({ timeZone, card, activities }, { query }) => ({
    ...BALANCES,
    ...HISTORY,
    range: query.range,
    timeZone,
    savingsAprPct: SAVINGS.aprPct,
    card: {
      status: card.status,
      last4: card.status === 'locked' ? null : card.last4,
      monthSpendUsd: INSIGHTS.spentUsd,
    },
    recentActivity: activities,
  }),

  'GET /activity': ({ activities }, { query: { filter, purchaseId } }) => ({
    items: activities
      .filter(({ kind }) => filter === 'all' || filter === ACTIVITY_GROUPS[kind])
      .filter((item) => !purchaseId || ('purchaseId' in item && item.purchaseId === purchaseId)),
    nextCursor: null,
  }),
  'GET /activity/:id': ({ activities }, { params }) => getItemById(activities, params.id),
  'GET /transfers': ({ activities }) => ({
    items: activities.filter(({ kind }) => TRANSFER_KINDS.includes(kind)),
    nextCursor: null,
  }),

  'GET /assets': () => ({ network: market.NETWORK, assets: market.ASSETS }),
  'GET /prices': () => ({ ticks: market.TICKS }),
  'GET /prices/:symbol/candles': () => market.CANDLE_SERIES,
  'GET /positions/:symbol': () => POSITION,
  'POST /quotes': () => market.QUOTE,
  'POST /orders': (state) => saveActivity(state, TRADE),
  'POST /orders/:id/cancel': (state) =>
    saveActivity(state, { ...TRADE, status: 'cancelled', cancelReason: 'user', filledAt: null }),

  'GET /card': ({ card }) => card,
  'PATCH /card': (state, { body }) => {
    switch (body.change) {
      case 'freeze':
        return updateCard(state, { status: 'frozen', frozenByUser: true });
      case 'unfreeze':
        return updateCard(state, { status: 'active', frozenByUser: false });
      case 'setTerms':
        return updateCard(state, { pendingTerms: body.terms });
    }
  },
  'POST /card/details': () => account.CARD_DETAILS,
  'GET /insights': (_state, { query }) => ({ ...INSIGHTS, range: query.range }),

  'GET /savings': () => SAVINGS,
  'POST /savings/in': (state, { body }) =>
    saveActivity(state, { ...SAVINGS_MOVE, ...body, direction: 'in' }),
  'POST /savings/out': (state, { body }) =>
    saveActivity(state, { ...SAVINGS_MOVE, ...body, direction: 'out' }),
  'POST /withdrawals/quote': () => market.WITHDRAWAL_QUOTE,
  'POST /withdrawals': (state, { body }) =>
    saveActivity(state, { ...WITHDRAWAL, address: body.to }),
};
