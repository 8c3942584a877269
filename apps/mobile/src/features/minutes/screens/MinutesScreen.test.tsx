import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderScreen } from '../../../../testing/render';
import { MinutesScreen } from './MinutesScreen';

const POINT = {
  id: 1,
  section: 'action',
  speaker_name: 'Kenji Sato',
  at_sec: 1998,
  flagged: false,
  text: 'Je commande les barrières.',
  text_lang: 'fr',
  original_text: 'I will order the barriers.',
  original_lang: 'en',
};
const MINUTES = {
  status: 'ready',
  title: 'Cross-border planning',
  started_at: '2027-01-08T09:00:00Z',
  ended_at: '2027-01-08T09:48:00Z',
  attendee_count: 9,
  languages: ['en', 'fr'],
  lang: 'fr',
  points: [POINT],
};

async function renderMinutes(overrides = {}) {
  const http = {
    get: jest.fn(async () => ({ data: { ...MINUTES, ...overrides } })),
    post: jest.fn(),
  };
  const meetings = { getSnapshot: () => ({ context: { preview: { id: 'meeting' }, http } }) };
  await renderScreen(MinutesScreen, {
    params: { meetingId: 'meeting' },
    appServices: { meetings },
  });
  return http;
}

describe('MinutesScreen', () => {
  it('shows the original sentence beside a translation', async () => {
    await renderMinutes();

    expect(await screen.findByText('I will order the barriers.')).toBeOnTheScreen();
  });

  it('labels a point that could not be translated', async () => {
    await renderMinutes({ points: [{ ...POINT, text_lang: 'en' }] });

    expect(await screen.findByText('Not translated · English')).toBeOnTheScreen();
  });

  it('lays out Arabic text right to left', async () => {
    await renderMinutes({ lang: 'ar', points: [{ ...POINT, text: 'مرحبا', text_lang: 'ar' }] });

    expect(await screen.findByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('keeps speaker, time and flag in the shared text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderMinutes({ points: [{ ...POINT, flagged: true }] });

    fireEvent.press(await screen.findByRole('button', { name: 'Share minutes' }));

    expect(share.mock.calls[0][0].message).toContain(
      'Actions\n• 33:18 Kenji Sato: Je commande les barrières. [Unclear – check recording/notes]',
    );
  });

  it('says so when nothing was said', async () => {
    await renderMinutes({ points: [] });

    expect(await screen.findByText('Nothing was said')).toBeOnTheScreen();
  });

  it('shows progress after a failed generation is retried', async () => {
    const http = await renderMinutes({ status: 'failed', points: [] });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    http.get.mockResolvedValue({ data: { ...MINUTES, status: 'generating', points: [] } });

    fireEvent.press(retryButton);

    expect(await screen.findByText('Writing the minutes')).toBeOnTheScreen();
    expect(http.post).toHaveBeenCalledWith('/meetings/meeting/minutes/retry');
  });
});
