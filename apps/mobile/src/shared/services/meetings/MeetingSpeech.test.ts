import { MeetingSpeech } from './MeetingSpeech';

const AVAILABLE_STATUS = {
  transcription: 'available',
  interpretation: 'available',
  interpretation_track: 'interpretation:fr',
  interpreted_languages: ['en'],
};

function createSpeech(meetingFields = { ai_interpretation: true }) {
  const self = { id: 'self', meeting_id: 'meeting', spoken_lang: 'fr', interpret_lang: 'fr' };
  const roster = {
    self,
    meeting: { id: 'meeting', ...meetingFields },
    getParticipants: () => [self, { id: 'english-speaker', spoken_lang: 'en' }],
  };
  const api = { getStatus: jest.fn(async () => AVAILABLE_STATUS) };
  const media = { execute: jest.fn(async () => undefined) };
  return { api, media, speech: new MeetingSpeech({ api, media, roster, onError: jest.fn() }) };
}

function applyCaptions(speech: MeetingSpeech, ...entries: [id: string, text: string][]) {
  for (const [id, text] of entries) speech.applyCaption({ id, text, meeting_id: 'meeting' });
  return speech.getSnapshot().captions.map(({ text }) => text);
}

function refreshStatus(speech: MeetingSpeech) {
  speech.refreshStatus();
  return new Promise<void>(speech.subscribe);
}

describe('captions', () => {
  it('replaces interim text in place', () => {
    const { speech } = createSpeech();

    const texts = applyCaptions(speech, ['a', 'We will'], ['b', 'Yes'], ['a', 'We will go.']);

    expect(texts).toEqual(['We will go.', 'Yes']);
  });

  it('removes a caption whose final text is empty', () => {
    expect(applyCaptions(createSpeech().speech, ['a', 'If'], ['a', ''])).toEqual([]);
  });

  it('ignores a caption of another meeting', () => {
    const { speech } = createSpeech();

    speech.applyCaption({ id: 'a', text: 'Hello', meeting_id: 'other' });

    expect(speech.getSnapshot().captions).toEqual([]);
  });
});

describe('interpretation', () => {
  it('lowers only the speakers who are interpreted', async () => {
    const { speech, media } = createSpeech();

    await refreshStatus(speech);

    expect(media.execute).toHaveBeenLastCalledWith({
      type: 'setAgentAudio',
      trackName: 'interpretation:fr',
      loweredIdentities: ['english-speaker'],
    });
  });

  it('restores the volume when it becomes unavailable', async () => {
    const { speech, media, api } = createSpeech();
    await refreshStatus(speech);
    api.getStatus.mockResolvedValue({ ...AVAILABLE_STATUS, interpretation: 'unavailable' });

    await refreshStatus(speech);

    expect(media.execute).toHaveBeenLastCalledWith({
      type: 'setAgentAudio',
      trackName: null,
      loweredIdentities: [],
    });
  });

  it('requests no status while AI is off', () => {
    const { speech, api } = createSpeech({ ai_interpretation: false });

    speech.applyRosterChange();

    expect(api.getStatus).not.toHaveBeenCalled();
  });
});
