import i18next from 'i18next';

import type { Profile } from '../services/messaging/models';
import { getFirstName } from './names';

type NamedProfile = Pick<Profile, 'displayName' | 'isDeleted'>;

/** The server's name for a deleted account is English, so it is translated here. */
export function getDisplayName({ displayName, isDeleted }: NamedProfile): string {
  return isDeleted ? i18next.t('contacts:profile.deletedName') : displayName;
}

export function getShortDisplayName(profile: NamedProfile): string {
  return profile.isDeleted ? getDisplayName(profile) : getFirstName(profile.displayName);
}
