import { useCallback, useMemo, useState } from 'react';

import { useMessagingQuery } from '@/shared/hooks';

import { layoutMessages, type MessageLayout } from '../utils/layoutMessages';

const PAGE_SIZE = 50;

interface WindowRange {
  anchorMessageId: string | undefined;
  olderCount: number;
  newerCount: number;
}

interface PagedMessages {
  rows: MessageLayout[];
  anchorMessageId: string | undefined;
  /** Changes with each `moveWindow`. */
  windowKey: number;
  hasOlder: boolean;
  hasNewer: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Replaces the window with one around `messageId`, or with the latest messages. */
  moveWindow: (messageId?: string) => void;
}

function createRange(anchorMessageId: string | undefined): WindowRange {
  return { anchorMessageId, olderCount: PAGE_SIZE, newerCount: PAGE_SIZE };
}

export function useMessageWindow(
  conversationId: string,
  initialAnchorId: string | undefined,
): PagedMessages {
  const [range, setRange] = useState(() => createRange(initialAnchorId));
  const [windowKey, setWindowKey] = useState(0);
  const { entries, hasOlder, hasNewer } = useMessagingQuery(
    `messageList:${conversationId}`,
    useCallback(
      ({ queries }) => queries.getMessageWindow(conversationId, range),
      [conversationId, range],
    ),
  );

  return {
    rows: useMemo(() => layoutMessages(entries), [entries]),
    anchorMessageId: range.anchorMessageId,
    windowKey,
    hasOlder,
    hasNewer,
    loadOlder: () => {
      if (hasOlder) setRange({ ...range, olderCount: range.olderCount + PAGE_SIZE });
    },
    loadNewer: () => {
      if (hasNewer) setRange({ ...range, newerCount: range.newerCount + PAGE_SIZE });
    },
    moveWindow: (messageId) => {
      setRange(createRange(messageId));
      setWindowKey(windowKey + 1);
    },
  };
}
