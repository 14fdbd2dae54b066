import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

interface Props {
  children: ReactNode;
}

/** Draws each `Sheet` above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: Props) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        {/* React Native drops `aria-modal` on a View, and Android has no equivalent of it. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={sheetCount > 0}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
