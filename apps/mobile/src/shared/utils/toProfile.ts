import type { UserProfile } from '../services/api';
import type { Profile } from '../services/messaging/models';

export function toProfile(user: UserProfile): Profile {
  return {
    id: user.id,
    displayName: user.display_name,
    email: user.email,
    organisationName: user.organisation_name,
    isEmailConfirmed: user.is_email_confirmed,
    isDeleted: user.is_deleted,
  };
}
