import type { Asset } from '@common/api/assets.api';
import { canAutoSell } from '@common/card-terms';

export function moveSymbol(symbols: string[], symbol: string, toIndex: number): string[] {
  const otherSymbols = symbols.filter((candidate) => candidate !== symbol);
  return [...otherSymbols.slice(0, toIndex), symbol, ...otherSymbols.slice(toIndex)];
}

/** Returns the assets that can still join `sellOrder`, with the ones that the user holds first. */
export function listAddableAssets(
  assets: Asset[],
  sellOrder: string[],
  heldSymbols: string[],
): Asset[] {
  const isHeld = ({ symbol }: Asset): boolean => heldSymbols.includes(symbol);
  const addableAssets = assets.filter(
    (asset) => canAutoSell(asset) && !sellOrder.includes(asset.symbol),
  );
  return [...addableAssets.filter(isHeld), ...addableAssets.filter((asset) => !isHeld(asset))];
}
