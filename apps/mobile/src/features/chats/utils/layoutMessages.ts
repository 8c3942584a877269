import type { MessageEntry } from '@/shared/services/messaging/models';
import { isSameDay } from '@/shared/utils';

const CLUSTER_GAP_MS = 5 * 60 * 1000;

export interface MessageLayout {
  id: string;
  kind: MessageEntry['kind'];
  isFirstOfDay: boolean;
  isFirstOfCluster: boolean;
}

function continuesCluster(previous: MessageEntry, entry: MessageEntry): boolean {
  return (
    previous.kind !== 'system' &&
    previous.senderId === entry.senderId &&
    entry.sentAt - previous.sentAt < CLUSTER_GAP_MS
  );
}

/** `entries` are ordered oldest first. A cluster is a run of messages from one sender. */
export function layoutMessages(entries: MessageEntry[]): MessageLayout[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, entry.sentAt);
    const isFirstOfCluster = isFirstOfDay || !continuesCluster(previous, entry);
    return { id: entry.id, kind: entry.kind, isFirstOfDay, isFirstOfCluster };
  });
}
