import {View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {PRESS_SPRING} from '../../config';
import {Icon} from '../icon/Icon';
import {createThemedStyles} from '../theme/themeContext';

const THUMB_TRAVEL = 20;

export function SwitchIndicator({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(isOn ? THUMB_TRAVEL : 0, PRESS_SPRING)}],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]}>
        {isOn && <Icon name="check" size={18} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {width: 52, height: 32, padding: 3, borderRadius: 16, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.foreground},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
