import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import {
  useAccountServices,
  useApiForm,
  useAppNavigation,
  useDiscardGuard,
  type ApiForm,
} from '@/shared/hooks';
import { editMeeting, scheduleMeeting, type MeetingDetails } from '@/shared/services/meetings';
import type { Profile } from '@/shared/services/messaging/models';
import { MAX_MEETING_TITLE_LENGTH } from '@/shared/utils/meetingLimits';
import { createNameSchema } from '@/shared/utils/schemas';
import { toProfile } from '@/shared/utils/toProfile';
import { formatWallClock } from '@/shared/utils/wallClock';

import { MEETINGS_QUERY_KEY } from './useMeetingQueries';

const HALF_HOUR_MS = 30 * 60_000;

export const RECURRENCES = ['none', 'daily', 'weekly'] as const;

const scheduleSchema = z.object({
  title: createNameSchema(MAX_MEETING_TITLE_LENGTH, 'title_required'),
  start_date: z.string(),
  start_time: z.string(),
  time_zone: z.string(),
  duration_min: z.number(),
  recurrence: z.enum(RECURRENCES),
  occurrence_count: z.number(),
  e2ee: z.boolean(),
  waiting_room: z.boolean(),
  include_following: z.boolean(),
  invitees: z.array(z.custom<Profile>()),
});

export type ScheduleValues = z.infer<typeof scheduleSchema>;

function getDefaultValues(details?: MeetingDetails): ScheduleValues {
  const nextHalfHour = formatWallClock(
    new Date(Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS),
  );
  const meeting = details?.meeting;
  return {
    title: meeting?.title ?? '',
    start_date: details?.start_date ?? nextHalfHour.date,
    start_time: details?.start_time ?? nextHalfHour.time,
    time_zone: meeting?.time_zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    duration_min: meeting?.duration_min ?? 30,
    recurrence: meeting?.recurrence ?? 'none',
    occurrence_count: 10,
    e2ee: meeting?.e2ee ?? false,
    waiting_room: meeting?.waiting_room ?? false,
    include_following: false,
    invitees: details?.invitees.map(toProfile) ?? [],
  };
}

/** Schedules a meeting or, given `details`, edits it. */
export function useScheduleForm(details?: MeetingDetails): ApiForm<ScheduleValues> {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() => getDefaultValues(details));
  const form = useApiForm({
    schema: scheduleSchema,
    defaultValues,
    onSubmit: async ({ invitees, ...values }) => {
      const plan = { ...values, invitee_ids: invitees.map((invitee) => invitee.id) };
      const { meeting } = await (details
        ? editMeeting(services, details.meeting.id, plan)
        : scheduleMeeting(services, plan));
      await queryClient.invalidateQueries({ queryKey: MEETINGS_QUERY_KEY });
      navigation.popTo('MeetingDetails', { meetingId: meeting.id });
    },
  });
  useDiscardGuard(form.isDirty);
  return form;
}
