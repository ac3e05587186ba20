import { z } from 'zod';

import { ApiError } from './api/api-error';
import type { Asset } from './api/assets.api';
import { symbolSchema, usdInputSchema } from './api/fields';
import { convertCentsToCash, parseUsd, type Cents } from './money';
import type { ChainAction } from './signed-actions';

const MIN_CARD_LIMIT: Cents = 100n;
export const MAX_CARD_LIMIT: Cents = 5_000_000n;

const limitSchema = usdInputSchema.pipe(
  z
    .string()
    .refine(
      (limit) => parseUsd(limit) >= MIN_CARD_LIMIT && parseUsd(limit) <= MAX_CARD_LIMIT,
      'Choose a limit from $1 to $50,000.',
    ),
);

export const cardTermsSchema = z
  .object({
    dailyLimitUsd: limitSchema,
    monthlyLimitUsd: limitSchema,
    /** The assets to sell, first to last, when Spendable falls short. Empty turns auto-sell off. */
    autoSellOrder: z
      .array(symbolSchema)
      .refine((symbols) => new Set(symbols).size === symbols.length, 'List each asset only once.'),
  })
  .refine((terms) => parseUsd(terms.dailyLimitUsd) <= parseUsd(terms.monthlyLimitUsd), {
    path: ['dailyLimitUsd'],
    error: 'The daily limit cannot be higher than the monthly limit.',
    when: ({ issues }) => issues.length === 0,
  });

/** What the user signs: the limits, and the assets that the operator may sell for the card. */
export type CardTerms = z.infer<typeof cardTermsSchema>;

export type CardTermsAction = Extract<ChainAction, { type: 'SetCardTerms' }>;

export const DEFAULT_CARD_TERMS: CardTerms = {
  dailyLimitUsd: '1000.00',
  monthlyLimitUsd: '10000.00',
  autoSellOrder: [],
};

export function canAutoSell(asset: Asset): boolean {
  return asset.tradable && asset.priceFeedAddress !== undefined;
}

/** Throws an `invalid` error if `terms.autoSellOrder` names an asset that cannot be auto-sold. */
export function buildCardTermsAction(terms: CardTerms, assets: Asset[]): CardTermsAction {
  return {
    type: 'SetCardTerms',
    dailyLimit: convertCentsToCash(parseUsd(terms.dailyLimitUsd)),
    monthlyLimit: convertCentsToCash(parseUsd(terms.monthlyLimitUsd)),
    autoSellTokens: terms.autoSellOrder.map((symbol) => {
      const asset = assets.find((candidate) => candidate.symbol === symbol);
      if (asset && canAutoSell(asset)) return asset.tokenAddress;
      throw new ApiError(
        'invalid',
        `${symbol} cannot be sold for the card.`,
        'terms.autoSellOrder',
      );
    }),
  };
}
