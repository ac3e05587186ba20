import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { AssetIcon } from '@/components/asset-icon';
import { DropdownField } from '@/components/dropdown-field';
import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Asset } from '@common/api/assets.api';

import { listAddableAssets, moveSymbol } from '../sell-order';

type SellOrderEditorProps = {
  assets: Asset[];
  /** In the order of sale. */
  symbols: string[];
  onChange(symbols: string[]): void;
  error?: string;
};

const LIST_LABEL = 'Sell in this order';

export function SellOrderEditor({
  assets,
  symbols,
  onChange,
  error,
}: SellOrderEditorProps): ReactNode {
  const { maskText } = useAmountMask();
  const holdings = useApiQuery('GET /balances', {}).data?.holdings;
  const heldSymbols = holdings?.map(({ symbol }) => symbol) ?? [];

  function describeHolding(symbol: string): string {
    if (!holdings) return symbol;
    const holding = holdings.find((candidate) => candidate.symbol === symbol);
    return `${symbol} · ${holding ? maskText(formatUsd(holding.valueUsd)) : 'None held'}`;
  }

  function renderRow(symbol: string, index: number): ReactNode {
    const name = assets.find((asset) => asset.symbol === symbol)?.name ?? symbol;

    function moveTo(toIndex: number): void {
      onChange(moveSymbol(symbols, symbol, toIndex));
      AccessibilityInfo.announceForAccessibility(`${name} is ${toIndex + 1} of ${symbols.length}`);
    }

    return (
      <View key={symbol} role="listitem">
        <ListRow
          title={name}
          subtitle={describeHolding(symbol)}
          leading={<IconDisc letter={String(index + 1)} size={28} />}
          trailing={
            <View style={styles.actions}>
              <IconButton
                icon="chevronUp"
                label={`Move ${name} up`}
                isDisabled={index === 0}
                onPress={() => moveTo(index - 1)}
              />
              <IconButton
                icon="chevronDown"
                label={`Move ${name} down`}
                isDisabled={index === symbols.length - 1}
                onPress={() => moveTo(index + 1)}
              />
              <IconButton
                icon="delete"
                label={`Remove ${name}`}
                tone="quiet"
                size={20}
                onPress={() => onChange(symbols.filter((candidate) => candidate !== symbol))}
              />
            </View>
          }
        />
      </View>
    );
  }

  return (
    <>
      {symbols.length > 0 && (
        <View>
          <AppText variant="label" tone="quiet">
            {LIST_LABEL}
          </AppText>
          <View role="list" aria-label={LIST_LABEL}>
            {symbols.map(renderRow)}
          </View>
        </View>
      )}
      <DropdownField
        label="Add an asset"
        options={listAddableAssets(assets, symbols, heldSymbols).map(({ symbol, name, kind }) => ({
          value: symbol,
          label: name,
          detail: describeHolding(symbol),
          leading: <AssetIcon symbol={symbol} kind={kind} />,
        }))}
        value={undefined}
        onChange={(symbol) => onChange([...symbols, symbol])}
        hint="No fee. We sell 1% extra, which stays in Spendable, and skip an asset while its market is closed."
        error={error}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
