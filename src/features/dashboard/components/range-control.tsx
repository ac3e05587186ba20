import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { setPreference, usePreference } from '@/state/preferences-store';
import { HISTORY_RANGES, type HistoryRange } from '@common/history-ranges';

import { RANGE_LABELS } from '../ranges';
import type { RangeStatus } from '../use-dashboard';

type RangeControlProps = { shownRange: HistoryRange; status: RangeStatus };

const OPTIONS = HISTORY_RANGES.map((value) => ({ value, label: RANGE_LABELS[value].short }));

export function RangeControl({ shownRange, status }: RangeControlProps): ReactNode {
  const selectedRange = usePreference('dashboardRange');
  return (
    <>
      <SegmentedControl
        label="Period"
        options={OPTIONS}
        value={status === 'loading' ? selectedRange : shownRange}
        onChange={(range) => setPreference('dashboardRange', range)}
      />
      {status === 'unavailable' && (
        <Notice
          kind="warning"
          icon="offline"
          message={`We can’t load the ${RANGE_LABELS[selectedRange].short} view right now. It will open as soon as we can.`}
        />
      )}
    </>
  );
}
