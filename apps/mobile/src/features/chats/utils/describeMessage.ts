import i18next from 'i18next';

import type {
  FileContent,
  MessageContent,
  Profile,
  SystemNotice,
} from '@/shared/services/messaging/models';
import { formatTimecode } from '@/shared/utils';
import { getDisplayName, getShortDisplayName } from '@/shared/utils/getDisplayName';

import { formatTimer } from './formatTimer';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_SUMMARY_LENGTH = 300;

export interface MessageDescription {
  text: string;
  icon?: 'image' | 'videocam' | 'document' | 'mic' | 'stats-chart' | 'ban-outline' | 'time-outline';
}

type MemberChange =
  'membersAdded' | 'membersRemoved' | 'promoted' | 'demoted' | 'memberKeyApproved';

interface NoticeContext {
  actor: Profile | null;
  isOwn: boolean;
  ownUserId: string;
  isRefused: boolean;
  findProfile: (userId: string) => Profile | null;
}

export function isVideo({ attachment }: FileContent): boolean {
  return attachment.mimeType.startsWith('video/');
}

/** The text that can be copied or edited. Empty when the content has none. */
export function getEditableText(content: MessageContent): string {
  if (content.kind === 'text') return content.text;
  return content.kind === 'file' ? content.caption : '';
}

function summarizeText(text: string): string {
  return text.slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ');
}

function describeFile(content: FileContent): MessageDescription {
  const caption = summarizeText(content.caption);
  if (!content.media) return { icon: 'document', text: caption || content.attachment.name };
  return isVideo(content)
    ? { icon: 'videocam', text: caption || i18next.t('chats:message.video') }
    : { icon: 'image', text: caption || i18next.t('chats:message.photo') };
}

/** A one-line summary for previews, quotes and notifications. Notices use `describeNotice`. */
export function describeContent(content: MessageContent): MessageDescription {
  switch (content.kind) {
    case 'text':
      return { text: summarizeText(content.text) };
    case 'file':
      return describeFile(content);
    case 'voice':
      return {
        icon: 'mic',
        text: i18next.t('chats:message.voice', {
          duration: formatTimecode(content.durationMs / 1000),
        }),
      };
    case 'poll':
      return {
        icon: 'stats-chart',
        text: i18next.t('chats:message.poll', { question: content.question }),
      };
    case 'deleted':
      return { icon: 'ban-outline', text: i18next.t('chats:message.deleted') };
    case 'undecryptable':
      return { icon: 'time-outline', text: i18next.t('chats:message.undecryptable') };
    case 'system':
      return { text: '' };
  }
}

export function describeNotice(
  notice: SystemNotice,
  { actor: actorProfile, isOwn, ownUserId, isRefused, findProfile }: NoticeContext,
): string {
  const t = i18next.getFixedT(null, 'chats', 'notices');
  const getName = (profile: Profile | null, format = getDisplayName): string =>
    profile ? format(profile) : t('unknownPerson');
  const actor = getName(actorProfile);
  // "You" changes the verb or the word order in other languages, so it has its own sentences.
  const actorKey = isOwn ? 'byYou' : 'byOther';
  const listNames = (userIds: string[]): string => {
    const names = userIds
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map((userId) => (userId === ownUserId ? t('you') : getName(findProfile(userId))))
      .join(t('nameSeparator'));
    const count = userIds.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('namesAndOthers', { names, count }) : names;
  };
  const describeMemberChange = (change: MemberChange, userIds: string[]): string =>
    actorKey === 'byOther' && userIds.length === 1 && userIds[0] === ownUserId
      ? t(`toYou.${change}`, { actor })
      : t(`${actorKey}.${change}`, { actor, names: listNames(userIds) });

  switch (notice.type) {
    case 'groupCreated':
    case 'groupRenamed':
      return t(`${actorKey}.${notice.type}`, { actor, name: notice.name });
    case 'membersAdded':
    case 'membersRemoved':
      return describeMemberChange(notice.type, notice.userIds);
    case 'memberLeft':
      return t(`${actorKey}.memberLeft`, { actor });
    case 'administratorChanged':
      return describeMemberChange(notice.isAdministrator ? 'promoted' : 'demoted', [notice.userId]);
    case 'memberKeyApproved':
      return describeMemberChange(notice.type, [notice.userId]);
    case 'timerChanged':
      if (isRefused) return t('timerRefused');
      return notice.disappearSeconds === null
        ? t(`${actorKey}.timerOff`, { actor })
        : t(`${actorKey}.timerSet`, { actor, timer: formatTimer(notice.disappearSeconds) });
    case 'keyChanged':
      return t('keyChanged', { name: getName(actorProfile, getShortDisplayName) });
  }
}
