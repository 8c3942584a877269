import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen } from '@testing-library/react-native';
import axios from 'axios';
import { EventEmitter } from 'eventemitter3';

import { SessionRoot } from '@/app/SessionRoot';
import type { PlatformServices } from '@/platform';
import type { SessionSnapshot } from '@/shared/services/session/types';

import { createFakeAppServices } from './accounts';
import { createCallFixture } from './calls';
import { createMeetingFixture, createTestMeeting } from './meetings';
import { connectedRealtime, createMockMessaging } from './mockMessaging';
import { TestProviders } from './render';

beforeEach(() => AsyncStorage.clear());

// Pre-join looks up an invite link without the account's client.
axios.defaults.adapter = async (config) => {
  if (!config.url?.endsWith('/lookup')) throw new Error(`No fake response for ${config.url}`);
  return { config, data: createTestMeeting(), headers: {}, status: 200, statusText: 'OK' };
};

/** Fakes for the whole app: its real navigation, links, app lock and overlays. */
export function createAppFixture(platformOverrides: Partial<PlatformServices> = {}) {
  const call = createCallFixture();
  const meeting = createMeetingFixture();
  const messaging = createMockMessaging();
  const callServices: Record<string, object> = call.renderOptions.services;
  const realtime = { ...callServices.realtime, ...connectedRealtime, checkConnection: jest.fn() };
  const appWindow = { setColorScheme: jest.fn(), setHiddenInAppSwitcher: jest.fn(async () => {}) };
  const services = createFakeAppServices({
    platform: {
      ...call.platform,
      ...meeting.renderOptions.platform,
      appWindow,
      layoutDirection: { set: jest.fn(), restartApp: jest.fn() },
      webView: { HtmlView: () => null },
      ...platformOverrides,
    },
    services: {
      ...callServices,
      messaging,
      realtime,
      api: {
        calls: { listCalls: async () => ({ results: [], next_cursor: null }) },
        push: { getStatus: async () => ({ is_enabled: false }) },
      },
    },
    appServices: { calls: call.calls, meetings: meeting.meetings },
  });

  const sessionEvents = new EventEmitter();
  const readySnapshot = services.session.getSnapshot();
  let snapshot = readySnapshot;
  Object.assign(services.session, {
    getSnapshot: () => snapshot,
    subscribe: (listener: () => void) => {
      sessionEvents.on('change', listener);
      return () => sessionEvents.off('change', listener);
    },
  });

  return {
    appWindow,
    call,
    meeting,
    messaging,
    push: call.push,
    realtime,
    readySnapshot,
    setSession: (newSnapshot: SessionSnapshot) =>
      act(async () => {
        snapshot = newSnapshot;
        sessionEvents.emit('change');
      }),
    launchApp: () =>
      renderAsync(
        <TestProviders services={services}>
          <SessionRoot />
        </TestProviders>,
      ),
  };
}

/** Launches with App lock on. The system prompt fails until a test changes `authenticate`. */
export async function launchLockedApp() {
  const authenticate = jest.fn(async () => false);
  const fixture = createAppFixture({
    localAuthentication: { authenticate, isAvailable: async () => true },
  });
  await AsyncStorage.setItem('preferences.isAppLockEnabled', 'true');
  await fixture.launchApp();
  await screen.findByText('Conclave is locked');
  return { ...fixture, authenticate };
}
