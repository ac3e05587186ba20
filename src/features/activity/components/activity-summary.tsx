import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HeadlineAmount } from '@/components/headline-amount';
import { Icon } from '@/components/icon';
import { IconDisc } from '@/components/icon-disc';
import { ProgressBar } from '@/components/progress-bar';
import { Skeleton } from '@/components/skeleton';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Activity } from '@common/api/activity-item';
import { getAbsolute } from '@common/decimal';
import { parseUsd } from '@common/money';

import { STATE_TONES, type ActivityState, type ActivityStatus } from '../activity-status';
import { getActivityTones } from '../activity-tones';
import { describeActivity } from '../describe-activity';
import { explainActivity } from '../explain-activity';

const ICON_SIZE = 56;

const STATE_ICONS: Record<ActivityState, IconName> = {
  pending: 'clock',
  complete: 'success',
  failed: 'declined',
  voided: 'close',
};

function StatusBadge({ status: { label, state } }: { status: ActivityStatus }): ReactNode {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <View accessible role="status" style={styles.badge}>
      <Icon name={STATE_ICONS[state]} tone={STATE_TONES[state]} size={16} />
      <AppText variant="label" tone={STATE_TONES[state]}>
        {label}
      </AppText>
    </View>
  );
}

export function ActivitySummary({ activity }: { activity: Activity }): ReactNode {
  const styles = useStyles();
  const { maskText } = useAmountMask();
  const description = describeActivity(activity);
  const { title, icon, status, sign, amount } = description;
  const { iconTone, amountTone } = getActivityTones(description);
  const explanation = explainActivity(activity);
  const cents = activity.amountUsd === null ? null : getAbsolute(parseUsd(activity.amountUsd));
  return (
    <View style={styles.summary}>
      <IconDisc name={icon} tone={iconTone} size={ICON_SIZE} />
      <View style={styles.fullWidth}>
        <AppText role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </AppText>
        {cents === null ? (
          <AppText variant="display" tone={amountTone} align="center" isTabular>
            {maskText(amount)}
          </AppText>
        ) : (
          <HeadlineAmount
            amount={sign < 0 ? -cents : cents}
            isSigned={sign !== 0}
            tone={amountTone}
          />
        )}
      </View>
      <StatusBadge status={status} />
      {explanation !== undefined && (
        <AppText tone="quiet" align="center" style={styles.explanation}>
          {explanation}
        </AppText>
      )}
      {activity.kind === 'deposit' && activity.status === 'pending' && (
        <View style={styles.progress}>
          <ProgressBar
            label="Confirmations"
            tone="pending"
            progress={activity.confirmations / activity.requiredConfirmations}
          />
        </View>
      )}
    </View>
  );
}

export function ActivitySummarySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={RADII.pill} />
      <Skeleton width={140} height={20} />
      <Skeleton width={190} height={46} />
      <Skeleton width={100} height={26} radius={RADII.pill} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  fullWidth: { alignSelf: 'stretch' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
  explanation: { maxWidth: 340, marginTop: SPACING.xs },
  progress: { width: 160, marginTop: SPACING.xs },
}));
