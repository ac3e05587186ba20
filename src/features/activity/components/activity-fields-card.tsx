import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { copyText } from '@/components/copy-text';
import { DetailRow } from '@/components/detail-row';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { Activity } from '@common/api/activity-item';

import { listActivityFields, type ActivityField } from '../activity-fields';

function IdentifierRow({ label, value }: Omit<ActivityField, 'type'>): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.identifierRow}>
        <View style={styles.identifierText}>
          <AppText variant="caption" tone="quiet">
            {label}
          </AppText>
          <AppText variant="caption" isTabular selectable>
            {value}
          </AppText>
        </View>
        <IconButton
          icon="copy"
          label={`Copy ${label}`}
          tone="accent"
          size={20}
          onPress={() => copyText(label, value)}
        />
      </View>
    </>
  );
}

function FieldRow({ label, value, type }: ActivityField): ReactNode {
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const { formatDateTime } = useDateFormatter();
  if (type === 'identifier') return <IdentifierRow label={label} value={value} />;
  if (type === 'amount' && isHidden) {
    const mask = (
      <AppText variant="strong" spokenText={maskLabel(value)}>
        {maskText(value)}
      </AppText>
    );
    return <DetailRow label={label} value={mask} />;
  }
  return <DetailRow label={label} value={type === 'instant' ? formatDateTime(value) : value} />;
}

export function ActivityFieldsCard({ activity }: { activity: Activity }): ReactNode {
  return (
    <Card variant="list">
      {listActivityFields(activity).map((field) => (
        <FieldRow key={field.label} {...field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  identifierRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    paddingVertical: SPACING.xs,
  },
  identifierText: { flex: 1, paddingVertical: SPACING.xs },
});
