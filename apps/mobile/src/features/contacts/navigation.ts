import type { ScreenTable } from '@/app/navigation/types';

import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { ContactProfileScreen } from './screens/ContactProfileScreen';
import { EnterSafetyNumberScreen } from './screens/EnterSafetyNumberScreen';
import { NewChatScreen } from './screens/NewChatScreen';
import { PhoneContactsScreen } from './screens/PhoneContactsScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ScanSafetyNumberScreen } from './screens/ScanSafetyNumberScreen';
import { VerifyContactScreen } from './screens/VerifyContactScreen';

/** `conversationId` names the conversation whose messages a report can include. */
export type ContactsParamList = {
  NewChat: undefined;
  PhoneContacts: undefined;
  ContactProfile: { userId: string; conversationId?: string };
  VerifyContact: { userId: string };
  ScanSafetyNumber: { userId: string };
  EnterSafetyNumber: { userId: string };
  BlockedUsers: undefined;
  Report: { userId: string; displayName: string; conversationId?: string };
};

export const contactScreens: ScreenTable<ContactsParamList> = {
  NewChat: { component: NewChatScreen },
  PhoneContacts: { component: PhoneContactsScreen },
  ContactProfile: { component: ContactProfileScreen },
  VerifyContact: { component: VerifyContactScreen },
  ScanSafetyNumber: { component: ScanSafetyNumberScreen },
  EnterSafetyNumber: { component: EnterSafetyNumberScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  Report: { component: ReportScreen },
};
