import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './button';

const MIN_BUTTON_WIDTH = 136;

/** Buttons of equal width, side by side. With large text they stack. */
export function ButtonRow({ buttons }: { buttons: Omit<ButtonProps, 'style'>[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={buttonStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
