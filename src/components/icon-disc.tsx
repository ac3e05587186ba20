import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

type IconDiscProps = ({ name: IconName } | { letter: string }) & { tone?: Tone; size?: number };

export function IconDisc({ tone = 'accent', size = 40, ...content }: IconDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {'name' in content ? (
        <Icon name={content.name} tone={tone} size={Math.round(size * 0.53)} />
      ) : (
        <AppText
          variant="heading"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {content.letter}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
}));
