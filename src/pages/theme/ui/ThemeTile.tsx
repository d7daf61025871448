import {useMemo} from 'react';
import {StyleSheet, useColorScheme, useWindowDimensions, View} from 'react-native';
import {getAppearance, sizes, spacing, type ThemeName} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Icon, SpringPressable, Text, ThemeContext, useColors} from '../../../shared/ui';

const MIN_TILE_WIDTH = 130;
const SWATCH_COLORS = ['foreground', 'textSecondary', 'outline', 'surfaceVariant'] as const;

type Props = {themeName: ThemeName; isSelected: boolean; onPress(): void};

/** A radio button drawn in the colours of the theme that it selects. */
export function ThemeTile({themeName, isSelected, onPress}: Props) {
  const {fontScale} = useWindowDimensions();
  const appColors = useColors();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = useMemo(() => getAppearance(themeName)[scheme], [scheme, themeName]);
  const borderColor = isSelected ? appColors.foreground : appColors.surfaceVariant;

  return (
    <ThemeContext value={colors}>
      <SpringPressable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          themeName === 'automatic' && styles.fullWidth,
          {minWidth: MIN_TILE_WIDTH * fontScale, borderColor, backgroundColor: colors.background},
        ]}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle">{t(`settings.theme.names.${themeName}`)}</Text>
          <Icon
            name={isSelected ? 'checkbox-on' : 'checkbox'}
            color={isSelected ? 'foreground' : 'outline'}
          />
        </View>
        <View style={styles.swatches}>
          {SWATCH_COLORS.map(name => (
            <View key={name} style={[styles.swatch, {backgroundColor: colors[name]}]} />
          ))}
        </View>
      </SpringPressable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.lg,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  fullWidth: {flexBasis: '100%'},
  titleLine: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  swatches: {flexDirection: 'row', gap: spacing.xs},
  swatch: {width: spacing.lg, height: spacing.lg},
});
