import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { Touchable } from '@/components/touchable';
import { SPACING, TOUCH_TARGET_SIZE, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServerTime } from '@/hooks/use-server-time';
import type { Quote } from '@common/api/trading.api';
import { QUOTE_LIFETIME_SECONDS } from '@common/trade-action';

import { getRemainingSeconds } from '../quote-terms';

type StatusRowProps = { text: string; tone?: Tone; children?: ReactNode };

type QuoteCountdownProps = { quote: Quote | undefined; isQuoting: boolean; onRefresh?(): void };

const UPDATE_INTERVAL_MS = 200;
const WARNING_SECONDS = 5;
const EXPIRED_MESSAGE = 'This price is no longer held';

function StatusRow({ text, tone = 'quiet', children }: StatusRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone={tone} isTabular style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

function RemainingTime({ quote, onRefresh }: { quote: Quote; onRefresh?(): void }): ReactNode {
  const seconds = getRemainingSeconds(quote, useServerTime(UPDATE_INTERVAL_MS));
  useAnnouncement(seconds === 0 ? EXPIRED_MESSAGE : undefined);

  if (seconds === 0) {
    return (
      <StatusRow text={EXPIRED_MESSAGE} tone="pending">
        {onRefresh && (
          <Touchable onPress={() => onRefresh()} style={styles.refresh}>
            <AppText variant="strong" tone="accent">
              Refresh
            </AppText>
          </Touchable>
        )}
      </StatusRow>
    );
  }
  return (
    <StatusRow text={`Quote valid for ${Math.ceil(seconds)} s`}>
      <View style={styles.bar}>
        <ProgressBar
          label="Time left to confirm"
          progress={seconds / QUOTE_LIFETIME_SECONDS}
          tone={seconds > WARNING_SECONDS ? 'accent' : 'pending'}
        />
      </View>
    </StatusRow>
  );
}

export function QuoteCountdown({ quote, isQuoting, onRefresh }: QuoteCountdownProps): ReactNode {
  if (quote) return <RemainingTime quote={quote} onRefresh={onRefresh} />;
  const idleText = `Each quote is valid for ${QUOTE_LIFETIME_SECONDS} seconds`;
  return <StatusRow text={isQuoting ? 'Getting your quote…' : idleText} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.sm,
  },
  text: { flex: 1 },
  bar: { width: 96 },
  refresh: { justifyContent: 'center' },
});
