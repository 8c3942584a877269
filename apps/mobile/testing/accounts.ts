import type { AccountServices } from '@/shared/services/accountServices';
import type { Account } from '@/shared/services/api';
import type { AppServices } from '@/shared/services/appServices';
import type { SessionSnapshot } from '@/shared/services/session/types';

export type DeepPartial<Value> = Value extends (...args: never[]) => unknown
  ? Value
  : { [Key in keyof Value]?: DeepPartial<Value[Key]> };

export function createTestAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    display_name: 'Amara Okafor',
    email: 'amara.okafor@agency.example',
    is_email_confirmed: true,
    role: 'member',
    organisation: {
      id: 'organisation-1',
      name: 'National Rivers Agency',
      deployment: 'government',
    },
    requested_organisation: null,
    is_membership_required: false,
    policy: {
      ai_allowed: true,
      sip_allowed: true,
      guests_allowed: true,
      waiting_room_required: false,
    },
    caption_language: 'en',
    spoken_language: 'en',
    interface_language: 'en',
    ...overrides,
  };
}

export interface FakeServicesOptions extends DeepPartial<Pick<AppServices, 'session' | 'auth'>> {
  platform?: Partial<AppServices['platform']>;
  account?: Partial<Account>;
  /** What `useAccountServices` returns. */
  services?: DeepPartial<AccountServices>;
  /** Added to what `useAppServices` returns. */
  appServices?: DeepPartial<AppServices>;
  /** Defaults to a ready session of `account` and `services`. */
  snapshot?: SessionSnapshot;
}

export function createFakeAppServices(options: FakeServicesOptions): AppServices {
  const config = { defaultServerUrl: 'https://conclave.test' };
  const account = createTestAccount(options.account);
  const services = {
    serverUrl: config.defaultServerUrl,
    userId: account.id,
    deviceId: 'device-1',
    getAccount: () => account,
    ...options.services,
  };
  const snapshot = options.snapshot ?? { status: 'ready', account, services };
  return {
    config,
    platform: { ...options.platform },
    auth: options.auth,
    calls: { getSnapshot: () => null, subscribe: () => () => {} },
    session: { getSnapshot: () => snapshot, subscribe: () => () => {}, ...options.session },
    ...options.appServices,
  } as AppServices;
}
