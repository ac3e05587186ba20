import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { MARKER_SIZE, type FlowDirection } from './markers';

type FlowMarkerProps = { direction: FlowDirection; style?: StyleProp<ViewStyle> };

/** A disc with a plus or minus sign, drawn as bars because a glyph this small is not legible. */
export function FlowMarker({ direction, style }: FlowMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`marker-${direction}`} style={[styles.disc, styles[direction], style]}>
      <View style={styles.bar} />
      {direction === 'in' && <View style={[styles.bar, styles.verticalBar]} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.canvas,
    borderRadius: RADII.pill,
  },
  in: { backgroundColor: palette.gain },
  out: { backgroundColor: palette.outflow },
  bar: { position: 'absolute', width: 6, height: 2, backgroundColor: palette.canvas },
  verticalBar: { width: 2, height: 6 },
}));
