import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

/** A card is an object, so it looks the same in both themes. Each pair is a gradient. */
const FINISHES = {
  cobalt: {
    ground: ['#0B2A6B', '#1559C9'],
    stem: ['#0C3C9C', '#5B97FF'],
    flap: ['#E4EEFF', '#8DB6FF'],
  },
  ice: {
    ground: ['#1F4560', '#3F7090'],
    stem: ['#3D6E8E', '#A5D2E8'],
    flap: ['#FFFFFF', '#C4E4F4'],
  },
  slate: {
    ground: ['#222D44', '#43516E'],
    stem: ['#2E3A54', '#6E7E9F'],
    flap: ['#B9C4DA', '#8492AF'],
  },
} as const;

export type CardFinish = keyof typeof FINISHES;

export const CARD_INK_COLOR = '#FFFFFF';

// The proportions of an ISO/IEC 7810 ID-1 card.
const WIDTH = 856;
const HEIGHT = 540;
export const CARD_ASPECT_RATIO = WIDTH / HEIGHT;

/** Onefold's folded ribbon, running off the bottom edge. It fills its parent. */
export function CardArtwork({
  finish,
  ribbonOpacity,
}: {
  finish: CardFinish;
  ribbonOpacity: number;
}): ReactNode {
  const id = useId();
  const getPaint = (part: string): string => `url(#${id}${part})`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          {Object.entries(FINISHES[finish]).map(([part, [startColor, endColor]]) => (
            <LinearGradient key={part} id={id + part} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          ))}
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={getPaint('ground')} />
        <G opacity={ribbonOpacity} strokeWidth={28} strokeLinejoin="round">
          <Path d="M630 88 780 150V600H630Z" fill={getPaint('stem')} stroke={getPaint('stem')} />
          <Path
            d="M630 88 780 150 554 376 448 270Z"
            fill={getPaint('flap')}
            stroke={getPaint('flap')}
          />
        </G>
      </Svg>
    </View>
  );
}
