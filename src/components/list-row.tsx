import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  leading?: ReactNode;
  /** Stacked and aligned to the right. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

/** `trailing` wraps under the text when it would leave the text less than this width. */
const MIN_TEXT_WIDTH = 84;

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  hasChevron,
  onPress,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
          <AppText variant="strong" tone={titleTone} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" tone="quiet">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevronRight" tone="quiet" size={20} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
});
