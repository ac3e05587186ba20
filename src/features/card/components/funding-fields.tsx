import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import type { Asset } from '@common/api/assets.api';

import { FUNDING_LABELS } from '../describe-terms';
import type { TermsFormControl } from '../terms-form';
import { SellOrderEditor } from './sell-order-editor';

const MODES = [
  { mode: 'spendable', description: 'A purchase is declined if Spendable can’t cover it' },
  { mode: 'autoSell', description: 'Covers whatever Spendable can’t' },
] as const;

type FundingFieldsProps = { control: TermsFormControl; assets: Asset[] };

export function FundingFields({ control, assets }: FundingFieldsProps): ReactNode {
  const fundingMode = useController({ control, name: 'fundingMode' }).field;
  const sellOrder = useController({ control, name: 'autoSellOrder' });
  // Terms sent straight to the contract can hold limits that the form's rules refuse.
  const { errors } = useFormState({ control });
  return (
    <>
      {(errors.dailyLimitUsd ?? errors.monthlyLimitUsd) && (
        <Notice
          kind="error"
          message="Edit your limits first. They’re confirmed together with your funding."
        />
      )}
      <View role="radiogroup" aria-label="Pay with">
        {MODES.map(({ mode, description }) => {
          const isSelected = mode === fundingMode.value;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => fundingMode.onChange(mode)}
            >
              <ListRow
                title={FUNDING_LABELS[mode]}
                subtitle={description}
                leading={
                  <Icon
                    name={isSelected ? 'success' : 'unchecked'}
                    tone={isSelected ? 'accent' : 'quiet'}
                    size={28}
                  />
                }
              />
            </Touchable>
          );
        })}
      </View>
      {fundingMode.value === 'autoSell' && (
        <SellOrderEditor
          assets={assets}
          symbols={sellOrder.field.value}
          onChange={sellOrder.field.onChange}
          error={sellOrder.fieldState.error?.message}
        />
      )}
    </>
  );
}
