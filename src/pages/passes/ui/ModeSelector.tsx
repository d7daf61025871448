import {Pressable, View} from 'react-native';
import {selectHasRegistrationFailed} from '../../../features/register-wake';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {createThemedStyles, Icon, Notice, Stack, Text} from '../../../shared/ui';
import {usePassMode, type PassMode} from '../model/usePassMode';

type SegmentProps = {
  mode: PassMode;
  selectedMode: PassMode;
  isDisabled?: boolean;
  onSelect(mode: PassMode): void;
};

function ModeSegment({mode, selectedMode, isDisabled, onSelect}: SegmentProps) {
  const styles = useStyles();
  const isSelected = mode === selectedMode;
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(mode)}
      style={({pressed}) => [
        styles.segment,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}>
      {isSelected && <Icon name="check" size={18} color={color} />}
      <Text variant="label" color={isDisabled ? 'outline' : color} style={styles.label}>
        {t(`passes.modes.${mode}.label`)}
      </Text>
    </Pressable>
  );
}

export function ModeSelector() {
  const styles = useStyles();
  const {mode, setMode, hasBackend} = usePassMode();
  const hasRegistrationFailed = useAppSelector(selectHasRegistrationFailed);

  return (
    <Stack gap="sm">
      <View role="radiogroup" aria-label={t('passes.modeGroup')} style={styles.group}>
        <ModeSegment mode="background" selectedMode={mode} onSelect={setMode} />
        <ModeSegment
          mode="instant"
          selectedMode={mode}
          isDisabled={!hasBackend}
          onSelect={setMode}
        />
      </View>
      <Text variant="metadata" color="textSecondary">
        {t(`passes.modes.${mode}.description`)}
      </Text>
      {!hasBackend && <Notice text={t('passes.noBackend')} />}
      {mode === 'instant' && hasRegistrationFailed && (
        <Notice isError text={t('passes.registrationFailed')} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  pressed: {backgroundColor: colors.surfaceVariant},
  selected: {backgroundColor: colors.foreground},
  label: {flexShrink: 1},
}));
