import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

type Details = Schemas['MeetingDetails'];
type Attendance = Schemas['Attendance'];

export interface MeetingsApi {
  listMeetings(params: {
    period: 'upcoming' | 'past';
    cursor?: string;
  }): Promise<Schemas['PaginatedMeetingList']>;
  getMeeting(id: string): Promise<Details>;
  createInstantMeeting(body: Schemas['InstantMeetingRequest']): Promise<Details>;
  scheduleMeeting(body: Schemas['ScheduleRequest']): Promise<Details>;
  editMeeting(id: string, body: Schemas['MeetingEditRequest']): Promise<Details>;
  cancelMeeting(id: string, body: Schemas['SeriesScopeRequest']): Promise<void>;
  listTimeZones(): Promise<Schemas['TimeZones']>;

  lookUpMeeting(body: Schemas['InviteRequest']): Promise<Schemas['MeetingPreview']>;
  joinMeeting(id: string, body: Schemas['JoinRequest']): Promise<Attendance>;
  joinAsGuest(id: string, body: Schemas['GuestJoinRequest']): Promise<Schemas['GuestAttendance']>;
  getAttendance(id: string): Promise<Attendance>;
  /** Like `getAttendance`, with a new relay token if the caller is admitted. */
  requestConnection(id: string): Promise<Attendance>;
  updateAttendance(
    id: string,
    body: Schemas['PatchedParticipantUpdateRequest'],
  ): Promise<Schemas['Participant']>;
  leaveWaitingRoom(id: string): Promise<void>;
  reportQuality(id: string, body: Schemas['CallQualityRequest']): Promise<void>;
  reportGuest(
    id: string,
    participantId: string,
    body: Schemas['GuestReportRequest'],
  ): Promise<void>;

  updateSettings(
    id: string,
    body: Schemas['PatchedMeetingSettingsRequest'],
  ): Promise<Schemas['LiveMeeting']>;
  manageParticipant(
    id: string,
    participantId: string,
    body: Schemas['ParticipantActionRequest'],
  ): Promise<void>;
  muteAll(id: string): Promise<void>;
  endMeeting(id: string): Promise<void>;
}

export function createMeetingsApi(http: AxiosInstance): MeetingsApi {
  const post = async <Result>(path: string, body?: object): Promise<Result> =>
    (await http.post(`/meetings/${path}`, body)).data;

  return {
    listMeetings: async (params) => (await http.get('/meetings', { params })).data,
    getMeeting: async (id) => (await http.get(`/meetings/${encodeURIComponent(id)}`)).data,
    createInstantMeeting: (body) => post('instant', body),
    scheduleMeeting: (body) => post('schedule', body),
    editMeeting: async (id, body) => (await http.put(`/meetings/${id}/schedule`, body)).data,
    cancelMeeting: (id, body) => post(`${id}/cancel`, body),
    listTimeZones: async () => (await http.get('/time-zones')).data,

    lookUpMeeting: (body) => post('lookup', body),
    joinMeeting: (id, body) => post(`${id}/join`, body),
    joinAsGuest: (id, body) => post(`${id}/guests`, body),
    getAttendance: async (id) => (await http.get(`/meetings/${id}/attendance`)).data,
    requestConnection: (id) => post(`${id}/connect`),
    updateAttendance: async (id, body) =>
      (await http.patch(`/meetings/${id}/attendance`, body)).data,
    leaveWaitingRoom: async (id) => (await http.delete(`/meetings/${id}/attendance`)).data,
    reportQuality: (id, body) => post(`${id}/quality`, body),
    reportGuest: (id, participantId, body) =>
      post(`${id}/participants/${participantId}/reports`, body),

    updateSettings: async (id, body) => (await http.patch(`/meetings/${id}/settings`, body)).data,
    manageParticipant: (id, participantId, body) =>
      post(`${id}/participants/${participantId}/actions`, body),
    muteAll: (id) => post(`${id}/mute-all`),
    endMeeting: (id) => post(`${id}/end`),
  };
}
