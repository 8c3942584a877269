import type { ScreenTable } from '@/app/navigation/types';

import { PairRoomDeviceScreen } from './screens/PairRoomDeviceScreen';
import { RoomDevicesScreen } from './screens/RoomDevicesScreen';

export type RoomDevicesParamList = {
  RoomDevices: undefined;
  PairRoomDevice: undefined;
};

export const roomDeviceScreens: ScreenTable<RoomDevicesParamList> = {
  RoomDevices: { component: RoomDevicesScreen },
  PairRoomDevice: { component: PairRoomDeviceScreen },
};
