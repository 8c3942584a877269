import * as Haptics from 'expo-haptics';
import { useSetAtom } from 'jotai';

import { useConversationView } from './useConversationView';

export function useOpenMessageMenu(messageId: string): () => void {
  const setOverlay = useSetAtom(useConversationView().overlayAtom);
  return () => {
    void Haptics.selectionAsync();
    setOverlay({ messageId, type: 'actions' });
  };
}
