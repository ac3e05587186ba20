import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { BottomSheet } from '@/components/bottom-sheet';
import { ConfirmBar } from '@/components/confirm-bar';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { SkeletonRows } from '@/components/skeleton';
import { useApiQuery } from '@/hooks/use-api-query';
import { useAsyncTask } from '@/hooks/use-async-task';
import type { IssuedCard } from '@common/api/card.api';
import { buildCardTermsAction, type CardTerms } from '@common/card-terms';

import { describePermission } from '../describe-terms';
import { buildTermsFormValues, termsFormSchema, type TermsFormControl } from '../terms-form';
import { useCardChange } from '../use-card-change';
import { FundingFields } from './funding-fields';
import { LimitFields } from './limit-fields';

const SHEET_LABELS = {
  activation: { title: 'Set your limits', confirmLabel: 'Allow and activate' },
  limits: { title: 'Spending limits', confirmLabel: 'Allow and save' },
  funding: { title: 'Card funding', confirmLabel: 'Allow and save' },
};

/** Above this text size, a pinned notice would leave no room for the fields. */
const MAX_PINNED_FONT_SCALE = 1.2;

export type TermsSheetKind = keyof typeof SHEET_LABELS;

type TermsSheetProps = { kind: TermsSheetKind; card: IssuedCard; onClose(): void };

function PermissionNotice({ control }: { control: TermsFormControl }): ReactNode {
  const values = useWatch({ control });
  const { fundingMode, autoSellOrder = [] } = values;
  const message = describePermission({
    dailyLimitUsd: termsFormSchema.safeParse(values).data?.dailyLimitUsd,
    autoSellOrder: fundingMode === 'autoSell' ? autoSellOrder : [],
  });
  return <Notice icon="verified" title="What you’re allowing" message={message} />;
}

/** Each kind edits one part of the terms, and signs all of them. */
export function TermsSheet({ kind, card, onClose }: TermsSheetProps): ReactNode {
  const { title, confirmLabel } = SHEET_LABELS[kind];
  const assetsQuery = useApiQuery('GET /assets', {});
  const flow = useCardChange();
  const { fontScale } = useWindowDimensions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termsFormSchema),
    defaultValues: buildTermsFormValues(card),
  });

  // `buildCardTermsAction` throws if an asset in the saved order has since been delisted.
  const saveTerms = useAsyncTask(async (terms: CardTerms) => {
    const action = buildCardTermsAction(terms, assetsQuery.data?.assets ?? []);
    if (await flow.submit({ body: { change: 'setTerms', terms }, action })) onClose();
  });

  // The pending terms may be this sheet's own, if their response is late or was lost.
  const isBlocked = card.pendingTerms !== null && !flow.isPending && !flow.isUnconfirmed;
  // A long asset list would scroll the permission out of view.
  const isPermissionPinned = kind === 'funding' && fontScale <= MAX_PINNED_FONT_SCALE;

  return (
    <BottomSheet
      title={title}
      isLocked={flow.isPending}
      hasUnsavedInput={formState.isDirty && !flow.isUnconfirmed}
      onClose={onClose}
      footer={
        <>
          {isPermissionPinned && <PermissionNotice control={control} />}
          <ConfirmBar
            label={confirmLabel}
            icon="passkey"
            isPending={flow.isPending}
            isDisabled={!assetsQuery.data}
            disabledReason={isBlocked ? 'Your last change is still being confirmed.' : undefined}
            error={saveTerms.error ?? flow.error}
            onPress={handleSubmit(saveTerms.submit)}
          />
        </>
      }
    >
      <QueryView query={assetsQuery} skeleton={<SkeletonRows count={2} />}>
        {({ assets }) =>
          kind === 'funding' ? (
            <FundingFields control={control} assets={assets} />
          ) : (
            <LimitFields control={control} card={card} />
          )
        }
      </QueryView>
      {!isPermissionPinned && <PermissionNotice control={control} />}
    </BottomSheet>
  );
}
