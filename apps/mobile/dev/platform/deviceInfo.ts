import type { DeviceInfo } from '@/platform/deviceInfo';

export const deviceInfo: DeviceInfo = {
  name: 'Preview phone',
  createInstallationId: () => crypto.randomUUID(),
};
