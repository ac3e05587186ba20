import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/theme';

// Upper bounds for bold tabular figures in the system fonts, in em.
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.32;

const MAX_FONT_SCALE = 1.4;

export function estimateEmWidth(text: string): number {
  const separatorCount = text.replace(/[^., ]/g, '').length;
  return separatorCount * SEPARATOR_WIDTH + (text.length - separatorCount) * DIGIT_WIDTH;
}

/**
 * Returns `preferredSize` scaled by the system's text size, and reduced until `emWidth` fits the
 * column. Use it with `allowFontScaling={false}`. `adjustsFontSizeToFit` covers no input or browser.
 */
export function useFittedFontSize(emWidth: number, preferredSize: number): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, COLUMN_MAX_WIDTH) - 2 * SPACING.xl;
  return Math.floor(
    Math.min(preferredSize * Math.min(fontScale, MAX_FONT_SCALE), availableWidth / emWidth),
  );
}
