// Something that is wrong, and what to do about it.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius } from '../theme/theme';
import { Icon } from './Icon';
import { RowContent } from './RowContent';

interface NoticeProps {
  children: string;
}

export function Notice({ children }: NoticeProps) {
  const { fill, ink } = useTheme().tones.warning;
  return (
    <View accessible style={[styles.notice, { backgroundColor: fill }]}>
      <RowContent
        detail={children}
        ink={ink}
        leading={<Icon name="warning" color={ink} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card },
});
