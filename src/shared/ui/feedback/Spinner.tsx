import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {t} from '../../i18n';
import type {ThemeColors} from '../../services';
import {Icon} from '../icon/Icon';

const TURN_DURATION_MS = 800;

export function Spinner({
  label = t('common.loading'),
  color,
}: {
  label?: string;
  color?: keyof ThemeColors;
}) {
  const turnProgress = useSharedValue(0);
  useEffect(() => {
    turnProgress.set(
      withRepeat(withTiming(1, {duration: TURN_DURATION_MS, easing: Easing.linear}), -1),
    );
  }, [turnProgress]);
  // Quarter turns keep the glyph on the pixel grid.
  const rotation = useAnimatedStyle(() => ({
    transform: [{rotate: `${Math.floor(turnProgress.get() * 4) * 90}deg`}],
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.spinner, rotation]}>
      <Icon name="loading-2" color={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({spinner: {alignSelf: 'center'}});
