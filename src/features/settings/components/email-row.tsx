import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { BottomSheet } from '@/components/bottom-sheet';
import { ConfirmBar } from '@/components/confirm-bar';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { TextField } from '@/components/text-field';
import { showToast } from '@/components/toast';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import { emailSchema } from '@common/api/accounts.api';

const formSchema = z.object({
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

/** The row owns the form, so closing the sheet keeps what was typed. */
export function EmailRow({ email }: { email: string | null }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const flow = useConfirmFlow('PATCH /me');
  const form = useForm({ resolver: zodResolver(formSchema), values: { email: email ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  function closeSheet(): void {
    setIsEditing(false);
    flow.clearError();
  }

  const saveEmail = form.handleSubmit(async (body) => {
    if (!(await flow.submit({ body }))) return;
    closeSheet();
    showToast(body.email === null ? 'Email removed' : 'Email saved');
  });

  return (
    <>
      <ListRow
        title="Email"
        subtitle={email ?? 'Optional'}
        leading={<IconDisc name="email" />}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          title="Email"
          isLocked={flow.isPending}
          onClose={closeSheet}
          footer={
            <ConfirmBar
              label="Save"
              isPending={flow.isPending}
              error={flow.error}
              onPress={saveEmail}
            />
          }
        >
          <TextField
            label="Email address"
            hint="It’s never used to sign in. Leave it empty to have none on file."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => saveEmail()}
          />
        </BottomSheet>
      )}
    </>
  );
}
