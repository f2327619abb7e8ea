// A walker with a cane, the phone at the lower chest, and its beam on shelves.
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

export function HoldingPicture() {
  const { colors, tones } = useTheme();
  return (
    <Svg width="100%" height={190} viewBox="0 0 340 190" aria-hidden>
      <Path d="M98 74L282 72V132z" fill={tones.tinted.fill} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M20 172h300" stroke={colors.hairline} strokeWidth={3} />
        <Path
          d="M146 77q0 5-1.5 9M182 77q0 10-3 20M218 77q0 16-4.5 31M254 77q0 22-6 42"
          stroke={colors.accent}
          strokeWidth={5}
        />
        <Path
          d="M282 168V66h30v102M282 100h30M282 134h30"
          stroke={colors.mutedText}
          strokeWidth={6}
        />
        <Path d="M66 106l84 63" stroke={colors.mutedText} strokeWidth={3} />
        <Path
          d="M56 52l-2 56 16 28 6 31M54 108l-6 30-16 29M57 56l12 30 20-8"
          stroke={colors.text}
          strokeWidth={10}
        />
        <Path d="M56 60l-14 26 24 20" stroke={colors.text} strokeWidth={8} />
        <Path d="M98 63l-3 22" stroke={colors.accent} strokeWidth={8} />
      </G>
      <Circle cx={58} cy={30} r={12} fill={colors.text} />
    </Svg>
  );
}
