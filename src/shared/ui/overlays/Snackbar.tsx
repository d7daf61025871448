import {createContext, useCallback, useContext, useState, type ReactNode} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../config';
import {createId} from '../../lib';
import {Icon} from '../icon/Icon';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

type SnackbarMessage = {text: string; isError?: boolean; action?: {label: string; onPress(): void}};
type VisibleMessage = SnackbarMessage & {id: string; onDismiss(): void};

const ShowMessageContext = createContext<(message: SnackbarMessage) => void>(() => {});
const VisibleMessageContext = createContext<VisibleMessage | null>(null);

export function SnackbarProvider({children}: {children: ReactNode}) {
  const [visibleMessage, setVisibleMessage] = useState<VisibleMessage | null>(null);
  const showMessage = useCallback((message: SnackbarMessage) => {
    AccessibilityInfo.announceForAccessibility(message.text);
    setVisibleMessage({...message, id: createId(), onDismiss: () => setVisibleMessage(null)});
  }, []);

  /** A confirmation covers content, so the next touch dismisses it. The touch is never captured. */
  function dismissConfirmation(): false {
    setVisibleMessage(message => (message?.isError || message?.action ? message : null));
    return false;
  }

  return (
    <ShowMessageContext value={showMessage}>
      <VisibleMessageContext value={visibleMessage}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponderCapture={dismissConfirmation}>
          {children}
        </View>
      </VisibleMessageContext>
    </ShowMessageContext>
  );
}

/** Returns a function that shows and announces a short message. */
export function useSnackbar() {
  return useContext(ShowMessageContext);
}

/** Draws the message below the header, where neither the keyboard nor a main button is. */
export function SnackbarOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useContext(VisibleMessageContext);
  if (!message) {
    return null;
  }
  const {id, text, isError, action, onDismiss} = message;

  return (
    <View
      style={[styles.outlet, {top: insets.top + sizes.header}, !action && styles.nonInteractive]}>
      <Snackbar
        key={id}
        visible
        elevation={0}
        duration={isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.surface}>
        <View style={styles.content}>
          <Icon name={isError ? 'warning-box' : 'check'} color="background" />
          <Text variant="label" color="background" style={styles.text}>
            {text}
          </Text>
          {action && (
            <Pressable
              role="button"
              hitSlop={spacing.lg}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}>
              <Text variant="rowTitle" color="background" style={styles.action}>
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Snackbar>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outlet: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  nonInteractive: {pointerEvents: 'none'},
  wrapper: {position: 'relative', paddingBottom: 0},
  surface: {
    margin: 0,
    marginHorizontal: spacing.gutter - sizes.border,
    borderRadius: sizes.radius + sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.background,
  },
  content: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  action: {textDecorationLine: 'underline'},
}));
