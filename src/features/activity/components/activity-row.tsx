import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useMaxAmountScale } from '@/hooks/use-fitted-font-size';
import type { Activity } from '@common/api/activity-item';

import { cacheActivity } from '../activity-cache';
import { STATE_TONES } from '../activity-status';
import { getActivityTones } from '../activity-tones';
import { describeActivity, describeFee } from '../describe-activity';

type ActivityRowProps = {
  activity: Activity;
  /** Set it where no heading above the row names the day. */
  showsDate?: boolean;
  /** Shows the item's fee in place of its amount. */
  showsFee?: boolean;
};

export function ActivityRow({ activity, showsDate, showsFee }: ActivityRowProps): ReactNode {
  const { maskText, maskLabel } = useAmountMask();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const description = showsFee ? describeFee(activity) : describeActivity(activity);
  const { title, detail, icon, status, amount, quantity } = description;
  const { iconTone, amountTone } = getActivityTones(description);
  const maxAmountScale = useMaxAmountScale(maskText(amount), 'strong');
  const time = formatTime(activity.at);
  const timestamp = showsDate ? `${formatRelativeDate(activity.at)}, ${time}` : time;
  // A date and a merchant name do not fit on one line.
  const showsDetail = detail && !(showsDate && activity.kind === 'cashback');
  const isComplete = status.state === 'complete';
  const spokenParts = [title, maskLabel(amount), !isComplete && status.label, timestamp, detail];

  function openDetail(): void {
    cacheActivity(activity);
    router.push(`/activity/${activity.id}`);
  }

  return (
    <ListRow
      title={title}
      subtitle={showsDetail ? `${timestamp} · ${detail}` : timestamp}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={openDetail}
      leading={<IconDisc name={icon} tone={iconTone} />}
      trailing={
        <>
          <AppText
            variant="strong"
            tone={amountTone}
            isTabular
            maxFontSizeMultiplier={maxAmountScale}
          >
            {maskText(amount)}
          </AppText>
          {!isComplete && (
            <AppText variant="caption" tone={STATE_TONES[status.state]}>
              {status.label}
            </AppText>
          )}
          {isComplete && quantity !== undefined && (
            <AppText variant="caption" tone="quiet" isTabular>
              {maskText(quantity)}
            </AppText>
          )}
        </>
      }
    />
  );
}
