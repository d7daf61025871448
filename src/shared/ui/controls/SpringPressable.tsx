import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {PRESS_SPRING} from '../../config';

const AnimatedTarget = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A button that shrinks and dims while it is pressed. */
export function SpringPressable({style, ...props}: Props) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{scale: interpolate(pressProgress.get(), [0, 1], [1, 0.96])}],
  }));

  return (
    <AnimatedTarget
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
