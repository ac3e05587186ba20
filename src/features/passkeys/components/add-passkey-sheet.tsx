import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/request-errors';
import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { ConfirmBar } from '@/components/confirm-bar';
import { ErrorNotice, Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { passkeyLabelSchema } from '@common/api/passkeys.api';

import { useAddPasskey } from '../use-add-passkey';

const formSchema = z.object({ label: passkeyLabelSchema });

type AddPasskeySheetProps = { isOpen: boolean; onClose(): void };

/** It stays mounted while closed, which keeps the typed name and a passkey that awaits approval. */
export function AddPasskeySheet({ isOpen, onClose }: AddPasskeySheetProps): ReactNode {
  const flow = useAddPasskey();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { label: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'label' });

  const addPasskey = form.handleSubmit(async ({ label }) => {
    if (!(await flow.submit(label))) return;
    form.reset();
    onClose();
  });

  if (!isOpen) return null;
  return (
    <BottomSheet
      title="Add a passkey"
      isLocked={flow.isPending}
      onClose={onClose}
      footer={
        <>
          <CreationErrorNotice error={flow.creationError} />
          <ConfirmBar
            label={flow.isAwaitingApproval ? 'Approve new passkey' : 'Create passkey'}
            icon="passkey"
            isPending={flow.isPending}
            error={flow.approvalError}
            onPress={addPasskey}
          />
        </>
      }
    >
      {flow.isAwaitingApproval ? (
        <Notice
          title="One step left"
          message="Your new passkey won’t work until you approve it with one you already have."
          action={
            flow.isPending ? undefined : { label: 'Start over', onPress: flow.discardCredential }
          }
        />
      ) : (
        <AppText tone="quiet">
          Save it to another device, password manager or security key. Then approve it with a
          passkey you already have.
        </AppText>
      )}
      <TextField
        label="Passkey name"
        hint="For example, Work phone."
        enterKeyHint="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </BottomSheet>
  );
}

/** An authenticator that already holds one of the account's passkeys fails like a cancelled prompt. */
function CreationErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!hasErrorCode(error, 'passkey_required')) return <ErrorNotice error={error} />;
  return (
    <Notice
      kind="error"
      title="Passkey required"
      message="No passkey was created. Try again, and save it somewhere that doesn’t hold one of yours yet."
    />
  );
}
