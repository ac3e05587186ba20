import { describeActivity } from '@/features/activity/describe-activity';
import { DECLINE_REASON_MESSAGES } from '@/features/activity/explain-activity';
import { formatUsd } from '@/format/numbers';
import type { Activity, ActivityOfKind } from '@common/api/activity-item';

import type { ActivityNotification } from './notifier-types';

type NotificationText = Pick<ActivityNotification, 'title' | 'body'>;

type NotificationContext = { areAmountsHidden: boolean; now: Date };

/** A message about an older purchase is an update, such as its settlement. */
const NEW_PURCHASE_MAX_AGE_MS = 60_000;

function describePurchase(
  purchase: ActivityOfKind<'purchase'>,
  now: Date,
): NotificationText | undefined {
  const { status, declineReason, merchantName, createdAt } = purchase;
  const isNew = now.getTime() - Date.parse(createdAt) <= NEW_PURCHASE_MAX_AGE_MS;
  if (!isNew || status === 'reversed') return undefined;
  return declineReason
    ? { title: 'Card declined', body: `${merchantName}: ${DECLINE_REASON_MESSAGES[declineReason]}` }
    : { title: 'Card purchase', body: merchantName };
}

function describeEvent(activity: Activity, now: Date): NotificationText | undefined {
  if (activity.kind === 'purchase') return describePurchase(activity, now);
  if (activity.kind === 'deposit' && activity.status === 'confirmed') {
    return { title: 'Top-up arrived', body: `Your ${activity.symbol} is ready to use.` };
  }
  // An auto-sale belongs to a purchase, which has its own notification.
  if (activity.kind === 'trade' && activity.status === 'filled' && !activity.autoSell) {
    return { title: 'Order filled', body: describeActivity(activity).title };
  }
  return undefined;
}

/** Returns undefined unless `activity` is a new purchase or decline, a confirmed deposit or a fill. */
export function buildNotification(
  activity: Activity,
  { areAmountsHidden, now }: NotificationContext,
): ActivityNotification | undefined {
  const text = describeEvent(activity, now);
  if (!text) return undefined;
  const { id, amountUsd } = activity;
  const amountSuffix = areAmountsHidden || amountUsd === null ? '' : ` · ${formatUsd(amountUsd)}`;
  return { activityId: id, title: text.title + amountSuffix, body: text.body };
}
