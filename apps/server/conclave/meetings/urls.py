from django.urls import include, path

from conclave.meetings.views import hosting, links, room, schedule

meeting_patterns = [
    path("schedule", schedule.EditMeetingView.as_view()),
    path("cancel", schedule.CancelMeetingView.as_view()),
    path("join", room.JoinView.as_view()),
    path("guests", room.GuestJoinView.as_view()),
    path("attendance", room.AttendanceView.as_view()),
    path("connect", room.ConnectView.as_view()),
    path("quality", room.QualityReportView.as_view()),
    path("settings", hosting.MeetingSettingsView.as_view()),
    path("participants/<uuid:participant_id>/actions", hosting.ParticipantActionView.as_view()),
    path("participants/<uuid:participant_id>/reports", room.GuestReportView.as_view()),
    path("mute-all", hosting.MuteAllView.as_view()),
    path("end", hosting.EndMeetingView.as_view()),
]

urlpatterns = [
    path("meetings", schedule.MeetingListView.as_view()),
    path("meetings/instant", schedule.InstantMeetingView.as_view()),
    path("meetings/schedule", schedule.ScheduleView.as_view()),
    path("meetings/lookup", room.MeetingLookupView.as_view()),
    path("meetings/<uuid:meeting_id>", schedule.MeetingDetailsView.as_view()),
    path("meetings/<uuid:meeting_id>/", include(meeting_patterns)),
    path("time-zones", schedule.TimeZoneListView.as_view()),
    path("relay/webhook", room.RelayWebhookView.as_view()),
    path("j/<slug:invite_token>", links.render_invite_page),
    path(".well-known/apple-app-site-association", links.get_apple_association),
    path(".well-known/assetlinks.json", links.get_android_association),
]
