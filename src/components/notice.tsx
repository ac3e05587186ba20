import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/request-errors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const KIND_TONES = {
  info: 'accent',
  success: 'gain',
  warning: 'pending',
  error: 'danger',
} as const;
const BORDER_ALPHA = '59';

type NoticeProps = {
  kind?: keyof typeof KIND_TONES;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export function Notice({ kind = 'info', title, message, icon, action }: NoticeProps): ReactNode {
  const tone = KIND_TONES[kind];
  const palette = usePalette();
  const colorStyle = { backgroundColor: palette.card, borderColor: palette[tone] + BORDER_ALPHA };
  const isError = kind === 'error';
  useAnnouncement(isError ? (title ?? message) : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, colorStyle]}>
      <Icon name={icon ?? kind} tone={tone} size={18} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" tone="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows a failed request or passkey prompt in the user's words. Renders nothing without `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice kind="error" {...describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -SPACING.md },
});
