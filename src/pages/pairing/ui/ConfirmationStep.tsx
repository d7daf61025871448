import {deviceNameSchema, MAX_DEVICE_NAME_LENGTH, type PairingLink} from '@keychime/protocol';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {selectDesktop} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Banner,
  Button,
  Card,
  Icon,
  IconCircle,
  Illustration,
  ListRow,
  Notice,
  Screen,
  Stack,
  TextField,
} from '../../../shared/ui';
import {usePairingRequest} from '../model/usePairingRequest';
import {usePhoneName} from '../model/usePhoneName';
import {ApprovalStep} from './ApprovalStep';
import {FailureBanner} from './FailureBanner';
import {Viewfinder} from './Viewfinder';

type Props = {
  link: PairingLink;
  /** True if another app supplied `link`. */
  isExternalLink: boolean;
  onScanAgain(): void;
  onPaired(): void;
};

export function ConfirmationStep({link, isExternalLink, onScanAgain, onPaired}: Props) {
  const {desktopName} = link;
  const navigation = useAppNavigation();
  const [replacedDesktop] = useState(useAppSelector(state => selectDesktop(state, link.desktopId)));
  const [phoneName, setPhoneName] = usePhoneName();
  const [showsNameError, setShowsNameError] = useState(false);
  const validName = deviceNameSchema.safeParse(phoneName).data;
  const {isRunning, isAwaitingApproval, failure, startPairing, resetPairing} = usePairingRequest(
    link,
    onPaired,
  );
  const needsNewCode = failure === 'expired' || failure === 'used' || failure === 'refused';
  const failureStatusKey = needsNewCode
    ? 'desktop.pairing.needsNewCode'
    : 'desktop.pairing.notPaired';
  const confirmPairing = () => (validName ? startPairing(validName) : setShowsNameError(true));

  if (isAwaitingApproval) {
    return (
      <ApprovalStep
        desktopName={desktopName}
        phoneName={phoneName.trim()}
        onCancel={resetPairing}
      />
    );
  }
  return (
    <Screen
      // Remounting scrolls to the banner of a failure and closes the keyboard.
      key={failure}
      title={t('desktop.pairing.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {!needsNewCode && (
            <Button
              label={t('desktop.pairing.confirm')}
              isBusy={isRunning}
              onPress={confirmPairing}
            />
          )}
          <Button
            variant={needsNewCode ? 'primary' : 'text'}
            label={t('desktop.pairing.scanAgain')}
            onPress={onScanAgain}
          />
        </>
      }>
      {failure && (
        <FailureBanner
          failure={failure}
          desktopName={desktopName}
          onSettingsOpened={resetPairing}
        />
      )}
      {isExternalLink && !failure && (
        <Banner
          icon="link"
          title={t('desktop.pairing.linkTitle')}
          message={t('desktop.pairing.linkWarning')}
        />
      )}
      <Viewfinder>
        <Illustration name="phone-scan-qr-code-1" color={needsNewCode ? 'outline' : 'foreground'} />
      </Viewfinder>
      <Stack>
        <Card style={styles.card}>
          <ListRow
            leading={<IconCircle name="monitor" />}
            title={desktopName}
            description={t(failure ? failureStatusKey : 'desktop.pairing.ready')}
            trailing={<Icon name={failure ? 'close' : 'check'} />}
          />
          <TextField
            label={t('desktop.pairing.phoneName')}
            value={phoneName}
            error={showsNameError && !validName ? t('desktop.invalidName') : undefined}
            maxLength={MAX_DEVICE_NAME_LENGTH}
            readOnly={isRunning || needsNewCode}
            onChangeText={setPhoneName}
            onSubmitEditing={confirmPairing}
          />
        </Card>
        {replacedDesktop && (
          <Notice text={t('desktop.pairing.replacementNote', {name: replacedDesktop.name})} />
        )}
        {!needsNewCode && (
          <Notice icon="lock" text={t('desktop.pairing.sharingNote', {name: desktopName})} />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({card: {paddingTop: spacing.sm, gap: spacing.xs}});
