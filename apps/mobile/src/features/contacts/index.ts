export { BlockedUsersRow } from './components/BlockedUsersRow';
export { PeopleList } from './components/PeopleList';
export { PeoplePicker } from './components/PeoplePicker';
export { PersonRow } from './components/PersonRow';
export { VerifiedBadge } from './components/VerifiedBadge';
export { useBlockUser } from './hooks/useBlockUser';
export { useOpenConversation } from './hooks/useOpenConversation';
export { contactScreens, type ContactsParamList } from './navigation';
export { matchesSearch } from './utils/people';
