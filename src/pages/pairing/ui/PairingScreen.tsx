import {parsePairingLink} from '@keychime/protocol';
import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useHaptics} from '../../../entities/settings';
import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {ConfirmationStep} from './ConfirmationStep';
import {ScanStep} from './ScanStep';

export function PairingScreen({navigation, route: {params}}: ScreenProps<'Pairing'>) {
  const playHapticEffect = useHaptics();
  const [linkText, setLinkText] = useState(params?.link);
  const parsedLink = useMemo(() => (linkText ? parsePairingLink(linkText) : undefined), [linkText]);

  if (parsedLink?.status !== 'valid') {
    return <ScanStep failure={parsedLink?.status} onRead={setLinkText} />;
  }
  const {link} = parsedLink;

  function finishPairing() {
    playHapticEffect('success');
    AccessibilityInfo.announceForAccessibility(
      t('desktop.pairing.paired', {name: link.desktopName}),
    );
    // A link can open this screen above a form, which must stay open.
    if (params && navigation.getState().routes.length > 2) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {screen: 'Desktop'});
    }
  }

  return (
    <ConfirmationStep
      link={link}
      isExternalLink={linkText === params?.link}
      onScanAgain={() => setLinkText(undefined)}
      onPaired={finishPairing}
    />
  );
}
