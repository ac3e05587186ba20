import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export type FieldMessages = { error?: string; hint?: string };

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({
  error,
  hint,
  align,
}: FieldMessages & { align?: 'center' }): ReactNode {
  useAnnouncement(error);
  if (error)
    return (
      <AppText key="error" role="alert" variant="label" tone="danger" align={align}>
        {error}
      </AppText>
    );
  return hint ? (
    <AppText variant="caption" tone="quiet" align={align}>
      {hint}
    </AppText>
  ) : null;
}
