/** A permission is granted unless `localStorage['dev.permissions.<name>']` is `denied`. */
export function isPermissionGranted(name: 'camera' | 'contacts' | 'notifications'): boolean {
  return localStorage.getItem(`dev.permissions.${name}`) !== 'denied';
}
