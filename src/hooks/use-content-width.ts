import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/theme';

/** The width between the margins of a `Screen`. Unlike `onLayout`, it is known on the first render. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_MAX_WIDTH) - 2 * SPACING.lg;
}
