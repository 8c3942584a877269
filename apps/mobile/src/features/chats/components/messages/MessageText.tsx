import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/components';
import { useStyles } from '@/theme';

import { useOpenLink } from '../../hooks/useOpenLink';
import { isShortEmojiText } from '../../utils/isShortEmojiText';
import { splitLinks, splitTruncatedLinks } from '../../utils/splitLinks';
import { createStyles } from './styles/MessageText.styles';

const COLLAPSED_TEXT_LENGTH = 1000;

export function MessageText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();
  // Holds the text instead of a boolean, because the list recycles this component.
  const [expandedText, setExpandedText] = useState<string | null>(null);
  const isCollapsed = text.length > COLLAPSED_TEXT_LENGTH && expandedText !== text;
  const segments = useMemo(
    () => (isCollapsed ? splitTruncatedLinks(text, COLLAPSED_TEXT_LENGTH) : splitLinks(text)),
    [text, isCollapsed],
  );

  if (!text) return null;
  return (
    <Text align="auto" style={[styles.text, isShortEmojiText(text) && styles.largeEmoji]}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="secure"
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
      {isCollapsed && (
        <Text
          role="button"
          variant="bodyStrong"
          color="primary"
          onPress={() => setExpandedText(text)}
        >
          {t('message.readMore')}
        </Text>
      )}
    </Text>
  );
}
