import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { QrCameraViewProps, QrScanner } from '@/platform/qrScanner';
import { meetingTheme, spacing } from '@/theme';

import { isPermissionGranted } from './permissions';

const styles = StyleSheet.create({
  camera: { justifyContent: 'flex-end', backgroundColor: meetingTheme.colors.surface },
  input: { padding: spacing.lg, textAlign: 'center', color: meetingTheme.colors.text },
});

/** Reports submitted text as the content of a scanned QR code. */
function QrCameraView({ onScan, style }: QrCameraViewProps): ReactNode {
  return (
    <View style={[style, styles.camera]}>
      <TextInput
        aria-label="QR code content"
        placeholder="Paste QR code content and press Enter"
        placeholderTextColor={meetingTheme.colors.textMuted}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

export const qrScanner: QrScanner = {
  hasPermission: async () => isPermissionGranted('camera'),
  requestPermission: async () => isPermissionGranted('camera'),
  CameraView: QrCameraView,
};
