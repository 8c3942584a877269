import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useAccountServices, useMessagingQuery } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';
import type { MessagingService } from '@/shared/services/messaging/types';
import { toProfile } from '@/shared/utils/toProfile';

import { extractEmailAddress, matchesSearch } from '../utils/people';

const SEARCH_DEBOUNCE_MS = 300;
const RECENT_CONTACT_COUNT = 20;

interface PeopleSearch {
  recentProfiles: Profile[];
  directoryProfiles: Profile[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
  loadMore: () => void;
}

function listRecentContacts({ queries }: MessagingService): Profile[] {
  return queries.listRecentContacts(RECENT_CONTACT_COUNT);
}

/** Searches recent contacts locally, the organisation by name, and everyone by exact address. */
export function usePeopleSearch(input: string, excludedIds: readonly string[]): PeopleSearch {
  const { api, userId } = useAccountServices();
  const [search] = useDebounce(input.trim(), SEARCH_DEBOUNCE_MS);
  const email = extractEmailAddress(search);
  const recentContacts = useMessagingQuery('conversationList', listRecentContacts);
  const directory = useInfiniteQuery({
    queryKey: ['people', search],
    queryFn: async ({ pageParam }) =>
      email
        ? { results: await api.users.lookUpUsers([email]), next_cursor: null }
        : api.users.searchUsers({ search, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPreviousData,
  });

  const hiddenIds = new Set([userId, ...excludedIds]);
  const isSelectable = ({ id, isDeleted }: Profile): boolean => !isDeleted && !hiddenIds.has(id);
  const recentProfiles = recentContacts.filter(
    (profile) => isSelectable(profile) && matchesSearch(profile, email ?? search),
  );
  const directoryProfiles = (directory.data?.pages ?? [])
    .flatMap((page) => page.results.map(toProfile))
    .filter(
      (profile) => isSelectable(profile) && !recentProfiles.some(({ id }) => id === profile.id),
    );

  return {
    recentProfiles,
    directoryProfiles,
    isLoading: directory.isFetching,
    error: directory.error,
    retry: directory.refetch,
    loadMore: () => {
      if (directory.hasNextPage && !directory.isFetching && !directory.isError)
        void directory.fetchNextPage();
    },
  };
}
