// An icon on a tinted disc.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes } from '../theme/theme';
import { Icon, type IconName } from './Icon';

const ICON_SHARE = 0.56;

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: 'tinted' | 'primary';
}

export function IconBadge({
  name,
  size = sizes.target,
  tone = 'tinted',
}: IconBadgeProps) {
  const { fill, ink } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={name} color={ink} size={size * ICON_SHARE} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
