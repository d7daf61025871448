import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import {logError} from '../../lib';
import type {QrScannerProps} from '../../services';
import NativeQrDecoder from '../specs/NativeKeychimeQrDecoder';

const SCANNED_TYPES: ScannedObjectType[] = ['qr'];
const SNAPSHOT_INTERVAL_MS = 300;

function IosScanner({onScan, onError}: QrScannerProps) {
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function decodeSnapshot(camera: CameraRef) {
  const image = await camera.takeSnapshot();
  try {
    return await NativeQrDecoder?.decodeQrCode(await image.saveToTemporaryFileAsync('jpg', 85));
  } finally {
    image.dispose();
  }
}

/** Decodes preview snapshots with ZXing, because the camera library's scanner sends telemetry. */
function AndroidScanner({onScan, onError}: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const isDecodingRef = useRef(false);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);

  const scanPreview = useEffectEvent(async () => {
    if (isDecodingRef.current || !cameraRef.current) {
      return;
    }
    isDecodingRef.current = true;
    const text = await decodeSnapshot(cameraRef.current).catch(logError);
    isDecodingRef.current = false;
    if (text && cameraRef.current) {
      onScan(text);
    }
  });

  useEffect(() => {
    if (isPreviewRunning) {
      const timer = setInterval(() => scanPreview(), SNAPSHOT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isPreviewRunning]);

  return (
    <Camera
      ref={cameraRef}
      isActive
      device="back"
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const QrScanner = Platform.OS === 'ios' ? IosScanner : AndroidScanner;
