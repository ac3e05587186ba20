import { useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Platform, type TextInput } from 'react-native';

import { Button } from '@/components/button';
import { DropdownField } from '@/components/dropdown-field';
import { TextField } from '@/components/text-field';
import type { PersonalDetails } from '@common/api/identity.api';
import { listCountries } from '@common/countries';

import { StepLayout } from './step-layout';

type DetailsStepProps = { control: Control<PersonalDetails>; onContinue(): void };

export function DetailsStep({ control, onContinue }: DetailsStepProps): ReactNode {
  const fullName = useController({ control, name: 'fullName' });
  const birthDate = useController({ control, name: 'birthDate' });
  const country = useController({ control, name: 'country' });
  const birthDateRef = useRef<TextInput>(null);
  return (
    <StepLayout step="details" footer={<Button label="Continue" onPress={onContinue} />}>
      <TextField
        label="Full name"
        hint="As it appears on your ID, in any alphabet."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={fullName.field.value}
        error={fullName.fieldState.error?.message}
        onChangeText={fullName.field.onChange}
        onSubmitEditing={() => birthDateRef.current?.focus()}
      />
      <TextField
        ref={birthDateRef}
        label="Date of birth"
        hint="For example, 14 March 1990."
        autoComplete={Platform.select({ native: 'birthdate-full' })}
        autoCorrect={false}
        enterKeyHint="done"
        value={birthDate.field.value}
        error={birthDate.fieldState.error?.message}
        onChangeText={birthDate.field.onChange}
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
