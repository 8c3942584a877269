import { z } from 'zod';

import { toAsciiDigits } from '../../utils/toAsciiDigits';
import { ApiError, isTransientError } from '../api/ApiError';
import { createHttpClient } from '../api/httpClient';
import { createOrganisationsApi } from '../api/organisations';
import type { Schemas } from '../api/types';
import type { AppConfig } from './types';

export interface ResolvedOrganisation {
  /** The text that resolved to this organisation. */
  input: string;
  code: string;
  name: string;
  serverUrl: string;
  host: string;
}

export type OrganisationQuery = { kind: 'code'; code: string } | { kind: 'domain'; origin: string };

const DOMAIN_PATTERN = /(https?:\/\/)?((?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+(?::\d+)?)/u;
const ORIGIN_PATTERN = /^(https?):\/\/([a-z0-9.-]+(?::\d+)?)\/?$/;

// Any web server can answer a domain look-up, so the generated type is not enough.
const locationSchema = z.object({
  code: z.string(),
  name: z.string(),
  server_url: z.string(),
}) satisfies z.ZodType<Schemas['OrganisationLocation']>;

export function parseOrganisationInput(input: string, config: AppConfig): OrganisationQuery {
  const text = toAsciiDigits(input).normalize('NFKC').toLowerCase().replace(/\S*@/, '');
  const [, typedScheme, host] = DOMAIN_PATTERN.exec(text) ?? [];
  if (host) {
    const scheme = config.allowInsecureServers && typedScheme ? typedScheme : 'https://';
    return { kind: 'domain', origin: scheme + host };
  }
  const textAfterLabel = text.slice(text.lastIndexOf(':') + 1);
  return { kind: 'code', code: textAfterLabel.replace(/[^a-z0-9]/g, '').toUpperCase() };
}

async function fetchLocation(query: OrganisationQuery, config: AppConfig): Promise<unknown> {
  const serverUrl = query.kind === 'domain' ? query.origin : config.defaultServerUrl;
  const api = createOrganisationsApi(createHttpClient(serverUrl));
  try {
    return await (query.kind === 'domain'
      ? api.getOwnerOrganisation()
      : api.lookUpOrganisation(query.code));
  } catch (error) {
    throw isTransientError(error)
      ? error
      : new ApiError({ code: 'organisation_not_found', status: 404 });
  }
}

/** Resolves a short code through the default server, and a domain through that domain alone. */
export async function resolveOrganisation(
  input: string,
  config: AppConfig,
): Promise<ResolvedOrganisation> {
  const response = await fetchLocation(parseOrganisationInput(input, config), config);
  const location = locationSchema.safeParse(response).data;
  const [, scheme, host] = ORIGIN_PATTERN.exec(location?.server_url.toLowerCase() ?? '') ?? [];
  if (!location || !host) throw new ApiError({ code: 'organisation_not_found', status: 404 });
  if (scheme !== 'https' && !config.allowInsecureServers) {
    throw new ApiError({ code: 'server_insecure', status: 400 });
  }
  return {
    input,
    code: location.code,
    name: location.name,
    serverUrl: `${scheme}://${host}`,
    host,
  };
}
