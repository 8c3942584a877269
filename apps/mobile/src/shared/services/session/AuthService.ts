import type { PlatformServices } from '@/platform';

import { createAuthApi, type AuthApi } from '../api/auth';
import { createHttpClient } from '../api/httpClient';
import { createOrganisationsApi } from '../api/organisations';
import type { Account, Schemas } from '../api/types';
import { resolveOrganisation, type ResolvedOrganisation } from './organisationDirectory';
import type { Session } from './Session';
import type { SessionStorage } from './SessionStorage';
import type { AppConfig } from './types';

/** An account's address, and the server that holds it: the default one without `organisation`. */
export interface AccountLocator {
  email: string;
  organisation?: ResolvedOrganisation;
}

export interface Credentials extends AccountLocator {
  password: string;
}

interface Registration extends Credentials {
  displayName: string;
  interfaceLanguage?: Account['interface_language'];
}

type CredentialsBody = Omit<Schemas['SignInRequest'], 'replace_oldest_device'>;

/** What a signed-out user can do. A successful sign-in or registration opens the session. */
export class AuthService {
  constructor(
    private readonly platform: PlatformServices,
    private readonly config: AppConfig,
    private readonly storage: SessionStorage,
    private readonly session: Session,
  ) {}

  resolveOrganisation(input: string): Promise<ResolvedOrganisation> {
    return resolveOrganisation(input, this.config);
  }

  register({ displayName, interfaceLanguage, ...credentials }: Registration): Promise<void> {
    return this.authenticate(credentials, (api, body) =>
      api.register({ ...body, display_name: displayName, interface_language: interfaceLanguage }),
    );
  }

  signIn(credentials: Credentials & { replaceOldestDevice?: boolean }): Promise<void> {
    return this.authenticate(credentials, (api, body) =>
      api.signIn({ ...body, replace_oldest_device: credentials.replaceOldestDevice }),
    );
  }

  sendPasswordResetCode(locator: AccountLocator): Promise<void> {
    return this.createApi(locator).sendPasswordResetCode(locator.email);
  }

  resetPassword(credentials: Credentials & { code: string }): Promise<void> {
    const { email, code, password } = credentials;
    return this.createApi(credentials).resetPassword({ email, code, password });
  }

  requestOrganisationSetup(body: Schemas['OrganisationSetupRequest']): Promise<void> {
    return createOrganisationsApi(createHttpClient(this.config.defaultServerUrl)).requestSetup(
      body,
    );
  }

  private async authenticate(
    credentials: Credentials,
    requestSession: (api: AuthApi, body: CredentialsBody) => Promise<Schemas['Session']>,
  ): Promise<void> {
    const { email, password, organisation } = credentials;
    // A wipe that stayed pending would delete the new session at the next launch.
    await this.session.resumeWipe();
    const response = await requestSession(this.createApi(credentials), {
      email,
      password,
      organisation_code: organisation?.code,
      installation_id: await this.storage.getOrCreateInstallationId(),
      device_name: this.platform.deviceInfo.name,
    });
    await this.storage.setSignInHint({
      email: response.account.email,
      organisationInput: organisation?.input ?? '',
    });
    await this.session.open({ ...response, serverUrl: this.getServerUrl(credentials) });
  }

  private createApi(locator: AccountLocator): AuthApi {
    return createAuthApi(createHttpClient(this.getServerUrl(locator)));
  }

  private getServerUrl({ organisation }: AccountLocator): string {
    return organisation?.serverUrl ?? this.config.defaultServerUrl;
  }
}
