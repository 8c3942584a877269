export { RoomDevicesRow } from './components/RoomDevicesRow';
export { roomDeviceScreens, type RoomDevicesParamList } from './navigation';
