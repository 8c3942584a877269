import { isAiEnabled } from '@/shared/utils/isAiEnabled';

import type { Schemas } from '../api';
import type { SpeechApi } from '../api/speech';
import type { MediaSession } from '../media';
import type { Roster } from './Roster';
import { SnapshotStore } from './SnapshotStore';

const MAX_CAPTION_COUNT = 2000;

export type Caption = Schemas['Caption'];

export interface MeetingSpeechState {
  /** In the order in which the utterances began. They are stored nowhere else on the phone. */
  captions: Caption[];
  status: Schemas['SpeechStatus'];
}

interface MeetingSpeechOptions {
  api: Pick<SpeechApi, 'getStatus'>;
  media: Pick<MediaSession, 'execute'>;
  roster: Pick<Roster, 'meeting' | 'self' | 'getParticipants'>;
  onError: (error: unknown) => void;
}

const INITIAL_STATUS: MeetingSpeechState['status'] = {
  transcription: 'starting',
  interpretation: 'starting',
  interpretation_track: null,
  interpreted_languages: [],
};

/** Collects captions, and selects the interpretation track that this participant hears. */
export class MeetingSpeech extends SnapshotStore<MeetingSpeechState> {
  private settingsKey = '';
  private audioKey = JSON.stringify([null, []]);
  private requestCount = 0;

  constructor(private readonly options: MeetingSpeechOptions) {
    super({ captions: [], status: INITIAL_STATUS });
  }

  readonly applyCaption = (caption: Caption): void => {
    if (caption.meeting_id !== this.options.roster.self.meeting_id) return;
    const captions = [...this.getSnapshot().captions];
    const index = captions.findLastIndex(({ id }) => id === caption.id);
    // Empty final text withdraws interim text that was noise.
    captions.splice(index < 0 ? captions.length : index, 1, ...(caption.text ? [caption] : []));
    this.setSnapshot({ ...this.getSnapshot(), captions: captions.slice(-MAX_CAPTION_COUNT) });
  };

  readonly refreshStatus = (): void => {
    this.fetchStatus().catch(this.options.onError);
  };

  applyRosterChange(): void {
    const { meeting, self } = this.options.roster;
    const settingsKey = [meeting?.updated_at, self.interpret_lang, self.spoken_lang].join();
    if (settingsKey !== this.settingsKey) this.refreshStatus();
    this.settingsKey = settingsKey;
    this.selectAudio();
  }

  private async fetchStatus(): Promise<void> {
    const { meeting } = this.options.roster;
    if (!meeting || !isAiEnabled(meeting)) return;
    const requestNumber = ++this.requestCount;
    const status = await this.options.api.getStatus(meeting.id);
    if (requestNumber !== this.requestCount) return;
    this.setSnapshot({ ...this.getSnapshot(), status });
    this.selectAudio();
  }

  /** Lowers only the speakers who are interpreted; the others would have nothing over them. */
  private selectAudio(): void {
    const { roster, media, onError } = this.options;
    const { status } = this.getSnapshot();
    const isActive = roster.meeting?.ai_interpretation && status.interpretation === 'available';
    const trackName = isActive ? status.interpretation_track : null;
    const loweredIdentities = roster
      .getParticipants()
      .filter(({ spoken_lang }) => trackName && status.interpreted_languages.includes(spoken_lang))
      .map(({ id }) => id);

    const audioKey = JSON.stringify([trackName, loweredIdentities]);
    if (audioKey === this.audioKey) return;
    this.audioKey = audioKey;
    media.execute({ type: 'setAgentAudio', trackName, loweredIdentities }).catch(onError);
  }
}
