import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../src/shared/config';
import type {QrScannerProps} from '../../../src/shared/services';
import {Chip, Illustration} from '../../../src/shared/ui';
import {createFakeState, createMemoryStateStorage} from '../../fakes/fakeState';
import {callDesktopControl} from '../callDesktopControl';
import {useFakeState} from '../panel/controls';

/** The code in front of the fake camera. The scanner reads it once, as soon as it is open. */
export const presentedCode = createFakeState<string | null>(
  createMemoryStateStorage(),
  'presentedCode',
  null,
);

/** Starts the dev desktop if it is stopped, and presents a new pairing code. */
export async function presentPairingCode(options: {autoApprove: boolean}) {
  await callDesktopControl('start');
  presentedCode.setValue(await callDesktopControl('createPairingLink', options));
}

/** Offers the dev desktop's code itself, because DevToolsPanel is hidden at phone width. */
export function QrScanner({onScan, onError}: QrScannerProps) {
  const code = useFakeState(presentedCode);
  useEffect(() => {
    if (code !== null) {
      presentedCode.setValue(null);
      onScan(code);
    }
  }, [code, onScan]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.camera]}>
      <Illustration name="computer-old-electronics" size={96} />
      <Chip
        isPrimary
        label="Scan the sample desktop"
        onPress={() => presentPairingCode({autoApprove: true}).catch(onError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
});
