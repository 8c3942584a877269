import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WritableAtom } from 'jotai';
import { atomWithStorage, createJSONStorage, unwrap } from 'jotai/utils';

/** An atom persisted in unencrypted storage. It reads as `loadingValue` until it has loaded. */
export function createPreferenceAtom<Value>(
  name: string,
  defaultValue: Value,
  loadingValue: Value = defaultValue,
): WritableAtom<Value, [Value], Promise<void>> {
  const storage = createJSONStorage<Value>(() => AsyncStorage);
  const storedAtom = atomWithStorage(`preferences.${name}`, defaultValue, storage, {
    getOnInit: true,
  });
  return unwrap(storedAtom, (previousValue) => previousValue ?? loadingValue);
}
