import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ConfirmBar } from '@/components/confirm-bar';
import { LeaveGuard } from '@/components/leave-guard';
import type { Verification } from '@common/api/identity.api';

import { useVerificationDraft } from '../use-verification-draft';
import { DetailsStep } from './details-step';
import { PhotoStep } from './photo-step';

export function VerificationForm({ verification }: { verification: Verification }): ReactNode {
  const draft = useVerificationDraft(verification);
  const { step, setStep, photoFields, setPhotoField, upload } = draft;
  return (
    <>
      {step === 'details' && (
        <DetailsStep
          control={draft.control}
          setFocus={draft.setFocus}
          onContinue={draft.confirmDetails}
        />
      )}
      {step === 'documentPhoto' && (
        <PhotoStep
          step={step}
          {...photoFields[step]}
          onChange={(photo) => setPhotoField(step, { photo })}
          onBack={() => setStep('details')}
          nextButton={<Button label="Continue" onPress={() => setStep('selfie')} />}
        />
      )}
      {step === 'selfie' && (
        <PhotoStep
          step={step}
          {...photoFields[step]}
          isLocked={upload.isPending}
          onChange={(photo) => setPhotoField(step, { photo })}
          onBack={() => !upload.isPending && setStep('documentPhoto')}
          nextButton={
            <ConfirmBar
              label="Submit"
              isPending={upload.isPending}
              error={upload.error}
              onPress={upload.submit}
            />
          }
        />
      )}
      <LeaveGuard
        isActive={draft.isDirty}
        title="Verify later?"
        message="What you’ve entered won’t be saved. You can start again from Card or Settings."
      />
    </>
  );
}
