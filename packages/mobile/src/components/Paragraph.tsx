// Body text between a screen's cards, in line with its title.
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/theme';
import { AppText } from './AppText';

interface ParagraphProps {
  children: string;
}

export function Paragraph({ children }: ParagraphProps) {
  return <AppText style={styles.paragraph}>{children}</AppText>;
}

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: spacing.xs },
});
