import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { PasskeyItem } from '@common/api/passkeys.api';

import { describePasskey, isLastPasskey } from '../describe-passkeys';
import { RemovePasskeyDialog } from './remove-passkey-dialog';

type PasskeyRowProps = { passkey: PasskeyItem; passkeys: PasskeyItem[] };

function PasskeyIcon({ passkey }: { passkey: PasskeyItem }): ReactNode {
  if (passkey.status !== 'active') return <IconDisc name="clock" tone="pending" />;
  return passkey.external ? (
    <IconDisc name="warning" tone="pending" />
  ) : (
    <IconDisc name="passkey" />
  );
}

export function PasskeyRow({ passkey, passkeys }: PasskeyRowProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  function startRemoval(): void {
    if (isLastPasskey(passkey, passkeys))
      showToast('You can’t remove your last passkey. Add another first.');
    else setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        title={passkey.label}
        subtitle={describePasskey(passkey, dateFormatter)}
        leading={<PasskeyIcon passkey={passkey} />}
        trailing={
          passkey.status === 'active' && (
            <View style={styles.removeButton}>
              <IconButton
                icon="delete"
                label={`Remove ${passkey.label}`}
                tone="quiet"
                size={22}
                onPress={startRemoval}
              />
            </View>
          )
        }
      />
      {isConfirming && (
        <RemovePasskeyDialog
          passkey={passkey}
          passkeys={passkeys}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of other rows.
  removeButton: { marginRight: -SPACING.md },
});
