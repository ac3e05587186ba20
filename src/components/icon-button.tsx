import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, type Tone } from '@/constants/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 24,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
