import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../config';
import {createThemedStyles} from '../theme/themeContext';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

type Props = Partial<ScreenHeaderProps> & {
  /** The main buttons, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** If false, `children` fill the screen with no gutter, for example as a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The frame of a page: safe areas, header, maximum width, scrolling and keyboard avoidance. */
export function Screen({title, footer, isScrollable = true, children, ...headerProps}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={styles.column}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {isScrollable ? (
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer && (
          <KeyboardStickyView offset={{opened: bottomInset}}>
            <View
              style={styles.footer}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
  column: {flex: 1, width: '100%', maxWidth: sizes.maxContentWidth},
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.background,
  },
}));
