import {parsePairingLink, type ParsedPairingLink} from '@keychime/protocol';
import {useState} from 'react';
import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {Banner, Button, Highlight, PromptDialog, Screen, Text} from '../../../shared/ui';
import {CameraView} from './CameraView';
import {Viewfinder} from './Viewfinder';

type Props = {failure?: Exclude<ParsedPairingLink['status'], 'valid'>; onRead(text: string): void};

function validateLink(text: string): string | undefined {
  const {status} = parsePairingLink(text);
  return status === 'valid' ? undefined : t(`desktop.pairing.failures.${status}.title`);
}

export function ScanStep({failure, onRead}: Props) {
  const navigation = useAppNavigation();
  const [isPasting, setIsPasting] = useState(false);

  return (
    <Screen
      title={t('desktop.pairing.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="secondary"
          icon="clipboard"
          label={t('desktop.pairing.paste')}
          onPress={() => setIsPasting(true)}
        />
      }>
      {failure && (
        <Banner
          isError
          title={t(`desktop.pairing.failures.${failure}.title`)}
          message={t(`desktop.pairing.failures.${failure}.message`)}
        />
      )}
      <Viewfinder>
        <CameraView onScan={onRead} />
      </Viewfinder>
      <Text variant="metadata" color="textSecondary">
        {t('desktop.pairing.instructions')}
        {'\n'}
        <Highlight>{t('desktop.pairing.command')}</Highlight>
      </Text>
      {isPasting && (
        <PromptDialog
          title={t('desktop.pairing.pasteTitle')}
          label={t('desktop.pairing.linkLabel')}
          submitLabel={t('desktop.pairing.useLink')}
          inputProps={{autoCapitalize: 'none', autoCorrect: false, inputMode: 'url'}}
          validateValue={validateLink}
          onSubmit={async text => onRead(text)}
          onDismiss={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
