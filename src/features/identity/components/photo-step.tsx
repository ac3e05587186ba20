import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import type { PhotoKind } from '@common/api/identity.api';

import type { Photo } from '../photo-storage';
import type { PhotoField } from '../use-verification-draft';
import { PhotoCapture } from './photo-capture';
import { PhotoFrame } from './photo-frame';
import { StepLayout } from './step-layout';

const PHOTO_LABELS = { documentPhoto: 'Photo of your ID', selfie: 'Photo of your face' };

type PhotoStepProps = PhotoField & {
  step: PhotoKind;
  /** Shown once there is a photo. */
  nextButton: ReactNode;
  isLocked?: boolean;
  onChange(photo: Photo | undefined): void;
  onBack(): void;
};

export function PhotoStep({
  step,
  photo,
  refusal,
  nextButton,
  isLocked,
  onChange,
  onBack,
}: PhotoStepProps): ReactNode {
  if (!photo)
    return <PhotoCapture step={step} refusal={refusal} onCapture={onChange} onBack={onBack} />;
  return (
    <StepLayout
      step={step}
      onBack={onBack}
      footer={
        <>
          {nextButton}
          <Button
            label="Retake"
            icon="camera"
            variant="secondary"
            isDisabled={isLocked}
            onPress={() => onChange(undefined)}
          />
        </>
      }
    >
      <PhotoFrame>
        <Image
          accessible
          source={{ uri: photo.uri }}
          aria-label={PHOTO_LABELS[step]}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <AppText variant="caption" tone="quiet" align="center">
        We store your photos encrypted, and delete them from this device once they’re sent.
      </AppText>
    </StepLayout>
  );
}
