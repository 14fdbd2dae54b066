import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ScreenScrollView } from './ScreenScrollView';

const SIDEBAR_WIDTH_PT = 340;

/** The width of the enclosing pane or form sheet, with its gutters. */
export const PaneWidthContext = createContext<number | null>(null);

export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidthContext) ?? Math.min(width, sizes.contentMaxWidth);
}

interface Props {
  /** Scrolls independently of `children`, which keep their state when it becomes null. */
  sidebar: ReactNode;
  /** Has its own gutters, as on a phone. */
  children: ReactNode;
}

/** For a tablet: short lists beside the screen's main content. */
export function SplitView({ sidebar, children }: Props) {
  const mainWidth = usePaneWidth() - (sidebar ? SIDEBAR_WIDTH_PT - spacing.gutter : 0);
  return (
    <View style={styles.row}>
      {sidebar && (
        <View style={styles.sidebar}>
          <PaneWidthContext value={SIDEBAR_WIDTH_PT}>
            <ScreenScrollView>{sidebar}</ScreenScrollView>
          </PaneWidthContext>
        </View>
      )}
      <View style={styles.main}>
        <PaneWidthContext value={mainWidth}>{children}</PaneWidthContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  // The panes share the gutter between them.
  sidebar: { width: SIDEBAR_WIDTH_PT, marginRight: -spacing.gutter },
  main: { flex: 1 },
});
