import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/app/navigation/types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
