// The picture of a switch; the row or pill around it is the control. The
// system's own is too faint when off, so this one has an outline and a tick.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes } from '../theme/theme';
import { Icon } from './Icon';

interface ToggleProps {
  on: boolean;
}

export function Toggle({ on }: ToggleProps) {
  const { accent, card, mutedText } = useTheme().colors;
  return on ? (
    <View
      style={[styles.track, { backgroundColor: accent, borderColor: accent }]}
    >
      <View style={[styles.knobOn, { backgroundColor: card }]}>
        <Icon name="check" color={accent} size={18} />
      </View>
    </View>
  ) : (
    <View style={[styles.track, { borderColor: mutedText }]}>
      <View style={[styles.knobOff, { backgroundColor: mutedText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 54,
    height: 32,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: sizes.outline,
  },
  knobOn: {
    alignSelf: 'flex-end',
    margin: 2,
    padding: 3,
    borderRadius: radius.round,
  },
  knobOff: { width: 18, height: 18, margin: 5, borderRadius: radius.round },
});
