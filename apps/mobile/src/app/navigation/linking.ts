import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { rewriteInvitePath } from '@/features/meetings';

import { accountScreens, publicScreens } from './screens';
import type { RootStackParamList } from './types';

const screenPaths = Object.entries({ ...accountScreens, ...publicScreens }).flatMap(
  ([name, { path }]) => (path === undefined ? [] : [[name, path]]),
);

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['conclave://', 'https://'],
  // Unlike the default, this includes a link that arrived while Consent was on screen.
  getInitialURL: getLinkingURL,
  getStateFromPath: (path, options) => getStateFromPath(rewriteInvitePath(path), options),
  config: { initialRouteName: 'Home', screens: Object.fromEntries(screenPaths) },
};
