import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decorative: the control around it carries the label. It keeps its size while the font loads. */
export function Icon({ name, size = 22, tone = 'ink' }: IconProps): ReactNode {
  const tintColor = usePalette()[tone];
  const [ios, material] = ICONS[name];
  // Android draws the symbol as text, which the system's text size would scale out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={tintColor}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
