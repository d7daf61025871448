import BottomSheet, {
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useRef, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCRIM_COLOR, sizes, spacing} from '../../config';
import {t} from '../../i18n';
import {IconButton} from '../controls/IconButton';
import {TextInputContext} from '../fields/TextField';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';

const CLOSED_INDEX = -1;
/** The animated index approaches 0 as the sheet opens. */
const MIN_OPEN_INDEX = -0.01;

type Props = {
  title: string;
  /** Shown between the title and the close button. */
  accessory?: ReactNode;
  height: `${number}%`;
  /** If true, the sheet stays open until the parent unmounts it, so `onClose` can ask first. */
  requiresConfirmation?: boolean;
  onClose(): void;
  children: ReactNode;
};

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** A bottom sheet that fills a transparent modal screen. */
export function Sheet({
  title,
  accessory,
  height,
  requiresConfirmation = false,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimOpacity = useAnimatedStyle(() => ({opacity: animatedIndex.get() - CLOSED_INDEX}));
  const requestClose = () => (requiresConfirmation ? onClose() : sheetRef.current?.close());

  function handleScrimPress() {
    // The second tap of a double tap lands on the scrim while the sheet is still opening.
    if (animatedIndex.get() >= MIN_OPEN_INDEX) {
      requestClose();
    }
  }

  return (
    <GestureHandlerRootView onAccessibilityEscape={requestClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimOpacity]}>
        <Pressable tabIndex={-1} onPress={handleScrimPress} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[height]}
        topInset={insets.top}
        animatedIndex={animatedIndex}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose={!requiresConfirmation}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, {paddingBottom: insets.bottom}]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {accessory}
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </View>
          <TextInputContext value={BottomSheetTextInput}>{children}</TextInputContext>
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: SCRIM_COLOR},
  background: {
    // The side borders lie outside the screen.
    marginHorizontal: -sizes.border,
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
  handleArea: {height: spacing.xl, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 40, height: spacing.xs, backgroundColor: colors.outline},
  content: {flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: {flex: 1, marginRight: spacing.sm},
}));
