import { Linking } from 'react-native';

import { parseMeetingAddress } from '@/features/meetings';
import { useAccountServices, useAppNavigation, useToast } from '@/shared/hooks';

/** An invite link of this account's server opens Pre-join. Any other link leaves the app. */
export function useOpenLink(): (url: string) => void {
  const navigation = useAppNavigation();
  const { serverUrl } = useAccountServices();
  const { showError } = useToast();
  return (url) => {
    const address = url.startsWith(`${serverUrl}/j/`) && parseMeetingAddress(url);
    if (address) navigation.navigate('PreJoin', address);
    else Linking.openURL(url).catch(showError);
  };
}
