import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface QrCameraViewProps {
  onScan: (content: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether camera access is granted. */
  requestPermission(): Promise<boolean>;
  CameraView: ComponentType<QrCameraViewProps>;
}
