import { FakePushService } from '../FakePushService';
import { isPermissionGranted } from './permissions';

export const push = new FakePushService(
  isPermissionGranted('notifications') ? 'granted' : 'denied',
);

// Lets the browser console and end-to-end tests read notifications and emit pushes.
Object.assign(globalThis, { fakePush: push });
