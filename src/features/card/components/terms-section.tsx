import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/state/connection-store';
import type { IssuedCard } from '@common/api/card.api';

import { describeFunding, FUNDING_LABELS } from '../describe-terms';
import { SpendingMeter } from './spending-meter';
import { TermsSheet, type TermsSheetKind } from './terms-sheet';

export function TermsSection({ card }: { card: IssuedCard }): ReactNode {
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<TermsSheetKind>();
  const { terms, fundingMode } = card;
  return (
    <>
      <SectionHeader title="Limits and funding" />
      {card.pendingTerms && (
        <Notice
          kind="warning"
          icon="clock"
          title="Confirming your change"
          message="A lower limit or a removed asset already applies. A higher limit or a new asset applies once this is done."
        />
      )}
      {card.termsChangeFailed && (
        <Notice
          kind="error"
          title="Your last change didn’t go through"
          message="The limits and funding below are what applies now. Make the change again to retry."
        />
      )}
      {isOffline && (
        <Notice
          kind="warning"
          icon="offline"
          message="You’re offline. Reconnect to change your limits or funding."
        />
      )}
      <Card variant="list">
        <View style={styles.meters}>
          <SpendingMeter
            label="Today"
            spentUsd={card.dailyUsedUsd}
            maximumUsd={terms.dailyLimitUsd}
          />
          <SpendingMeter
            label="This month"
            spentUsd={card.monthlyUsedUsd}
            maximumUsd={terms.monthlyLimitUsd}
          />
          <AppText variant="caption" tone="quiet" style={styles.note}>
            Includes pending purchases. Refunds aren’t deducted.
          </AppText>
        </View>
        <Divider />
        <ListRow
          title="Edit limits"
          subtitle="Daily and monthly"
          leading={<IconDisc name="limit" />}
          hasChevron
          isDisabled={isOffline}
          onPress={() => setOpenSheet('limits')}
        />
        <ListRow
          title={FUNDING_LABELS[fundingMode]}
          subtitle={describeFunding(terms)}
          accessibilityLabel={`Edit funding: ${FUNDING_LABELS[fundingMode]}. ${describeFunding(terms)}`}
          leading={<IconDisc name={fundingMode === 'autoSell' ? 'trade' : 'wallet'} />}
          hasChevron
          isDisabled={isOffline}
          onPress={() => setOpenSheet('funding')}
        />
      </Card>
      {openSheet && (
        <TermsSheet kind={openSheet} card={card} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meters: { gap: SPACING.xs, paddingBottom: SPACING.md },
  note: { marginTop: SPACING.xs },
});
