import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { rewriteInvitePath } from '@/features/meetings';

import { accountScreens, publicScreens } from './screens';
import type { RootStackParamList } from './types';

const screenPaths = Object.entries({ ...accountScreens, ...publicScreens }).flatMap(
  ([name, { path }]) => (path === undefined ? [] : [[name, path]]),
);

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['conclave://', 'https://'],
  getStateFromPath: (path, options) => getStateFromPath(rewriteInvitePath(path), options),
  config: { initialRouteName: 'Home', screens: Object.fromEntries(screenPaths) },
};
