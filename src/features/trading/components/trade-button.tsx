import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import type { OrderSide } from '@common/api/activity-item';
import type { Asset } from '@common/api/assets.api';
import type { Position } from '@common/api/trading.api';

import { SIDE_LABELS } from '../quote-terms';
import { useOrderFlow } from '../use-order-flow';
import { TradeSheet } from './trade-sheet';

export type TradeContext = { asset: Asset; assets: Asset[]; position: Position | undefined };

type TradeButtonProps = TradeContext & { side: OrderSide; disabledReason: string | undefined };

/** Holds its sheet's state, so that closing the sheet does not lose the amount. */
export function TradeButton({
  asset,
  assets,
  position,
  side,
  disabledReason,
}: TradeButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isEnabled = isOpen && disabledReason === undefined;
  const flow = useOrderFlow({ asset, assets, side, isEnabled });

  return (
    <View style={styles.container}>
      <Button
        label={SIDE_LABELS[side]}
        variant={side === 'buy' ? 'primary' : 'secondary'}
        isDisabled={!position || disabledReason !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && position && (
        <TradeSheet
          asset={asset}
          side={side}
          position={position}
          flow={flow}
          disabledReason={disabledReason}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
