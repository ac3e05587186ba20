import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { STEPS, type Step } from '../verification-steps';
import { VerifyHeader } from './verify-header';

const STEP_TEXTS: Record<Step, { title: string; instruction: string }> = {
  details: {
    title: 'About you',
    instruction: 'Unlock your card and stock trading in a few minutes. Have a photo ID ready.',
  },
  documentPhoto: {
    title: 'Your photo ID',
    instruction: 'Show all four corners of your passport, ID card or driving licence.',
  },
  selfie: {
    title: 'Your selfie',
    instruction: 'We compare it with your ID. Face the light, with no hat or sunglasses.',
  },
};

type StepLayoutProps = {
  step: Step;
  /** Opens the previous step. Without it, going back leaves the screen. */
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
};

function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function StepLayout({ step, onBack, footer, children }: StepLayoutProps): ReactNode {
  const { title, instruction } = STEP_TEXTS[step];
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = `Step ${stepNumber} of ${STEPS.length}`;
  useAnnouncement(`${progressLabel}: ${title}`);
  useAndroidBack(onBack);
  return (
    <Screen header={<VerifyHeader canPostpone onBack={onBack} />} footer={footer}>
      <View style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar label={progressLabel} progress={stepNumber / STEPS.length} />
        </View>
        <AppText aria-hidden variant="label" tone="quiet" isTabular>
          {progressLabel}
        </AppText>
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="display">
          {title}
        </AppText>
        <AppText tone="quiet">{instruction}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressBar: { flex: 1 },
  introduction: { gap: SPACING.xs, marginVertical: SPACING.xs },
});
