import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

import type { QrCameraViewProps, QrScanner } from '../qrScanner';

function QrCameraView({ onScan, style }: QrCameraViewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

export const qrScanner: QrScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView: QrCameraView,
};
