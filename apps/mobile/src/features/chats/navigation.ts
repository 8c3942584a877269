import type { ScreenTable } from '@/app/navigation/types';

import type { PickedFile } from './media/prepareMedia';
import { ArchivedChatsScreen } from './screens/ArchivedChatsScreen';
import { ConversationScreen } from './screens/ConversationScreen';
import { ForwardScreen } from './screens/ForwardScreen';
import { MediaViewerScreen } from './screens/MediaViewerScreen';
import { NewPollScreen } from './screens/NewPollScreen';
import { SearchMessagesScreen } from './screens/SearchMessagesScreen';
import { SendFilesScreen } from './screens/SendFilesScreen';

export type ChatsParamList = {
  /** `messageId` is the message to scroll to and highlight. */
  Conversation: { conversationId: string; messageId?: string };
  ArchivedChats: undefined;
  SearchMessages: { conversationId: string };
  NewPoll: { conversationId: string };
  SendFiles: { conversationId: string; files: PickedFile[]; replyToId?: string };
  Forward: { messageId: string };
  MediaViewer: { messageId: string };
};

export const chatScreens: ScreenTable<ChatsParamList> = {
  // A full-screen back gesture would compete with swipe to reply.
  Conversation: { component: ConversationScreen, options: { fullScreenGestureEnabled: false } },
  ArchivedChats: { component: ArchivedChatsScreen },
  SearchMessages: { component: SearchMessagesScreen },
  NewPoll: { component: NewPollScreen, options: { animation: 'slide_from_bottom' } },
  SendFiles: { component: SendFilesScreen, options: { animation: 'slide_from_bottom' } },
  Forward: { component: ForwardScreen, options: { animation: 'slide_from_bottom' } },
  MediaViewer: {
    component: MediaViewerScreen,
    isAlwaysDark: true,
    options: { animation: 'fade', gestureEnabled: false },
  },
};
