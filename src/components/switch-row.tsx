import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

/**
 * The whole row is the switch. Unlike a native `Switch`, it moves only when `value` changes, so it
 * never shows a state that the server or a passkey prompt has yet to confirm.
 */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={[styles.thumb, value && styles.checkedThumb]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
  checkedTrack: { borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.quiet },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: palette.onAccent },
}));
