import { FakeCallService } from '../FakeCallService';

export const callService = new FakeCallService();

// Lets the browser console and end-to-end tests read and operate the system call screen.
Object.assign(globalThis, { fakeCallService: callService });
