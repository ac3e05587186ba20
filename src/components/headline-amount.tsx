import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Tone } from '@/constants/theme';
import { formatSignedUsd, formatUsd, type UsdAmount } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { estimateEmWidth, useFittedFontSize } from '@/hooks/use-fitted-font-size';
import { usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';

type HeadlineAmountProps = { amount: UsdAmount; isSigned?: boolean; tone?: Tone; testID?: string };

const FONT_SIZE = 44;
const CENTS_SCALE = 0.6;

/** The one large, centred amount of a screen. It obeys the "hide amounts" preference. */
export function HeadlineAmount({ amount, isSigned, tone, testID }: HeadlineAmountProps): ReactNode {
  const centsColor = usePalette()[tone ?? 'quiet'];
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const text = isSigned ? formatSignedUsd(amount) : formatUsd(amount);
  const [dollars = '', cents = ''] = maskText(text).split(/(?=\.)/);
  const fontSize = useFittedFontSize(
    estimateEmWidth(dollars) + estimateEmWidth(cents) * CENTS_SCALE,
    FONT_SIZE,
  );
  // A long amount keeps the full line height, so that the content below it does not move.
  const lineHeight = Math.round(Math.max(fontSize, FONT_SIZE) * 1.2);
  return (
    <AppText
      variant="display"
      tone={tone}
      align="center"
      isTabular
      allowFontScaling={false}
      spokenText={isHidden ? maskLabel(text) : undefined}
      testID={testID}
      style={{ fontSize, lineHeight }}
    >
      {dollars}
      <Text style={{ fontSize: fontSize * CENTS_SCALE, color: centsColor }}>{cents}</Text>
    </AppText>
  );
}
