import {Pressable, StyleSheet} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {useHaptics} from '../../../entities/settings';
import {sizes, spacing} from '../../../shared/config';
import {Icon} from '../../../shared/ui';

/** Assistive technology cannot drag, so its activation calls `onActivate` instead. */
export function DragHandle({label, onActivate}: {label: string; onActivate(): void}) {
  const startDrag = useReorderableDrag();
  const playHapticEffect = useHaptics();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      onPressIn={() => {
        playHapticEffect('impact');
        startDrag();
      }}
      style={styles.handle}>
      <Icon name="menu" color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
