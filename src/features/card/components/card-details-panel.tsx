import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { useIsOffline } from '@/state/connection-store';
import type { IssuedCard } from '@common/api/card.api';

import { DETAILS_TIMEOUT_SECONDS, useCardDetails } from '../use-card-details';
import { CardFace } from './card-face';

export function CardDetailsPanel({ card }: { card: IssuedCard }): ReactNode {
  const { details, showDetails, hideDetails, isPending, error } = useCardDetails();
  const isOffline = useIsOffline();
  return (
    <>
      <CardFace card={card} details={details} />
      <Button
        label={details ? 'Hide details' : 'Show details'}
        icon={details ? 'hide' : 'show'}
        variant="secondary"
        isPending={isPending}
        isDisabled={isOffline && !details}
        onPress={details ? hideDetails : showDetails}
      />
      {details && (
        <AppText role="status" variant="caption" tone="quiet" align="center">
          Your details hide again after {DETAILS_TIMEOUT_SECONDS} seconds.
        </AppText>
      )}
      <ErrorNotice error={error} />
    </>
  );
}
