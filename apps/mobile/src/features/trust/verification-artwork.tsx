import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';

/** A portrait with the verified tick. */
export function VerificationArtwork(): ReactElement {
  const colors = useColors();
  return (
    <Column aria-hidden align="center" justify="center" style={{ flexGrow: 1 }}>
      <Svg width={180} height={180} viewBox="0 0 100 100">
        <Path
          d="M28 4h44q14 0 14 14v58q0 14-14 14H28q-14 0-14-14V18Q14 4 28 4z"
          fill={colors.primaryContainer}
        />
        <Circle cx={50} cy={38} r={14} fill={colors.primary} />
        <Path d="M26 90v-8a24 24 0 0 1 48 0v8z" fill={colors.primary} />
        <Circle
          cx={81}
          cy={82}
          r={16}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={3}
        />
        <Path
          d="M74 82l5 5l9-10"
          fill="none"
          stroke={colors.background}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Column>
  );
}
