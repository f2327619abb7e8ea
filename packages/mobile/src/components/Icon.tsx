// The app's line icons, on a grid of 24. They never speak: a label does.
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sizes } from '../theme/theme';

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const PATHS = {
  walking: `${circle(13.4, 3.8, 1.1)}M12.4 8.2l-1.3 6 3.5 3 .9 4.6M10.2 17.6l-2.9 4.2M12.4 8.2l-4.2 2-1 3.3M12.4 8.2l2.3 3.4 3.3 1.1`,
  describe: `M2 12c2.3-4.6 5.7-7 10-7s7.7 2.4 10 7c-2.3 4.6-5.7 7-10 7s-7.7-2.4-10-7z${circle(12, 12, 3)}`,
  readText:
    'M3 7.5V6a3 3 0 0 1 3-3h1.5M16.5 3H18a3 3 0 0 1 3 3v1.5M21 16.5V18a3 3 0 0 1-3 3h-1.5M7.5 21H6a3 3 0 0 1-3-3v-1.5M8 8.5h8M8 12h8M8 15.5h4.5',
  settings: `M3.5 7h8.7M17.8 7h2.7M3.5 17h2.7M11.8 17h8.7${circle(15, 7, 2.8)}${circle(9, 17, 2.8)}`,
  repeat: 'M4.3 14a8 8 0 1 0 1.5-7L3.5 9.5M3.5 4.5v5h5',
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  more: 'M5 9l7 7 7-7',
  less: 'M5 15l7-7 7 7',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  play: 'M8 5l11 7-11 7z',
  pause: 'M8.5 5v14M15.5 5v14',
  stop: 'M6.5 6.5h11v11h-11z',
  warning: 'M12 3.5L2.5 20h19zM12 10v4M12 17v.1',
  lock: 'M7 10.5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM8 10.5v-3a4 4 0 0 1 8 0v3',
  camera: `M5 7h2.5L9 4.5h6L16.5 7H19a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2z${circle(12, 13, 3.2)}`,
  sound:
    'M3.5 9.5H7L12 5v14l-5-4.5H3.5zM15.5 9a4.2 4.2 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12',
  left: 'M20 12H4M10 6l-6 6 6 6',
  centre: 'M12 20V4M6 10l6-6 6 6',
  right: 'M4 12h16M14 6l6 6-6 6',
};

export type IconName = keyof typeof PATHS;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = sizes.icon }: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
      aria-hidden
    >
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
