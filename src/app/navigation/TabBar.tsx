import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {sizes, spacing} from '../../shared/config';
import {t} from '../../shared/i18n';
import {createThemedStyles, Illustration, SpringPressable, Text} from '../../shared/ui';

const TABS = [
  {name: 'Templates', illustration: 'content-files-notepad'},
  {name: 'Alarms', illustration: 'interface-essential-alert'},
  {name: 'Desktop', illustration: 'computers-devices-electronics-vintage-mac'},
  {name: 'Settings', illustration: 'interface-essential-setting-cog'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {TABS.map(({name, illustration}) => {
        const isSelected = state.routeNames[state.index] === name;
        return (
          <SpringPressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Illustration
              name={illustration}
              size={32}
              color={isSelected ? 'foreground' : 'textSecondary'}
            />
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <Text
                variant="tabLabel"
                color={isSelected ? 'background' : 'textSecondary'}
                numberOfLines={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  tab: {flexGrow: 1, minWidth: 72, alignItems: 'center', gap: spacing.xs},
  label: {paddingHorizontal: 6, borderRadius: spacing.xs},
  selectedLabel: {backgroundColor: colors.foreground},
}));
