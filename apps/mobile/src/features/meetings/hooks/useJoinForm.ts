import { useStore } from 'jotai';
import { startTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MediaHandle } from '@/platform/mediaEngine';
import {
  useApiForm,
  useAppNavigation,
  useAppServices,
  useSession,
  type ApiForm,
} from '@/shared/hooks';
import { ApiError } from '@/shared/services/api';
import type { MeetingAddress, MeetingPreview } from '@/shared/services/meetings';
import { LANGUAGE_CODES } from '@/shared/utils';
import { MAX_GUEST_NAME_LENGTH } from '@/shared/utils/meetingLimits';
import { createNameSchema } from '@/shared/utils/schemas';

import { guestNameAtom } from '../state';

const REFUSAL_CODES = [
  'e2ee_requires_account',
  'guests_not_allowed',
  'meeting_cancelled',
  'meeting_ended',
  'meeting_full',
  'meeting_not_found',
  'participant_removed',
  'relay_unavailable',
];
const JOIN_ROUTE_NAMES = ['JoinMeeting', 'PreJoin', 'MeetingRoom', 'MeetingChat'];

const joinSchema = z.object({
  guest_name: createNameSchema(MAX_GUEST_NAME_LENGTH),
  caption_lang: z.enum(LANGUAGE_CODES),
  spoken_lang: z.enum(LANGUAGE_CODES),
});

export type JoinValues = z.infer<typeof joinSchema>;

interface JoinTarget {
  address: MeetingAddress;
  preview: MeetingPreview;
  previewMedia: MediaHandle;
}

/** An error with a screen of its own goes to `onRefusal`. Any other stays in the form. */
export function useJoinForm(
  target: JoinTarget,
  onRefusal: (error: Error) => void,
): ApiForm<JoinValues> {
  const { t, i18n } = useTranslation('meetings');
  const { meetings } = useAppServices();
  const navigation = useAppNavigation();
  const accountSession = useSession();
  const account = 'account' in accountSession ? accountSession.account : null;
  const store = useStore();
  const phoneLanguage = LANGUAGE_CODES.find((code) => i18n.language.startsWith(code)) ?? 'en';

  const form = useApiForm({
    schema: joinSchema,
    defaultValues: {
      guest_name: account?.display_name ?? store.get(guestNameAtom),
      caption_lang: account?.caption_language ?? phoneLanguage,
      spoken_lang: account?.spoken_language ?? phoneLanguage,
    },
    onSubmit: async (profile) => {
      const notification = { title: t('room.notificationTitle'), body: t('room.notificationBody') };
      if (!account) store.set(guestNameAtom, profile.guest_name);
      try {
        await meetings.joinMeeting({ ...target, profile, notification });
      } catch (error) {
        if (error instanceof ApiError && REFUSAL_CODES.includes(error.code))
          return onRefusal(error);
        throw error;
      }
      // The user can close the screen while the request is in flight.
      if (!navigation.isFocused()) return meetings.leaveMeeting();
      navigation.dispatch(({ routes }) => {
        const keptRoutes = routes.filter(({ name }) => !JOIN_ROUTE_NAMES.includes(name));
        const payload = {
          index: keptRoutes.length,
          routes: [...keptRoutes, { name: 'MeetingRoom' }],
        };
        return { type: 'RESET', payload };
      });
    },
  });
  // As a transition, the pending state renders after the request is sent.
  return { ...form, submit: () => startTransition(form.submit) };
}
