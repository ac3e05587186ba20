import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DetailRow } from '@/components/detail-row';
import { ProgressBar } from '@/components/progress-bar';
import type { Tone } from '@/constants/theme';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { parseUsd } from '@common/money';

import { formatLimit } from '../describe-terms';

type SpendingMeterProps = { label: string; spentUsd: string; maximumUsd: string; tone?: Tone };

export function SpendingMeter({
  label,
  spentUsd,
  maximumUsd,
  tone,
}: SpendingMeterProps): ReactNode {
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const spent = formatUsd(spentUsd);
  const maximum = formatLimit(maximumUsd);
  const isFull = parseUsd(spentUsd) >= parseUsd(maximumUsd);
  return (
    <View>
      <DetailRow
        label={label}
        value={
          <AppText
            tone="quiet"
            isTabular
            spokenText={isHidden ? `${maskLabel(spent)} of ${maximum}` : undefined}
          >
            <AppText variant="strong" isTabular>
              {maskText(spent)}
            </AppText>{' '}
            of {maximum}
          </AppText>
        }
      />
      <ProgressBar
        label={label}
        progress={isFull ? 1 : Number(spentUsd) / Number(maximumUsd)}
        tone={tone}
      />
    </View>
  );
}
