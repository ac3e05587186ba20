import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { InstrumentGroup } from '../group-instruments';
import { formatOpeningTime } from '../market-labels';
import { useNextMarketOpen } from '../use-market-status';
import { InstrumentRow } from './instrument-row';

type InstrumentListProps = { group: InstrumentGroup; arePricesSynced: boolean };

export function InstrumentList({ group, arePricesSynced }: InstrumentListProps): ReactNode {
  const dates = useDateFormatter();
  const opensAt = useNextMarketOpen(group.kind);
  return (
    <>
      <View>
        <SectionHeader title={group.title} />
        <AppText variant="caption" tone="quiet">
          {opensAt === undefined
            ? 'Price and 24-hour change'
            : `Closed until ${formatOpeningTime(opensAt, dates)}`}
        </AppText>
      </View>
      <Card variant="list">
        {group.assets.map((asset) => (
          <InstrumentRow key={asset.symbol} asset={asset} arePricesSynced={arePricesSynced} />
        ))}
      </Card>
    </>
  );
}
