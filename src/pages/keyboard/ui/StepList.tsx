import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {SectionLabel, Stack, Tag, Text} from '../../../shared/ui';

export function StepList({title, steps}: {title: string; steps: readonly string[]}) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <Stack>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Tag text={String(index + 1)} isInverse />
            <Text variant="label" style={styles.text}>
              {step}
            </Text>
          </View>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  text: {flex: 1},
});
