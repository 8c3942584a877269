import { fireEvent, render, screen } from '@testing-library/react-native';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: 'CameraView',
}));

describe('native qrScanner', () => {
  it('reports the content of a scanned code', () => {
    const onScan = jest.fn();
    render(<qrScanner.CameraView onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', { data: 'payload' });

    expect(onScan).toHaveBeenCalledWith('payload');
  });

  it('reports a denied permission', async () => {
    expect(await qrScanner.requestPermission()).toBe(false);
  });
});
