import type { ReactNode } from 'react';

import type { Asset } from '@common/api/assets.api';
import { CASH_SYMBOL } from '@common/money';

import { AssetIcon } from './asset-icon';
import { DropdownField } from './dropdown-field';

type AssetPickerProps = {
  assets: Asset[];
  /** The symbol of the selected asset. */
  value: string;
  onChange(symbol: string): void;
  /** The second line of an option. The default is the symbol. */
  getDetail?(asset: Asset): string;
};

/** Returns the asset that `symbol`, a parameter of a link, names. The default is cash. */
export function getSelectedAsset(assets: Asset[], symbol: unknown): Asset {
  const asset =
    assets.find((candidate) => candidate.symbol === String(symbol).toUpperCase()) ??
    assets.find((candidate) => candidate.symbol === CASH_SYMBOL);
  if (!asset) throw new Error(`assets does not list ${CASH_SYMBOL}`);
  return asset;
}

/** Names each asset by its token, as the wallet at the other end of a transfer does. */
export function AssetPicker({ assets, value, onChange, getDetail }: AssetPickerProps): ReactNode {
  const options = assets.map((asset) => ({
    value: asset.symbol,
    label: asset.tokenName ?? asset.name,
    detail: getDetail?.(asset) ?? asset.symbol,
    leading: <AssetIcon symbol={asset.symbol} kind={asset.kind} size={32} />,
  }));
  return (
    <DropdownField label="Asset" options={options} value={value} onChange={onChange} isSearchable />
  );
}
