import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {t} from '../../../shared/i18n';
import {logError, usePermission} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {Button, Illustration, Text, useColors} from '../../../shared/ui';

const GUIDE_SIZE = 240;
const GUIDE_PATH = 'M2 12V2h10M48 2h10v10M58 48v10H48M12 58H2V48';

/** The corners are outlined, so that they are visible on any camera image. */
function CornerGuide() {
  const {foreground, background} = useColors();
  return (
    <View aria-hidden style={styles.guide}>
      <Svg width={GUIDE_SIZE} height={GUIDE_SIZE} viewBox="0 0 60 60" fill="none">
        <Path d={GUIDE_PATH} stroke={background} strokeWidth={3} strokeLinecap="square" />
        <Path d={GUIDE_PATH} stroke={foreground} strokeWidth={2} strokeLinecap="square" />
      </Svg>
    </View>
  );
}

/** Shows the scanner, or what keeps it from running. */
export function CameraView({onScan}: {onScan(text: string): void}) {
  const {QrScanner} = useServices().views;
  const isFocused = useIsFocused();
  const {status, requestPermission} = usePermission('camera');
  const [hasFailed, setHasFailed] = useState(false);
  const needsPermission = status === 'undetermined' || status === 'denied';

  if (needsPermission || hasFailed) {
    return (
      <>
        <Illustration name="photography-camera-1" size={96} />
        <Text style={styles.message}>
          {t(`desktop.pairing.camera.${needsPermission ? status : 'failed'}`)}
        </Text>
        {needsPermission ? (
          <Button
            label={t(status === 'denied' ? 'common.openSettings' : 'desktop.pairing.camera.allow')}
            onPress={() => requestPermission().catch(logError)}
          />
        ) : (
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
        )}
      </>
    );
  }
  return (
    <>
      {status !== null && isFocused && (
        <QrScanner onScan={onScan} onError={() => setHasFailed(true)} />
      )}
      <CornerGuide />
    </>
  );
}

const styles = StyleSheet.create({guide: {pointerEvents: 'none'}, message: {textAlign: 'center'}});
