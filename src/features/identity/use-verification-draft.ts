import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type Control, type UseFormSetFocus } from 'react-hook-form';

import { buildQueryOptions } from '@/hooks/use-api-query';
import { useAsyncTask, type AsyncTask } from '@/hooks/use-async-task';
import { useTimeZone } from '@/hooks/use-date-formatter';
import { useAppParts } from '@/state/app-parts';
import { requestRefresh } from '@/state/live-updates';
import { queryClient } from '@/state/query-client';
import { getServerTime } from '@/state/server-time';
import {
  createPersonalDetailsSchema,
  type PersonalDetails,
  type PhotoKind,
  type Verification,
} from '@common/api/identity.api';
import { getLocalDate } from '@common/local-date';

import { formatBirthDate } from './format-birth-date';
import { deletePhotos, type Photo } from './photo-storage';
import { findFieldRefusal, type Step } from './verification-steps';

/** `refusal` is why the server did not accept the previous photo. */
export type PhotoField = { photo?: Photo; refusal?: string };

type VerificationDraft = {
  step: Step;
  setStep(step: Step): void;
  control: Control<PersonalDetails>;
  setFocus: UseFormSetFocus<PersonalDetails>;
  /** Opens the next step if the details are valid. */
  confirmDetails(): void;
  photoFields: Record<PhotoKind, PhotoField>;
  setPhotoField(kind: PhotoKind, field: PhotoField): void;
  isDirty: boolean;
  upload: AsyncTask<void, void>;
};

function getInitialDetails({ latestCase }: Verification): PersonalDetails {
  if (!latestCase) return { fullName: '', birthDate: '', country: '' };
  return { ...latestCase.details, birthDate: formatBirthDate(latestCase.details.birthDate) };
}

/** Holds the input of all three steps. The photos are deleted when the caller unmounts. */
export function useVerificationDraft(verification: Verification): VerificationDraft {
  const { sendRequest } = useAppParts().backend;
  const today = getLocalDate(getServerTime(), useTimeZone());
  const form = useForm({
    resolver: zodResolver(createPersonalDetailsSchema(today, verification.servedCountries)),
    defaultValues: getInitialDetails(verification),
  });
  const { isDirty } = useFormState({ control: form.control });
  const [step, setStep] = useState<Step>('details');
  const [photoFields, setPhotoFields] = useState<Record<PhotoKind, PhotoField>>({
    documentPhoto: {},
    selfie: {},
  });
  const documentPhoto = photoFields.documentPhoto.photo?.file;
  const selfie = photoFields.selfie.photo?.file;

  useEffect(() => deletePhotos, []);

  function setPhotoField(kind: PhotoKind, field: PhotoField): void {
    setPhotoFields((fields) => ({ ...fields, [kind]: field }));
  }

  function showFieldRefusal(error: unknown): void {
    const refusal = findFieldRefusal(error);
    if (!refusal) throw error;
    if (refusal.step === 'details') form.setError(refusal.field, { message: refusal.message });
    else setPhotoField(refusal.step, { refusal: refusal.message });
    setStep(refusal.step);
  }

  async function submitCase(): Promise<void> {
    if (!documentPhoto || !selfie) throw new Error('documentPhoto and selfie are required');
    const latestCase = await sendRequest('POST /kyc', {
      body: { ...form.getValues(), documentPhoto, selfie },
    });
    // The new case replaces the form with the status screen.
    const { queryKey } = buildQueryOptions(sendRequest, 'GET /kyc', {});
    queryClient.setQueryData<Verification>(queryKey, { ...verification, latestCase });
    requestRefresh();
  }

  return {
    step,
    setStep,
    control: form.control,
    setFocus: form.setFocus,
    confirmDetails: form.handleSubmit(() => setStep('documentPhoto')),
    photoFields,
    setPhotoField,
    isDirty: isDirty || Boolean(documentPhoto ?? selfie),
    upload: useAsyncTask(() => submitCase().catch(showFieldRefusal)),
  };
}
