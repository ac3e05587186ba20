import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './app-text';

const EMPHASIS_LENGTH = 6;

/** A whole address, with emphasis on the two ends that people compare. */
export function AddressText({
  address,
  ...textProps
}: Omit<AppTextProps, 'children'> & { address: string }): ReactNode {
  return (
    <AppText variant="strong" isTabular selectable {...textProps}>
      {address.slice(0, EMPHASIS_LENGTH)}
      <AppText tone="quiet" isTabular>
        {address.slice(EMPHASIS_LENGTH, -EMPHASIS_LENGTH)}
      </AppText>
      {address.slice(-EMPHASIS_LENGTH)}
    </AppText>
  );
}
