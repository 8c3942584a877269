export { groupScreens, type GroupsParamList } from './navigation';
