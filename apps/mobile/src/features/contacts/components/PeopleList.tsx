import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { translateError } from '@/i18n';
import { Banner, EmptyState, SearchField, SectionHeader, SkeletonList } from '@/shared/components';
import type { Profile } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { usePeopleSearch } from '../hooks/usePeopleSearch';
import { extractEmailAddress } from '../utils/people';
import { createStyles } from './styles/PeopleList.styles';

interface PeopleListProps {
  renderPerson: (profile: Profile) => ReactElement;
  excludedIds?: readonly string[];
  /** Rows above the people, hidden during a search. */
  shortcuts?: ReactElement;
  /** Rendered between the search field and the list. */
  children?: ReactNode;
}

/** A section title followed by its profiles, or nothing when there are none. */
function createSection(title: string, profiles: Profile[]): (string | Profile)[] {
  return profiles.length > 0 ? [title, ...profiles] : [];
}

export function PeopleList({
  renderPerson,
  excludedIds = [],
  shortcuts,
  children,
}: PeopleListProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const styles = useStyles(createStyles);
  const [search, setSearch] = useState('');
  const { recentProfiles, directoryProfiles, isLoading, error, retry, loadMore } = usePeopleSearch(
    search,
    excludedIds,
  );
  const items = search
    ? [...recentProfiles, ...directoryProfiles]
    : [
        ...createSection(t('search.recent'), recentProfiles),
        ...createSection(t('search.directory'), directoryProfiles),
      ];

  const renderStatus = (): ReactElement | null => {
    if (error) {
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={translateError(error)}
          action={{ label: t('common:actions.retry'), onPress: retry }}
          style={styles.error}
        />
      );
    }
    if (items.length > 0) return null;
    if (isLoading) return <SkeletonList />;
    return search ? (
      <EmptyState
        icon="search-outline"
        title={t('search.noResultsTitle')}
        message={t(
          extractEmailAddress(search) ? 'search.unknownAddress' : 'search.noResultsMessage',
        )}
      />
    ) : (
      <EmptyState
        icon="at-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  };

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('search.placeholder')}
        />
      </View>
      {children}
      <FlatList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionHeader title={item} /> : renderPerson(item)
        }
        ListHeaderComponent={search ? null : shortcuts}
        ListFooterComponent={renderStatus()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
      />
    </View>
  );
}
