import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { DeletionBlocker } from '@common/api/deletion.api';

import { describeBlocker } from '../describe-blocker';

function openScreen(href: Href): void {
  // Savings is a tab, which is already mounted under this screen.
  if (href === '/savings') router.dismissTo(href);
  else router.navigate(href);
}

export function BlockerList({ blockers }: { blockers: DeletionBlocker[] }): ReactNode {
  const { maskText, maskLabel } = useAmountMask();
  if (blockers.length === 0) {
    return <Notice kind="success" message="Your balances are zero and nothing is pending." />;
  }
  return (
    <>
      <SectionHeader title="Clear these first" />
      <Card variant="list">
        {blockers.map(describeBlocker).map(({ icon, title, instruction, href, amount }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={instruction}
            leading={<IconDisc name={icon} tone="pending" />}
            trailing={
              amount !== undefined && (
                <AppText variant="strong" isTabular spokenText={maskLabel(amount)}>
                  {maskText(amount)}
                </AppText>
              )
            }
            hasChevron
            onPress={() => openScreen(href)}
          />
        ))}
      </Card>
    </>
  );
}
