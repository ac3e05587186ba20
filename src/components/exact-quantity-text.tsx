import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { splitExactQuantity } from '@/format/numbers';

import { AppText } from './app-text';

type ExactQuantityTextProps = { quantity: string; symbol: string };

// One or two small digits would read as a subscript.
const MAX_FULL_SIZE_DIGIT_COUNT = 2;

/** Every digit of a quantity that the user signs. The digits that lists leave out are smaller. */
export function ExactQuantityText({ quantity, symbol }: ExactQuantityTextProps): ReactNode {
  const { leadingDigits, trailingDigits } = splitExactQuantity(quantity);
  const isLong = trailingDigits.length > MAX_FULL_SIZE_DIGIT_COUNT;
  return (
    <AppText variant="strong" align="right" isTabular selectable style={styles.text}>
      {leadingDigits}
      <AppText variant={isLong ? 'micro' : 'strong'} tone={isLong ? 'quiet' : 'ink'}>
        {trailingDigits}
      </AppText>
      {` ${symbol}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, maxWidth: '100%' } });
