import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { sizes } from '@/theme';

import { useHasConversations } from '../../hooks/useChatQueries';

export function ArchiveRow(): ReactNode {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  if (!useHasConversations('archived')) return null;
  return (
    <ListRow
      title={t('archive.title')}
      leading={<IconTile icon="archive-outline" tone="neutral" size={sizes.avatar} isRound />}
      hasChevron
      onPress={() => navigation.navigate('ArchivedChats')}
    />
  );
}
