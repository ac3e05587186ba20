import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, RADII } from '@/constants/theme';
import type { PhotoKind } from '@common/api/identity.api';

/** `guide` outlines where the document or the face belongs. */
type PhotoFrameProps = { guide?: PhotoKind; children?: ReactNode };

export function PhotoFrame({ guide, children }: PhotoFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      {children}
      {guide && <View style={[styles.guide, styles[guide]]} />}
    </View>
  );
}

// A viewfinder is dark in both themes.
const { card, ink } = PALETTES.dark;

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 200,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: card,
  },
  guide: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: ink,
    boxShadow: `0 0 0 400px ${PALETTES.light.scrim}`,
  },
  documentPhoto: { width: '86%', aspectRatio: 1.5, borderRadius: RADII.control },
  selfie: { height: '76%', aspectRatio: 0.76, borderRadius: '50%' },
});
