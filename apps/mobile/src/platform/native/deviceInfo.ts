import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';

import type { DeviceInfo } from '../deviceInfo';

export const deviceInfo: DeviceInfo = {
  name: modelName ?? Platform.OS,
  createInstallationId: () => randomUUID(),
};
