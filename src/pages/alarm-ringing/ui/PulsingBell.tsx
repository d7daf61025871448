import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
} from 'react-native-reanimated';
import {Illustration, useColors} from '../../../shared/ui';

const PULSE_SPRING = {duration: 700, dampingRatio: 0.8};

export function PulsingBell({diameter}: {diameter: number}) {
  const {outline, surfaceVariant} = useColors();
  const pulseProgress = useSharedValue(0);
  useEffect(() => {
    pulseProgress.set(withRepeat(withSpring(1, PULSE_SPRING), -1, true));
  }, [pulseProgress]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(pulseProgress.get(), [0, 1], [1, 0.9])}],
  }));

  const getCircleStyle = (scale: number) => [
    styles.circle,
    {width: diameter * scale, height: diameter * scale, borderRadius: diameter},
  ];

  return (
    <View aria-hidden style={[styles.container, {width: diameter, height: diameter}]}>
      <Animated.View style={[getCircleStyle(1), {borderColor: surfaceVariant}, pulseStyle]} />
      <Animated.View style={[getCircleStyle(0.8), {borderColor: outline}, pulseStyle]} />
      <View
        style={[
          getCircleStyle(0.64),
          {borderColor: surfaceVariant, backgroundColor: surfaceVariant},
        ]}
      />
      <Illustration name="interface-essential-notification-alert" size={diameter / 3} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  circle: {position: 'absolute', borderWidth: 1},
});
