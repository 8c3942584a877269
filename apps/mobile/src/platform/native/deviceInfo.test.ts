import { deviceInfo } from './deviceInfo';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9', deviceName: 'Ana’s phone' }));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

it("reports the model, not the owner's name for the phone", () => {
  expect(deviceInfo.name).toBe('Pixel 9');
});

it('creates a different installation id each time', () => {
  expect(deviceInfo.createInstallationId()).not.toBe(deviceInfo.createInstallationId());
});
