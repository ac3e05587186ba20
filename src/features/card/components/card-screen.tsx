import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { RADII } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Card } from '@common/api/card.api';

import { CardDetailsPanel } from './card-details-panel';
import { CARD_FRAME_STYLE } from './card-face';
import { CashbackSection } from './cashback-section';
import { FreezeControl } from './freeze-control';
import { InsightsLink } from './insights-link';
import { TermsSection } from './terms-section';
import { ClosedCard, InactiveCard, LockedCard } from './unusable-card';

function CardSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={0} style={styles.faceSkeleton} />
      <Skeleton height={52} radius={RADII.pill} />
      <SkeletonRows count={1} />
      <SkeletonRows count={1} />
      <SkeletonRows count={3} />
    </>
  );
}

function CardContent({ card }: { card: Card }): ReactNode {
  switch (card.status) {
    case 'locked':
      return <LockedCard card={card} />;
    case 'inactive':
      return <InactiveCard card={card} />;
    case 'closed':
      return <ClosedCard card={card} />;
    case 'active':
    case 'frozen':
      return (
        <>
          <CardDetailsPanel card={card} />
          <FreezeControl card={card} />
          <InsightsLink />
          <TermsSection card={card} />
          <CashbackSection cashback={card.cashback} />
        </>
      );
  }
}

export function CardScreen(): ReactNode {
  const cardQuery = useApiQuery('GET /card', {});
  return (
    <Screen header={<TabHeader title="Card" />} isRefreshable>
      <QueryView query={cardQuery} skeleton={<CardSkeleton />}>
        {(card) => <CardContent card={card} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ faceSkeleton: { ...CARD_FRAME_STYLE, height: 'auto' } });
