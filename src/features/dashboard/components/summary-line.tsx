import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';

type SummaryLineProps = { amount?: ReactNode; text: string; onPress?(): void };

/** Below this width, at the default text size, `text` goes under `amount`. */
const MIN_SINGLE_LINE_WIDTH = 320;

/** The line under the headline. Its height ignores its content, so scrubbing never moves the chart. */
export function SummaryLine({ amount, text, onPress }: SummaryLineProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isStacked = useContentWidth() < MIN_SINGLE_LINE_WIDTH * fontScale;
  const textHeight = (isStacked ? 2 : 1) * TYPOGRAPHY.caption.lineHeight * fontScale;
  const height = Math.max(textHeight + 2 * SPACING.md, TOUCH_TARGET_SIZE);
  const style = [styles.line, !isStacked && styles.singleLine, { height }];

  const content = (
    <>
      {amount}
      <View style={styles.textRow}>
        <AppText variant="caption" tone="quiet" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {onPress && <Icon name="chevronRight" tone="quiet" size={16} />}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -SPACING.md,
  },
  singleLine: { flexDirection: 'row', gap: SPACING.xs },
  textRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  text: { flexShrink: 1 },
});
