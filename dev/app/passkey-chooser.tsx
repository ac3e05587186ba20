import type { ReactNode } from 'react';
import { ActionSheetIOS, Platform, View } from 'react-native';
import { create } from 'zustand';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import type { IconName } from '@/constants/icons';
import type { PasskeyAuthenticator } from '@common/passkey-authenticator';

export type PasskeyChoice = {
  title: string;
  subtitle: string;
  icon: IconName;
  authenticator: PasskeyAuthenticator;
};

/** An index past the last choice cancels. */
type Prompt = { choices: PasskeyChoice[]; selectIndex(index: number): void };

const TITLE = 'Choose a passkey';

const usePromptStore = create<{ prompt?: Prompt }>(() => ({}));

/** Rejects if the user cancels, as a platform's prompt does. */
export async function choosePasskey(choices: PasskeyChoice[]): Promise<PasskeyChoice> {
  const index = await new Promise<number>((selectIndex) => {
    // iOS cannot present a second modal beside an open sheet, but it can present an action sheet.
    if (Platform.OS === 'ios') {
      const options = [...choices.map(({ title }) => title), 'Cancel'];
      ActionSheetIOS.showActionSheetWithOptions(
        { title: TITLE, options, cancelButtonIndex: choices.length },
        selectIndex,
      );
    } else {
      usePromptStore.setState({ prompt: { choices, selectIndex } });
    }
  });
  usePromptStore.setState({ prompt: undefined });
  const choice = choices[index];
  if (!choice) throw new Error('The user cancelled the passkey chooser');
  return choice;
}

export function PasskeyChooser(): ReactNode {
  const { prompt } = usePromptStore();
  if (!prompt) return null;
  const { choices, selectIndex } = prompt;
  const cancelPrompt = (): void => selectIndex(choices.length);
  return (
    <BottomSheet
      title={TITLE}
      onClose={cancelPrompt}
      footer={<Button label="Cancel" variant="secondary" onPress={cancelPrompt} />}
    >
      <View>
        {choices.map(({ title, subtitle, icon }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconDisc name={icon} />}
            hasChevron
            onPress={() => selectIndex(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
