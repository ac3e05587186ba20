import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { useApiQuery } from '@/hooks/use-api-query';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import { DeletionEffects } from './deletion-effects';

/** Tells a returning user, once for each sign-in or launch, that their data is due to be erased. */
export function DeletionReminder(): ReactNode {
  const request = useApiQuery('GET /deletion', {}).data?.request;
  const { formatDate } = useDateFormatter();
  const [isDismissed, setIsDismissed] = useState(false);

  if (isDismissed || request?.status !== 'scheduled') return null;
  return (
    <BottomSheet
      title="Deletion is scheduled"
      onClose={() => setIsDismissed(true)}
      footer={<Button label="Got it" onPress={() => setIsDismissed(true)} />}
    >
      <DeletionEffects erasureDate={formatDate(request.eraseAfter)} isScheduled />
    </BottomSheet>
  );
}
