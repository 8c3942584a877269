export interface DeviceInfo {
  /** The model name shown in device lists, such as "Pixel 9". */
  name: string;
  createInstallationId(): string;
}
