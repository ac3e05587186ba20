import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmBar } from '@/components/confirm-bar';
import { Notice } from '@/components/notice';
import { SPACING } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Card, IssuedCard } from '@common/api/card.api';

import { CardFace } from './card-face';
import { InsightsLink } from './insights-link';
import { TermsSheet } from './terms-sheet';

function CardStatus({
  card,
  title,
  message,
}: {
  card: Card;
  title: string;
  message: string;
}): ReactNode {
  return (
    <>
      <CardFace card={card} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        <AppText tone="quiet" align="center">
          {message}
        </AppText>
      </View>
    </>
  );
}

export function LockedCard({ card }: { card: Card }): ReactNode {
  const kycStatus = useApiQuery('GET /me', {}).data?.kycStatus;
  const openVerification = (): void => router.navigate('/verify');

  if (kycStatus === 'pending') {
    return (
      <>
        <CardStatus
          card={card}
          title="We’re checking your identity"
          message="Your card unlocks here as soon as you’re approved."
        />
        <Button label="See status" variant="secondary" onPress={openVerification} />
      </>
    );
  }
  return (
    <>
      <CardStatus
        card={card}
        title="Your card is locked"
        message={
          kycStatus === 'rejected'
            ? 'We couldn’t verify you last time. See why and try again.'
            : 'Verify your identity to pay straight from your balance and earn cashback on every purchase. It takes a few minutes.'
        }
      />
      <Button label="Verify to unlock" onPress={openVerification} />
    </>
  );
}

export function InactiveCard({ card }: { card: IssuedCard }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isActivating = card.pendingTerms !== null;
  return (
    <>
      <CardStatus
        card={card}
        title={isActivating ? 'Activating your card' : 'Your card is ready'}
        message={
          isActivating
            ? 'This takes a moment. You don’t need to stay on this screen.'
            : 'Choose your spending limits and confirm with your passkey to start paying.'
        }
      />
      {card.termsChangeFailed && (
        <Notice kind="error" message="We couldn’t activate your card. Please try again." />
      )}
      <ConfirmBar
        label={isActivating ? 'Activating…' : 'Activate card'}
        isPending={isActivating}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TermsSheet kind="activation" card={card} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function ClosedCard({ card }: { card: IssuedCard }): ReactNode {
  return (
    <>
      <CardStatus
        card={card}
        title="This card is closed"
        message="It was closed when you asked us to delete your data. Top up to keep your account and use it again."
      />
      <InsightsLink />
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm, padding: SPACING.md } });
