import { useCallback, useState } from 'react';

import { useMessagingQuery } from '@/shared/hooks';
import type { ConversationFilter } from '@/shared/services/messaging/models';

const PAGE_SIZE = 50;

export function useConversationIds(
  filter: ConversationFilter | 'any',
  search: string,
): { conversationIds: string[]; loadMore: () => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const conversationIds = useMessagingQuery(
    'conversationList',
    useCallback(
      ({ queries }) => queries.listConversationIds({ filter, search, limit }),
      [filter, search, limit],
    ),
  );
  return {
    conversationIds,
    loadMore: () => {
      if (conversationIds.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
