import type { ReactNode } from 'react';
import { Controller, useController, type Control, type UseFormSetFocus } from 'react-hook-form';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { DropdownField } from '@/components/dropdown-field';
import { TextField } from '@/components/text-field';
import type { PersonalDetails } from '@common/api/identity.api';
import { listCountries } from '@common/countries';

import { StepLayout } from './step-layout';

type DetailsStepProps = {
  control: Control<PersonalDetails>;
  setFocus: UseFormSetFocus<PersonalDetails>;
  onContinue(): void;
};

export function DetailsStep({ control, setFocus, onContinue }: DetailsStepProps): ReactNode {
  const country = useController({ control, name: 'country' });
  return (
    <StepLayout step="details" footer={<Button label="Continue" onPress={onContinue} />}>
      <Controller
        control={control}
        name="fullName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Full name"
            hint="As it appears on your ID, in any alphabet."
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('birthDate')}
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Date of birth"
            hint="For example, 14 March 1990."
            autoComplete={Platform.select({ native: 'birthdate-full' })}
            autoCorrect={false}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <DropdownField
        label="Country"
        placeholder="Choose where you live"
        isSearchable
        options={listCountries().map(({ code, name }) => ({ value: code, label: name }))}
        value={country.field.value}
        error={country.fieldState.error?.message}
        onChange={country.field.onChange}
      />
    </StepLayout>
  );
}
