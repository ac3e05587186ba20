import { useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY, type TextVariant } from '@/constants/theme';

import { useContentWidth } from './use-content-width';

// Upper bounds for bold tabular figures in the system fonts, in em.
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.32;

const MAX_FONT_SCALE = 1.4;

/** The horizontal space that a card's padding and a list row's icon take. */
const LIST_ROW_INSET = 86;

export function estimateEmWidth(text: string): number {
  const separatorCount = text.replace(/[^., ]/g, '').length;
  return separatorCount * SEPARATOR_WIDTH + (text.length - separatorCount) * DIGIT_WIDTH;
}

/**
 * Returns `preferredSize` scaled by the system's text size, and reduced until `emWidth` fits the
 * column. Use it with `allowFontScaling={false}`. `adjustsFontSizeToFit` covers no input or browser.
 */
export function useFittedFontSize(emWidth: number, preferredSize: number): number {
  const { fontScale } = useWindowDimensions();
  const availableWidth = useContentWidth() - 2 * SPACING.sm;
  return Math.floor(
    Math.min(preferredSize * Math.min(fontScale, MAX_FONT_SCALE), availableWidth / emWidth),
  );
}

/** Returns the `maxFontSizeMultiplier` that keeps `amount` on one line of a list row. */
export function useMaxAmountScale(amount: string, variant: TextVariant): number {
  const amountWidth = estimateEmWidth(amount) * TYPOGRAPHY[variant].fontSize;
  return Math.max((useContentWidth() - LIST_ROW_INSET) / amountWidth, 1);
}
