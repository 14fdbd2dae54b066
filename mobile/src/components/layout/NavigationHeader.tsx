import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { GlobalNavigationButtons } from '../box/GlobalNavigationButtons';
import { BackButton } from './StackHeader';

/** The navigation buttons of a screen that opens with a `HeroHeading`. */
export function NavigationHeader() {
  const canGoBack = useNavigationState((state) => state.index > 0);
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{canGoBack && <BackButton />}</View>
      <GlobalNavigationButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  leading: { flex: 1 },
});
