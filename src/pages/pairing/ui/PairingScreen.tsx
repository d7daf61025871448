import {parsePairingLink} from '@keychime/protocol';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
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
  const [isPaired, setIsPaired] = useState(false);
  const isFocused = useIsFocused();

  // Leaving waits for the focus, or it would close an alarm that is ringing above this screen.
  useEffect(() => {
    if (!isPaired || !isFocused) {
      return;
    }
    // A link can open this screen above a form, which must stay open.
    if (params && navigation.getState().routes.length > 2) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {screen: 'Desktop'});
    }
  }, [isFocused, isPaired, navigation, params]);

  if (parsedLink?.status !== 'valid') {
    return <ScanStep failure={parsedLink?.status} onRead={setLinkText} />;
  }
  const {link} = parsedLink;

  function finishPairing() {
    playHapticEffect('success');
    AccessibilityInfo.announceForAccessibility(
      t('desktop.pairing.paired', {name: link.desktopName}),
    );
    setIsPaired(true);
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
