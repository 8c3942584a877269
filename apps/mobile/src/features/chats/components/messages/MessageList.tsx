import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';

import { IconButton } from '@/shared/components';
import { useMessaging } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useConversationView } from '../../hooks/useConversationView';
import { useMessageWindow } from '../../hooks/useMessageWindow';
import type { MessageLayout } from '../../utils/layoutMessages';
import { MessageRow } from './MessageRow';
import { NoticeChip } from './NoticeChip';
import { createStyles } from './styles/MessageList.styles';

const HIGHLIGHT_DURATION_MS = 1500;
/** The list follows new messages while it is within this fraction of its height from the end. */
const AUTOSCROLL_THRESHOLD = 0.25;

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
}

interface ScrollState {
  windowKey: number;
  /** `null` until the list reports its scroll position. */
  isAtLatest: boolean | null;
}

interface MessageListProps {
  isGroup: boolean;
  canSend: boolean;
  initialMessageId: string | undefined;
}

export const MessageList = memo(function MessageList({
  isGroup,
  canSend,
  initialMessageId,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { queries } = useMessaging();
  const { conversationId, listRef } = useConversationView();
  const flashListRef = useRef<FlashListRef<MessageLayout>>(null);
  const [firstUnreadId, setFirstUnreadId] = useState(() =>
    queries.getFirstUnreadMessageId(conversationId),
  );
  const [highlightedId, setHighlightedId] = useState(initialMessageId);
  const { rows, anchorMessageId, windowKey, hasOlder, hasNewer, loadOlder, loadNewer, moveWindow } =
    useMessageWindow(conversationId, initialMessageId ?? firstUnreadId ?? undefined);
  const anchorIndex = rows.findIndex(({ id }) => id === anchorMessageId);

  // Tagged with windowKey, because a replaced list can still deliver scroll events.
  const [scrollState, setScrollState] = useState<ScrollState>({ windowKey, isAtLatest: null });
  const isAtLatest = scrollState.windowKey === windowKey ? scrollState.isAtLatest : null;
  const setIsAtLatest = (value: boolean | null): void => {
    if (value !== isAtLatest) setScrollState({ windowKey, isAtLatest: value });
  };

  const jumpToMessage = (messageId?: string): void => {
    setFirstUnreadId(null);
    setHighlightedId(messageId);
    setIsAtLatest(null);
    moveWindow(messageId);
  };

  const scrollToMessage = (messageId?: string): void => {
    const index = rows.findIndex(({ id }) => id === messageId);
    if (index >= 0) {
      setHighlightedId(messageId);
      setIsAtLatest(null);
      void flashListRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    } else if (messageId === undefined && !hasNewer) {
      setFirstUnreadId(null);
      setIsAtLatest(true);
      flashListRef.current?.scrollToEnd({ animated: true });
    } else {
      jumpToMessage(messageId);
    }
  };
  useImperativeHandle(listRef, () => ({ jumpToMessage, scrollToMessage }));

  // FlashList's own autoscroll misses a row that is measured, or grows, during its animation.
  const followLatestMessage = (): void => {
    if (isAtLatest) flashListRef.current?.scrollToEnd({ animated: false });
  };

  useEffect(() => {
    if (highlightedId === undefined) return;
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const encryptionNotice = <NoticeChip icon="lock-closed" text={t('conversation.encrypted')} />;
  if (rows.length === 0)
    return <View style={[styles.container, styles.content]}>{encryptionNotice}</View>;

  return (
    <View role="list" style={styles.container}>
      <FlashList
        // A new window shares no scroll position with the previous one.
        key={windowKey}
        ref={flashListRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && !hasOlder && encryptionNotice}
            <MessageRow
              messageId={item.id}
              isFirstOfDay={item.isFirstOfDay}
              isFirstOfCluster={item.isFirstOfCluster}
              isFirstUnread={item.id === firstUnreadId}
              isHighlighted={item.id === highlightedId}
              isGroup={isGroup}
              canSend={canSend}
            />
          </>
        )}
        initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={loadOlder}
        onEndReached={loadNewer}
        onScroll={({ nativeEvent }) => setIsAtLatest(!hasNewer && isScrolledToEnd(nativeEvent))}
        onContentSizeChange={followLatestMessage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {(hasNewer || isAtLatest === false) && (
        <IconButton
          icon="chevron-down"
          label={t('conversation.scrollToLatest')}
          color="textMuted"
          backgroundColor="incomingBubble"
          size={40}
          iconSize={20}
          onPress={scrollToMessage}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
});
