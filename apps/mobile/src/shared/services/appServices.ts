import type { PlatformServices } from '@/platform';

import { createAccountServices } from './accountServices';
import { CallManager } from './calls';
import { MeetingService } from './meetings';
import { AuthService } from './session/AuthService';
import { Session } from './session/Session';
import { SessionStorage } from './session/SessionStorage';
import type { AppConfig } from './session/types';

export interface AppServices {
  platform: PlatformServices;
  config: AppConfig;
  session: Session;
  auth: AuthService;
  meetings: MeetingService;
  calls: CallManager;
}

export function createAppServices(platform: PlatformServices, config: AppConfig): AppServices {
  const storage = new SessionStorage(platform);
  const session = new Session(platform, storage, createAccountServices);
  const meetings = new MeetingService(platform, config, session);
  return {
    platform,
    config,
    session,
    auth: new AuthService(platform, config, storage, session),
    meetings,
    calls: new CallManager(session, meetings),
  };
}
