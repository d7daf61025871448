import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const DialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws the dialogs of one native screen above it, and hides the screen from screen readers.
 * Each screen needs its own host, because an iOS modal covers the views of the root.
 */
export function OverlayHost({children}: {children: ReactNode}) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={dialogCount > 0}
          importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

export function useDialogRegistration(): void {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount?.(count => count + 1);
    return () => setDialogCount?.(count => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({content: {flex: 1}});
