"""iCalendar (RFC 5545) messages for invitations, updates and cancellations (RFC 5546)."""

from datetime import timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone, translation
from icalendar import Alarm, Calendar, Event

from conclave.accounts.models import User
from conclave.meetings.models import Meeting

CalendarMethod = Literal["REQUEST", "CANCEL"]


def build_calendar(*, occurrences: list[Meeting], attendee: User, method: CalendarMethod) -> str:
    """Returns one event per occurrence, since each has its own link."""
    first, last = occurrences[0], occurrences[-1]
    is_recurring = first.recurrence != Meeting.Recurrence.NONE
    calendar = Calendar()
    calendar.add("prodid", "-//Conclave//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)

    # Only the first message defines the series; later ones override single occurrences.
    if is_recurring and first.calendar_sequence == 0:
        series = _build_event(first, attendee, method)
        series.add("rrule", {"freq": first.recurrence, "count": len(occurrences)})
        calendar.add_component(series)
    for occurrence in occurrences:
        event = _build_event(occurrence, attendee, method)
        if is_recurring:
            time_zone = ZoneInfo(occurrence.time_zone)
            event.add("recurrence-id", occurrence.original_start_at.astimezone(time_zone))
        calendar.add_component(event)

    margin = timedelta(days=366)
    calendar.add_missing_timezones(
        first_date=first.start_at.date() - margin, last_date=last.start_at.date() + margin
    )
    return calendar.to_ical().decode()


def _build_event(meeting: Meeting, attendee: User, method: CalendarMethod) -> Event:
    event = Event()
    event.add("uid", f"{meeting.series_id}@{settings.PUBLIC_HOSTNAME}")
    event.add("sequence", meeting.calendar_sequence)
    event.add("dtstamp", timezone.now())
    event.add("dtstart", meeting.local_start)
    event.add("dtend", meeting.end_at.astimezone(ZoneInfo(meeting.time_zone)))
    event.add("summary", meeting.title)
    event.add("organizer", f"mailto:{meeting.host.email}", {"CN": meeting.host.display_name})
    event.add("attendee", f"mailto:{attendee.email}", {"CN": attendee.display_name})
    if method == "CANCEL":
        event.add("status", "CANCELLED")
        return event
    event.add("location", meeting.invite_url)
    event.add("url", meeting.invite_url)
    with translation.override(attendee.interface_language):
        description = translation.gettext("Join: %(url)s\nMeeting code: %(code)s")
    event.add("description", description % {"url": meeting.invite_url, "code": meeting.code})
    alarm = Alarm()
    alarm.add("action", "DISPLAY")
    alarm.add("description", meeting.title)
    alarm.add("trigger", timedelta(minutes=-10))
    event.add_component(alarm)
    return event
