import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { leaveScreen } from '@/components/screen-headers';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { IdentityCase } from '@common/api/identity.api';
import { getCountryName } from '@common/countries';

import { formatBirthDate } from '../format-birth-date';

const SUMMARIES = {
  pending: {
    icon: 'clock',
    tone: 'pending',
    title: 'We’re checking your details',
    message: 'The result will appear here. Meanwhile you can top up, save and trade crypto.',
  },
  approved: {
    icon: 'verified',
    tone: 'gain',
    title: 'You’re verified',
    message: 'Your card, stock trading and larger withdrawals are unlocked.',
  },
  rejected: {
    icon: 'identity',
    tone: 'danger',
    title: 'We couldn’t verify you',
    message: 'Your money isn’t affected. Check your details and send new photos.',
  },
} as const;

export function CaseStatus({ identityCase }: { identityCase: IdentityCase }): ReactNode {
  const { status, details, rejectReason, submittedAt } = identityCase;
  const { formatDateTime } = useDateFormatter();
  useAnnouncement(SUMMARIES[status].title);
  return (
    <>
      <EmptyState {...SUMMARIES[status]} />
      {rejectReason !== null && (
        <Notice kind="error" title="What went wrong" message={rejectReason} />
      )}
      <Card variant="list">
        <DetailRow label="Name" value={details.fullName} />
        <DetailRow label="Date of birth" value={formatBirthDate(details.birthDate)} />
        <DetailRow label="Country" value={getCountryName(details.country)} />
        <DetailRow label="Sent" value={formatDateTime(submittedAt)} />
      </Card>
    </>
  );
}

type CaseActionProps = { status: IdentityCase['status']; onRetry(): void };

export function CaseAction({ status, onRetry }: CaseActionProps): ReactNode {
  switch (status) {
    case 'pending':
      return <Button label="Done" variant="secondary" onPress={leaveScreen} />;
    case 'approved':
      return (
        <Button label="Go to your card" icon="card" onPress={() => router.dismissTo('/card')} />
      );
    case 'rejected':
      return <Button label="Try again" onPress={onRetry} />;
  }
}
