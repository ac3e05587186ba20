import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';

import { useAuthentication } from '../use-authentication';

const MARK_IMAGE = require('../../../../assets/mark.png');

const BENEFITS = [
  { icon: 'markets', tone: 'accent', title: 'Trade', subtitle: 'Crypto, stocks and gold' },
  { icon: 'card', tone: 'violet', title: 'Spend', subtitle: 'A card that earns cashback' },
  { icon: 'savings', tone: 'gain', title: 'Save', subtitle: 'Daily interest, no lock-up' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { startCeremony, pendingCeremony, error } = useAuthentication();
  const isPending = pendingCeremony !== undefined;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label="Create account"
            isDisabled={isPending}
            isPending={pendingCeremony === 'createAccount'}
            onPress={() => startCeremony('createAccount')}
          />
          <Button
            label="Sign in"
            icon="passkey"
            variant="secondary"
            isDisabled={isPending}
            isPending={pendingCeremony === 'signIn'}
            onPress={() => startCeremony('signIn')}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Image source={MARK_IMAGE} aria-hidden resizeMode="contain" style={styles.mark} />
        <AppText role="heading" variant="display">
          Onefold
        </AppText>
        <AppText tone="quiet" align="center" style={styles.tagline}>
          One balance for all your money, held by you and secured by your passkey.
        </AppText>
      </View>
      <Card variant="list">
        {BENEFITS.map(({ icon, tone, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconDisc name={icon} tone={tone} />}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { flexGrow: 1, width: 180, height: 80, maxHeight: 180 },
  tagline: { maxWidth: 300, marginVertical: SPACING.sm },
});
