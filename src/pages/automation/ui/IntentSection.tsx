import {StyleSheet} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Card, Notice, SectionLabel, Stack, SwitchRow, Text} from '../../../shared/ui';
import {useAutomationToken} from '../model/useAutomationToken';
import {CopyRow} from './CopyRow';

/** Documents the broadcast that AutomationReceiver.kt accepts. */
export function IntentSection() {
  const {token, setEnabled} = useAutomationToken();
  return (
    <>
      <SectionLabel>{t('transfer.automation.apps')}</SectionLabel>
      <Stack gap="sm">
        <SwitchRow
          title={t('transfer.automation.allow')}
          description={t('transfer.automation.allowHint')}
          isOn={token !== null}
          onChange={setEnabled}
        />
        {token !== null && (
          <>
            <Card style={styles.card}>
              <Text variant="rowTitle">{t('transfer.automation.intentHint')}</Text>
              <CopyRow
                label={t('transfer.automation.intent.action')}
                value="app.keychime.action.AUTOMATE"
              />
              <CopyRow label={t('transfer.automation.intent.package')} value="app.keychime" />
              <CopyRow
                label={t('transfer.automation.intent.url')}
                value="keychime://pause?period=hour"
              />
              <CopyRow label={t('transfer.automation.intent.token')} value={token} />
            </Card>
            <Notice icon="key" text={t('transfer.automation.tokenHint')} />
          </>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({card: {paddingHorizontal: spacing.gutter}});
