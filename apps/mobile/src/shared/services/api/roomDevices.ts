import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export type RoomDevice = Schemas['RoomDevice'];
export type RoomDevicePreview = Schemas['RoomDevicePreview'];
export type PairingRequest = Schemas['PairingRequest'];

export interface RoomDevicesApi {
  listDevices(): Promise<RoomDevice[]>;
  lookUpCode(request: PairingRequest): Promise<RoomDevicePreview>;
  pairDevice(request: PairingRequest): Promise<RoomDevice>;
  unpairDevice(deviceId: string): Promise<void>;
  startMeeting(deviceId: string, request: Schemas['StartOnDeviceRequest']): Promise<RoomDevice>;
  castMeeting(deviceId: string, request: Schemas['CastRequest']): Promise<RoomDevice>;
  stopCasting(deviceId: string): Promise<void>;
}

export function createRoomDevicesApi(http: AxiosInstance): RoomDevicesApi {
  return {
    listDevices: async () => (await http.get('/room-devices')).data,
    lookUpCode: async (request) => (await http.post('/room-devices/lookup', request)).data,
    pairDevice: async (request) => (await http.post('/room-devices/pair', request)).data,
    async unpairDevice(deviceId) {
      await http.post(`/room-devices/${deviceId}/unpair`);
    },
    startMeeting: async (deviceId, request) =>
      (await http.post(`/room-devices/${deviceId}/start`, request)).data,
    castMeeting: async (deviceId, request) =>
      (await http.put(`/room-devices/${deviceId}/cast`, request)).data,
    async stopCasting(deviceId) {
      await http.delete(`/room-devices/${deviceId}/cast`);
    },
  };
}
