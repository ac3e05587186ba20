import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AddressText } from '@/components/address-text';
import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { PALETTES, RADII, SPACING } from '@/constants/theme';

type AddressCardProps = { address: string; requiredConfirmations: number };

const QR_CODE_SIZE = 145;

// Many scanners read only dark modules on a light background.
const QR_CODE_PALETTE = PALETTES.light;

/** The code holds the bare address: a scanner that ignores EIP-681's function would pay the token's contract. */
export function AddressCard({ address, requiredConfirmations }: AddressCardProps): ReactNode {
  return (
    <Card variant="list">
      <View style={styles.address}>
        <View accessible role="img" aria-label="QR code of your address" style={styles.qrCode}>
          <QRCode
            value={address}
            size={QR_CODE_SIZE}
            color={QR_CODE_PALETTE.ink}
            backgroundColor={QR_CODE_PALETTE.card}
          />
        </View>
        <AppText variant="label" tone="quiet">
          Your address
        </AppText>
        <AddressText address={address} align="center" style={styles.addressText} />
      </View>
      <Divider />
      <DetailRow label="Confirmations needed" value={String(requiredConfirmations)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  qrCode: {
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: QR_CODE_PALETTE.card,
  },
  // Breaks the address into two lines of about the same length.
  addressText: { maxWidth: 232 },
});
