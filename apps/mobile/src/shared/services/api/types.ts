import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type Account = Schemas['Account'];
export type UserProfile = Schemas['UserProfile'];
