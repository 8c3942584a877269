import type { MeetingAddress } from '@/shared/services/meetings';
import { toAsciiDigits } from '@/shared/utils/toAsciiDigits';

const APP_LINK_PATTERN = /conclave:\/\/j\/([a-z0-9]+)(?:\?server=([a-z0-9%:/.-]*[a-z0-9]))?/;
const WEB_LINK_PATTERN = /(https?:\/\/)?([a-z0-9][a-z0-9.-]*(?::\d+)?)\/j\/([a-z0-9]+)/;
const ORIGIN_PATTERN = /^https?:\/\/([a-z0-9.-]+(?::\d+)?)$/;
const TOKEN_PATTERN = /\b[0-9a-f]{32}\b/;
const CODE_PATTERN = /(?:^|\D)(\d{10})(?!\d)/;

/** Finds an invite link or a meeting code in text as people type or paste it. */
export function parseMeetingAddress(input: string): MeetingAddress | null {
  const text = toAsciiDigits(input).normalize('NFKC').toLowerCase();

  const appLink = APP_LINK_PATTERN.exec(text);
  if (appLink) {
    return {
      inviteToken: appLink[1],
      server: appLink[2]?.replaceAll('%3a', ':').replaceAll('%2f', '/'),
    };
  }
  const webLink = WEB_LINK_PATTERN.exec(text);
  if (webLink) return { inviteToken: webLink[3], server: (webLink[1] ?? 'https://') + webLink[2] };

  const inviteToken = TOKEN_PATTERN.exec(text)?.[0];
  if (inviteToken) return { inviteToken };
  const code = CODE_PATTERN.exec(text.replace(/[\s.\u2010-\u2015-]/g, ''))?.[1];
  return code ? { code } : null;
}

/** Turns a universal link without its scheme into the path of the Pre-join screen. */
export function rewriteInvitePath(path: string): string {
  const { server, inviteToken } = parseMeetingAddress(path) ?? {};
  return server ? `/j/${inviteToken}?server=${encodeURIComponent(server)}` : path;
}

/** Returns `null` unless `server` is a bare origin, since user info could disguise its host. */
export function getServerHost(server: string): string | null {
  return ORIGIN_PATTERN.exec(server)?.[1] ?? null;
}
