import type { ScreenTable } from '@/app/navigation/types';
import type { Profile } from '@/shared/services/messaging/models';

import { AddMembersScreen } from './screens/AddMembersScreen';
import { GroupInfoScreen } from './screens/GroupInfoScreen';
import { NameGroupScreen } from './screens/NameGroupScreen';
import { NewGroupScreen } from './screens/NewGroupScreen';
import { RenameGroupScreen } from './screens/RenameGroupScreen';

export type GroupsParamList = {
  NewGroup: undefined;
  NameGroup: { members: Profile[] };
  GroupInfo: { conversationId: string };
  RenameGroup: { conversationId: string };
  AddMembers: { conversationId: string };
};

export const groupScreens: ScreenTable<GroupsParamList> = {
  NewGroup: { component: NewGroupScreen },
  NameGroup: { component: NameGroupScreen },
  GroupInfo: { component: GroupInfoScreen },
  RenameGroup: { component: RenameGroupScreen },
  AddMembers: { component: AddMembersScreen },
};
