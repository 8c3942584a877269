import { eq } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { decodeBase64 } from '../../crypto/encoding';
import type { SignedDevice } from '../../crypto/identity';
import { catchProtocolError } from '../../crypto/primitives';
import { receivedEnvelopes } from '../../database/schema';
import { SerialQueue } from '../../session/SerialQueue';
import type { MessagingContext } from '../context';
import { saveSenderKey } from '../keys/groupKeys';
import { fetchIdentities, findSignedDevice } from '../keys/identities';
import { adoptReceivedKeys, stageReceivedKeys } from '../keys/ownDevices';
import type { EnvelopePayload } from '../payloads';
import { mergePreference } from '../preferences/preferenceSync';
import type { Secrets } from '../Secrets';
import { decryptEnvelope } from './envelopes';
import { receiveResend } from './receiveMessage';
import type { SessionRepair } from './SessionRepair';

const ACKNOWLEDGEMENT_DELAY_MS = 1000;
const MAX_ACKNOWLEDGEMENT_SIZE = 1000;

/** Receives the envelopes that are addressed to this device. */
export class Mailbox {
  private readonly queue = new SerialQueue();
  private readonly unacknowledgedIds = new Set<string>();

  constructor(
    private readonly context: MessagingContext,
    private readonly secrets: Secrets,
    private readonly repair: SessionRepair,
  ) {}

  handleEnvelope(envelope: Schemas['Envelope']): void {
    const { jobs } = this.context;
    jobs.schedule(`envelope:${envelope.id}`, async () => {
      await this.queue.run(() => this.processEnvelope(envelope));
      jobs.schedule(
        'envelopeAcknowledgement',
        () => this.acknowledgeEnvelopes(),
        ACKNOWLEDGEMENT_DELAY_MS,
      );
    });
  }

  /** Processes every envelope that the server holds. */
  drain(): Promise<void> {
    const { api, jobs } = this.context;
    return this.queue.run(async () => {
      let page: Schemas['PaginatedEnvelopeList'];
      do {
        page = await jobs.waitUnlessStopped(api.messaging.listEnvelopes());
        for (const envelope of page.results) await this.processEnvelope(envelope);
        await this.acknowledgeEnvelopes();
      } while (page.next_cursor);
    });
  }

  private async acknowledgeEnvelopes(): Promise<void> {
    while (this.unacknowledgedIds.size > 0) {
      const ids = [...this.unacknowledgedIds].slice(0, MAX_ACKNOWLEDGEMENT_SIZE);
      await this.context.realtime.request('envelope.ack', { ids });
      for (const id of ids) this.unacknowledgedIds.delete(id);
    }
  }

  private async processEnvelope(envelope: Schemas['Envelope']): Promise<void> {
    const { context } = this;
    const { id, sender_id: senderId, sender_device_id: deviceId } = envelope;
    if (!context.sql.select().from(receivedEnvelopes).where(eq(receivedEnvelopes.id, id)).get()) {
      if (!findSignedDevice(context, senderId, deviceId))
        await fetchIdentities(context, [senderId]);
      const sender = findSignedDevice(context, senderId, deviceId);
      if (sender) context.transactions.run(() => this.receiveEnvelope(sender, envelope));
    }
    await adoptReceivedKeys(context);
    this.unacknowledgedIds.add(id);
  }

  private receiveEnvelope(sender: SignedDevice, { id, ciphertext }: Schemas['Envelope']): void {
    const { context } = this;
    context.sql.insert(receivedEnvelopes).values({ id, receivedAt: Date.now() }).run();
    const payload = catchProtocolError(() =>
      decryptEnvelope(context, sender, id, decodeBase64(ciphertext)),
    );
    if (payload) catchProtocolError(() => this.applyPayload(sender, payload));
    else this.repair.requestEnvelope(sender, id);
  }

  private applyPayload(sender: SignedDevice, payload: EnvelopePayload): void {
    const { context } = this;
    const isOwnDevice = sender.userId === context.userId;
    switch (payload.type) {
      case 'senderKey':
        return saveSenderKey(
          context,
          payload.conversationId,
          sender,
          decodeBase64(payload.distribution),
        );
      case 'retryRequest':
        return this.repair.answerRetryRequest(sender, payload.ids);
      case 'resend':
        return receiveResend(context, sender, payload);
      case 'secret':
        return context.transactions.runAfterCommit(() =>
          this.secrets.receiveSecret(sender, payload),
        );
      case 'preferences':
        if (isOwnDevice) payload.changes.forEach((change) => mergePreference(context, change));
        return;
      case 'accountKey':
        if (isOwnDevice)
          stageReceivedKeys(context, { accountSeed: decodeBase64(payload.seed), archiveKey: null });
        return;
      case 'archiveKey':
        if (isOwnDevice)
          stageReceivedKeys(context, {
            archiveKey: { backupId: payload.backupId, key: decodeBase64(payload.key) },
          });
    }
  }
}
