import type { Asset, AssetKind } from '@common/api/assets.api';

export type InstrumentGroup = { title: string; kind: AssetKind; assets: Asset[] };

const GROUPS: Omit<InstrumentGroup, 'assets'>[] = [
  { title: 'Crypto', kind: 'crypto' },
  { title: 'Stocks', kind: 'stock' },
  { title: 'Commodities', kind: 'commodity' },
];

function getGroupKind({ kind }: Asset): AssetKind {
  return kind === 'gold' ? 'commodity' : kind;
}

/** Returns the non-empty groups of the tradable assets whose name or symbol contains `searchText`. */
export function groupInstruments(assets: Asset[], searchText: string): InstrumentGroup[] {
  const term = searchText.trim().toLowerCase();
  const matches = assets.filter(
    ({ tradable, name, symbol }) => tradable && `${name} ${symbol}`.toLowerCase().includes(term),
  );
  return GROUPS.map((group) => ({
    ...group,
    assets: matches.filter((asset) => getGroupKind(asset) === group.kind),
  })).filter((group) => group.assets.length > 0);
}
