// A parking sensor's fan: one more arc thickens, from the outside in, with each
// level nearer.
import {
  ALERT_LEVELS,
  SOUNDING_LEVELS,
  type AlertLevel,
} from '@forefeel/shared';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const BOX = { width: 120, height: 100 };
const USER = { x: 60, y: 93 };
const OUTER_RADIUS = 87;
const ARC_SPACING = 16.5;
const HALF_ANGLE_RAD = 0.67;

export const METER_ASPECT = BOX.width / BOX.height;

const ARCS = SOUNDING_LEVELS.map((_, index) => {
  const r = OUTER_RADIUS - index * ARC_SPACING;
  const halfWidth = r * Math.sin(HALF_ANGLE_RAD);
  const y = USER.y - r * Math.cos(HALF_ANGLE_RAD);
  return `M${USER.x - halfWidth} ${y}A${r} ${r} 0 0 1 ${USER.x + halfWidth} ${y}`;
});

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
      {ARCS.map((arc, index) => (
        <Path
          key={arc}
          d={arc}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeWidth={index < reached ? 10.5 : 2.5}
          strokeOpacity={index < reached ? 1 : 0.6}
        />
      ))}
      <Circle cx={USER.x} cy={USER.y} r={6.5} fill={color} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  meter: { flexShrink: 0 },
});
