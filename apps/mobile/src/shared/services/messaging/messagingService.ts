import { Activity } from './Activity';
import { createContactCommands } from './commands/contactCommands';
import { createConversationCommands } from './commands/conversationCommands';
import { createDraftCommands } from './commands/draftCommands';
import { createMessageCommands } from './commands/messageCommands';
import type { MessagingContext } from './context';
import { Inbox } from './delivery/Inbox';
import { Mailbox } from './delivery/Mailbox';
import { Outbox } from './delivery/Outbox';
import { scheduleAllReceipts } from './delivery/receipts';
import { scheduleRetryRequests } from './delivery/retryRequests';
import { SessionRepair } from './delivery/SessionRepair';
import { hasMissedEvents, refreshBlockedContacts, synchronise } from './delivery/sync';
import { claimSuccessionIfDue, createGroupCommands } from './groups/groupCommands';
import { createKeySetup } from './keys/deviceList';
import { OwnDevices } from './keys/ownDevices';
import { schedulePrekeyCheck } from './keys/prekeys';
import type { IncomingMessage } from './models';
import { schedulePreferenceSync } from './preferences/preferenceSync';
import { createQueries } from './queries';
import { getIncomingMessage } from './queries/conversations';
import { Secrets } from './Secrets';
import { deleteExpiredMessages, deleteOldDeliveryRecords, SWEEP_INTERVAL_MS } from './store/expiry';
import { applyReadCursor } from './store/readState';
import type { MessagingService, Unsubscribe } from './types';

export function createMessagingService(context: MessagingContext): MessagingService {
  const { events, jobs, realtime } = context;
  const activity = new Activity(context);
  const secrets = new Secrets(context);
  const drainMailbox = (): Promise<void> => mailbox.drain();
  const inbox = new Inbox(context, drainMailbox);
  const mailbox = new Mailbox(
    context,
    secrets,
    new SessionRepair(context, secrets, (id) => inbox.catchUp(id)),
  );
  const outbox = new Outbox(context, inbox, drainMailbox);
  const devices = new OwnDevices(context, drainMailbox);
  let cleanups: Unsubscribe[] = [];

  function scheduleSync(): void {
    jobs.schedule('sync', () => synchronise(context, inbox, mailbox));
  }

  function handleConnectionChange(): void {
    if (realtime.getStatus() !== 'connected') return activity.clearAll();
    jobs.resume();
    scheduleSync();
    scheduleAllReceipts(context);
    scheduleRetryRequests(context);
    schedulePrekeyCheck(context);
    jobs.schedule('deviceList', async () => {
      await devices.reconcileDeviceList();
      schedulePreferenceSync(context);
    });
    jobs.schedule('cleanup', async () => deleteOldDeliveryRecords(context));
    activity.queryWatchedUsers();
  }

  function handleHeartbeat(): void {
    activity.queryWatchedUsers();
    jobs.schedule('syncCheck', async () => {
      if (await hasMissedEvents(context)) scheduleSync();
    });
  }

  function deleteExpiredData(): void {
    secrets.deleteExpiredSecrets();
    try {
      deleteExpiredMessages(context);
    } catch (error) {
      // An uncaught error in a timer ends the app. The next sweep tries again.
      console.warn('The sweep of expired messages failed.', error);
    }
  }

  function subscribeToEvents(): Unsubscribe[] {
    return [
      realtime.onStatusChange(handleConnectionChange),
      realtime.onHeartbeat(handleHeartbeat),
      realtime.on('message.new', (message) => {
        activity.clearTyping(message.conversation_id, message.sender_id);
        inbox.handleMessage(message);
      }),
      realtime.on('message.ack', (receipts) => inbox.handleReceipts(receipts)),
      realtime.on('envelope.new', (envelope) => mailbox.handleEnvelope(envelope)),
      realtime.on('presence', (presence) => activity.handlePresence(presence)),
      realtime.on('conversation.changed', ({ conversation_id: id }) =>
        jobs.schedule(`catchUp:${id}`, () => inbox.catchUp(id)),
      ),
      realtime.on('conversation.read', (status) =>
        jobs.schedule(`read:${status.id}:${status.read_sequence}`, async () =>
          applyReadCursor(context, status),
        ),
      ),
      realtime.on('blocks.changed', () =>
        jobs.schedule('blocks', () => refreshBlockedContacts(context)),
      ),
    ];
  }

  function onIncomingMessage(handler: (message: IncomingMessage) => void): Unsubscribe {
    function handleMessage(messageId: string): void {
      const message = getIncomingMessage(context, messageId);
      if (message) handler(message);
    }
    events.on('messageReceived', handleMessage);
    return () => events.off('messageReceived', handleMessage);
  }

  events.on('recipientsChanged', (conversationId) => {
    outbox.scheduleSending(conversationId);
    claimSuccessionIfDue(context, inbox, conversationId);
    schedulePreferenceSync(context);
  });

  return {
    keys: createKeySetup(context),
    devices,
    queries: createQueries(context),
    messages: createMessageCommands(context, outbox),
    conversations: createConversationCommands(context, outbox),
    drafts: createDraftCommands(context, outbox),
    groups: createGroupCommands(context, inbox),
    contacts: createContactCommands(context),
    activity,
    secrets,
    subscribe: context.transactions.subscribe,
    onIncomingMessage,
    onMessagesDismissed(handler) {
      events.on('messagesDismissed', handler);
      return () => events.off('messagesDismissed', handler);
    },
    synchronise: () => synchronise(context, inbox, mailbox),
    start() {
      const sweepTimer = setInterval(deleteExpiredData, SWEEP_INTERVAL_MS);
      cleanups = [...subscribeToEvents(), () => clearInterval(sweepTimer)];
      deleteExpiredData();
      handleConnectionChange();
    },
    async stop() {
      cleanups.forEach((cleanUp) => cleanUp());
      activity.clearAll();
      await jobs.stop();
    },
  };
}
