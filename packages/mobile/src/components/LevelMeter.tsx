// The path ahead, as five stripes in perspective. One more fills, from the far
// end, with each level nearer. Full, it is the app's mark.
import { ALERT_LEVELS, type AlertLevel } from '@forefeel/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BOX = { width: 114, height: 104 };
const STRIPES = [
  'M40 1h34q2.2 0 3 2l1.6 4.2q.9 2.8-2 2.8H37.4q-2.9 0-2-2.8L37 3q.8-2 3-2z',
  'M34.8 15h44.4q2.2 0 3 2l2.7 7.2q.9 2.8-2 2.8H31.1q-2.9 0-2-2.8l2.7-7.2q.8-2 3-2z',
  'M28.1 33h57.8q2.2 0 3 2l3.8 10.2q.9 2.8-2 2.8H23.3q-2.9 0-2-2.8L25.1 35q.8-2 3-2z',
  'M20 55h74q2.2 0 3 2l4.9 13.2q.9 2.8-2 2.8H14.1q-2.9 0-2-2.8L17 57q.8-2 3-2z',
  'M10.4 81h93.2q2.2 0 3 2l6 16.2q.9 2.8-2 2.8H3.4q-2.9 0-2-2.8l6-16.2q.8-2 3-2z',
];
const UNREACHED_OPACITY = 0.22;

export const METER_ASPECT = BOX.width / BOX.height;

interface LevelMeterProps {
  level: AlertLevel;
  color: string;
  height: number;
}

export const LevelMeter = memo(function LevelMeter({
  level,
  color,
  height,
}: LevelMeterProps) {
  const reached = ALERT_LEVELS.indexOf(level);
  return (
    <Svg
      width={height * METER_ASPECT}
      height={height}
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      style={styles.meter}
      aria-hidden
    >
      {STRIPES.map((stripe, index) => (
        <Path
          key={stripe}
          d={stripe}
          fill={color}
          fillOpacity={index < reached ? 1 : UNREACHED_OPACITY}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  meter: { flexShrink: 0 },
});
