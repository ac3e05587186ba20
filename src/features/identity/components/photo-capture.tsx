import { CameraView, type CameraPictureOptions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { useAsyncTask } from '@/hooks/use-async-task';
import type { PhotoKind } from '@common/api/identity.api';

import { storePhoto, type Photo } from '../photo-storage';
import { useCameraAccess } from '../use-camera-access';
import { PhotoFrame } from './photo-frame';
import { StepLayout } from './step-layout';

const PICTURE_OPTIONS: CameraPictureOptions = { imageType: 'jpg', quality: 0.8 };
const SETTINGS_NAME =
  Platform.OS === 'web' ? 'your browser’s site settings' : 'your phone’s settings';

type PhotoCaptureProps = {
  step: PhotoKind;
  refusal?: string;
  onCapture(photo: Photo): void;
  onBack(): void;
};

export function PhotoCapture({ step, refusal, onCapture, onBack }: PhotoCaptureProps): ReactNode {
  const { access, requestAccess } = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const capture = useAsyncTask(async () => {
    const picture = await cameraRef.current?.takePictureAsync(PICTURE_OPTIONS);
    if (picture) onCapture(await storePhoto(picture.uri));
  });
  const errorMessage = capture.error ? 'We couldn’t take the photo. Try again.' : refusal;

  function restartCamera(): void {
    setIsReady(false);
    setHasMountError(false);
  }

  if (access === 'refused' || access === 'blocked') {
    return (
      <StepLayout step={step} onBack={onBack}>
        <EmptyState
          icon="camera"
          tone="pending"
          title="Camera access is off"
          message={`We need it only to photograph your ID and your face. You can turn it on in ${SETTINGS_NAME}.`}
          action={
            access === 'blocked'
              ? { label: 'Open settings', onPress: openSettings }
              : { label: 'Allow camera', onPress: requestAccess }
          }
        />
      </StepLayout>
    );
  }

  if (hasMountError) {
    return (
      <StepLayout step={step} onBack={onBack}>
        <EmptyState
          icon="error"
          tone="danger"
          title="The camera didn’t start"
          message="Close any other app that’s using it."
          action={{ label: 'Try again', onPress: restartCamera }}
        />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      step={step}
      onBack={onBack}
      footer={
        <Button
          label="Take photo"
          icon="camera"
          isDisabled={!isReady}
          isPending={capture.isPending}
          onPress={capture.submit}
        />
      }
    >
      {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
      <PhotoFrame guide={step}>
        {access === 'granted' && (
          <CameraView
            ref={cameraRef}
            facing={step === 'selfie' ? 'front' : 'back'}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </PhotoFrame>
    </StepLayout>
  );
}
