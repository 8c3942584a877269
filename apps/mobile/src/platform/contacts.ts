export interface ContactsProvider {
  /** Resolves to whether access to the address book is granted. */
  requestPermission(): Promise<boolean>;
  listEmailAddresses(): Promise<string[]>;
}
