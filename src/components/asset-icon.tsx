import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { AssetKind } from '@common/api/assets.api';
import { CASH_SYMBOL } from '@common/money';

import { IconDisc } from './icon-disc';

type AssetIconProps = { symbol: string; kind: AssetKind; size?: number };

export const ASSET_KIND_TONES: Record<AssetKind, Tone> = {
  crypto: 'accent',
  stock: 'violet',
  gold: 'pending',
  commodity: 'cyan',
};

const SYMBOL_ICONS: Record<string, IconName> = { BTC: 'bitcoin', [CASH_SYMBOL]: 'cash' };

export function AssetIcon({ symbol, kind, size }: AssetIconProps): ReactNode {
  const tone = ASSET_KIND_TONES[kind];
  const symbolIcon = SYMBOL_ICONS[symbol];
  // Coins fill whole lists, where one shared icon would not tell them apart.
  if (kind === 'crypto' && !symbolIcon)
    return <IconDisc letter={symbol.charAt(0)} tone={tone} size={size} />;
  return <IconDisc name={symbolIcon ?? kind} tone={tone} size={size} />;
}
