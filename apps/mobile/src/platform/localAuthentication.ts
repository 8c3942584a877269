export interface LocalAuthentication {
  /** Whether the phone has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt and resolves to whether the user passed it. */
  authenticate(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}
