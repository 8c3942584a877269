import { act, screen } from '@testing-library/react-native';
import * as Audio from 'expo-audio';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/shared/components';
import { MAX_VOICE_DURATION_MS } from '@/shared/utils/messageLimits';

import { createTestConversation } from '../../../../../testing/chatFactories';
import { createMockMediaFiles } from '../../../../../testing/mockMediaFiles';
import { connectedRealtime, createMockMessaging } from '../../../../../testing/mockMessaging';
import { renderScreen } from '../../../../../testing/render';
import { pressButton } from '../../../../../testing/pressButton';
import { useInterruptVoiceRecording } from '../../hooks/useRecordingInterruptions';
import { ConversationScreen } from '../../screens/ConversationScreen';

const RECORDING_URI = 'file:///cache/recording.m4a';

function ConversationWithCallTrigger(props: ScreenProps<'Conversation'>) {
  const interruptRecording = useInterruptVoiceRecording();
  return (
    <>
      <ConversationScreen {...props} />
      <Button label="Simulate call" onPress={interruptRecording} />
    </>
  );
}

async function fireTouch(eventName: string, touch = {}) {
  const nativeEvent = { pageX: 350, pageY: 800, timestamp: 0, ...touch };
  await act(async () =>
    screen.getByLabelText('Record a voice message').props[eventName]({ nativeEvent }),
  );
}

async function holdRecordButton({ durationMillis = 20_000, granted = true } = {}) {
  const recorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis, metering: -25 }),
  };
  (Audio.useAudioRecorder as jest.Mock).mockReturnValue(recorder);
  (Audio.getRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (Audio.requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  const messaging = createMockMessaging();
  messaging.drafts.saveRecording.mockImplementation(async (_id, { file, ...fields }) => {
    const voiceDraft = { ...fields, attachment: { id: 'attachment-1', ...file } };
    messaging.updateData(
      { conversations: [createTestConversation({ voiceDraft })] },
      'conversation:conversation-1',
    );
  });
  const mediaFiles = createMockMediaFiles();
  await renderScreen(ConversationWithCallTrigger, {
    params: { conversationId: 'conversation-1' },
    platform: { mediaFiles },
    services: { messaging, realtime: connectedRealtime },
  });
  await fireTouch('onResponderGrant');
  return { drafts: messaging.drafts, mediaFiles };
}

function expectDraft(expectedDuration: string) {
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByText(expectedDuration)).toBeOnTheScreen();
}

describe('voice recording', () => {
  it('sends on release', async () => {
    const { drafts } = await holdRecordButton();

    await fireTouch('onResponderRelease', { timestamp: 20_000 });

    expect(drafts.saveRecording.mock.calls[0][1]).toMatchObject({
      kind: 'voice',
      durationMs: 20_000,
      file: { uri: RECORDING_URI },
    });
    expect(drafts.sendRecording).toHaveBeenCalledWith('conversation-1', {});
  });

  it('deletes the recording on a sideways slide', async () => {
    const { drafts, mediaFiles } = await holdRecordButton();

    await fireTouch('onResponderMove', { pageX: 200 });

    expect(drafts.saveRecording).not.toHaveBeenCalled();
    expect(mediaFiles.deleteCachedFile).toHaveBeenCalledWith(RECORDING_URI);
  });

  it.each([
    ['an upward slide', 'onResponderMove', { pageY: 700 }],
    ['a tap', 'onResponderRelease', { timestamp: 100 }],
  ])('locks on %s', async (_gesture, eventName, touch) => {
    await holdRecordButton();

    await fireTouch(eventName, touch);

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it('keeps the recording as a draft when a call interrupts it', async () => {
    await holdRecordButton();

    await pressButton('Simulate call');

    expectDraft('0:20');
  });

  it('sends nothing after an accidental press', async () => {
    const { drafts } = await holdRecordButton({ durationMillis: 400 });

    await fireTouch('onResponderRelease', { timestamp: 400 });

    expect(drafts.sendRecording).not.toHaveBeenCalled();
  });

  it('stops at 15 minutes and keeps a draft', async () => {
    await holdRecordButton({ durationMillis: MAX_VOICE_DURATION_MS + 50 });

    await screen.findByText('Voice messages can be up to 15 minutes long.');

    expectDraft('15:00');
  });

  it('keeps a draft when sending fails', async () => {
    const { drafts } = await holdRecordButton();
    drafts.sendRecording.mockRejectedValue({ code: 'send_restricted' });

    await fireTouch('onResponderRelease', { timestamp: 20_000 });

    expectDraft('0:20');
  });

  it('explains a denied microphone permission', async () => {
    await holdRecordButton({ granted: false });

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });
});
