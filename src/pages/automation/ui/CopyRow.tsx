import {StyleSheet, View} from 'react-native';
import {t} from '../../../shared/i18n';
import {useServices} from '../../../shared/services';
import {Icon, RowPressable, Text, useErrorReporting, useSnackbar} from '../../../shared/ui';

export function CopyRow({label, value}: {label: string; value: string}) {
  const {clipboard} = useServices();
  const showMessage = useSnackbar();
  const runOperation = useErrorReporting();

  async function copyValue() {
    if (await runOperation(() => clipboard.setText(value), t('transfer.automation.copyFailed'))) {
      showMessage({text: t('transfer.automation.copied')});
    }
  }

  return (
    <RowPressable accessibilityHint={t('transfer.automation.copyHint')} onPress={copyValue}>
      <View style={styles.text}>
        <Text variant="metadata" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <Icon name="copy" color="textSecondary" />
    </RowPressable>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
