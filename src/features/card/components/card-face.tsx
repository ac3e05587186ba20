import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Card, CardDetails } from '@common/api/card.api';

import { formatCardNumber, formatExpiry, spellDigits } from '../format-details';
import { CARD_ASPECT_RATIO, CARD_INK_COLOR, CardArtwork, type CardFinish } from './card-artwork';

const APPEARANCES: Record<Card['status'], { label: string; finish: CardFinish; icon?: IconName }> =
  {
    locked: { label: 'Locked', finish: 'slate', icon: 'lock' },
    inactive: { label: 'Not active', finish: 'cobalt', icon: 'clock' },
    active: { label: 'Active', finish: 'cobalt' },
    frozen: { label: 'Frozen', finish: 'ice', icon: 'freeze' },
    closed: { label: 'Closed', finish: 'slate', icon: 'declined' },
  };

/** The details run across the ribbon, which fades to keep their contrast. */
const FADED_RIBBON_OPACITY = 0.12;

export const CARD_FRAME_STYLE = {
  width: '100%',
  maxWidth: 400,
  alignSelf: 'center',
  aspectRatio: CARD_ASPECT_RATIO,
  borderRadius: RADII.card,
} as const satisfies ViewStyle;

function FaceText({ style, ...textProps }: AppTextProps): ReactNode {
  // The face has a fixed size, and the card number must fit on one line.
  return (
    <AppText
      isTabular
      maxFontSizeMultiplier={1.1}
      {...textProps}
      style={[{ color: CARD_INK_COLOR }, style]}
    />
  );
}

function RevealedDetails({ details }: { details: CardDetails }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.details}>
      <View>
        <FaceText variant="caption">Card number</FaceText>
        <FaceText selectable variant="title" spokenText={spellDigits(details.number)}>
          {formatCardNumber(details.number)}
        </FaceText>
      </View>
      <View style={styles.detailRow}>
        <View>
          <FaceText variant="caption">Expires</FaceText>
          <FaceText selectable variant="heading">
            {formatExpiry(details)}
          </FaceText>
        </View>
        <View>
          <FaceText variant="caption">Security code</FaceText>
          <FaceText selectable variant="heading" spokenText={spellDigits(details.securityCode)}>
            {details.securityCode}
          </FaceText>
        </View>
      </View>
    </View>
  );
}

export function CardFace({ card, details }: { card: Card; details?: CardDetails }): ReactNode {
  const styles = useStyles();
  const { label, finish, icon } = APPEARANCES[card.status];
  const last4 = card.status === 'locked' ? undefined : card.last4;
  const cardName = last4 ? `Onefold card ending in ${spellDigits(last4)}` : 'Onefold card';
  return (
    <View
      accessible={!details}
      role={details ? 'group' : 'img'}
      aria-label={`${cardName}: ${label}`}
      style={styles.frame}
    >
      <CardArtwork finish={finish} ribbonOpacity={details ? FADED_RIBBON_OPACITY : 1} />
      <View style={styles.content}>
        <FaceText variant="title">Onefold</FaceText>
        {details ? (
          <RevealedDetails details={details} />
        ) : (
          <View style={styles.details}>
            {icon && (
              <View style={styles.badge}>
                <Icon name={icon} size={16} />
                <AppText variant="label" maxFontSizeMultiplier={1.5}>
                  {label}
                </AppText>
              </View>
            )}
            <FaceText variant="heading" style={styles.last4}>
              •••• {last4 ?? '••••'}
            </FaceText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { ...CARD_FRAME_STYLE, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'space-between', padding: SPACING.lg + SPACING.xs },
  details: { gap: SPACING.sm },
  detailRow: { flexDirection: 'row', gap: SPACING.xxl },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.card,
  },
  last4: { letterSpacing: 1.5 },
}));
