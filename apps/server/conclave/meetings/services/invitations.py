from collections.abc import Iterable
from functools import partial

from celery import shared_task
from django.core.mail import EmailMultiAlternatives
from django.db import transaction

from conclave.accounts.models import User
from conclave.common.mail import queue_mail, render_mail
from conclave.meetings.ical import CalendarMethod, build_calendar
from conclave.meetings.models import Meeting


def mail_invitation(*, occurrences: list[Meeting], recipients: Iterable[User]) -> None:
    _queue_calendar_mail(occurrences, recipients, "meetings/mail/invitation.txt", "REQUEST")


def mail_update(*, occurrences: list[Meeting], recipients: Iterable[User]) -> None:
    _queue_calendar_mail(occurrences, recipients, "meetings/mail/update.txt", "REQUEST")


def mail_cancellation(*, occurrences: list[Meeting], recipients: Iterable[User]) -> None:
    _queue_calendar_mail(occurrences, recipients, "meetings/mail/cancellation.txt", "CANCEL")


def mail_reminder(*, meeting: Meeting, recipients: Iterable[User]) -> None:
    for recipient in filter(_can_receive_mail, recipients):
        queue_mail(
            recipient=recipient,
            template_name="meetings/mail/reminder.txt",
            context={"meeting": meeting},
        )


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=8)
def deliver_calendar_mail(
    *, meeting_ids: list[str], recipient_id: str, template_name: str, method: CalendarMethod
) -> None:
    recipient = User.objects.get(id=recipient_id)
    meetings = Meeting.objects.filter(id__in=meeting_ids).select_related("host")
    occurrences = list(meetings.order_by("original_start_at"))
    calendar = build_calendar(occurrences=occurrences, attendee=recipient, method=method)
    subject, body = render_mail(
        recipient=recipient, template_name=template_name, context={"meeting": occurrences[0]}
    )
    message = EmailMultiAlternatives(subject=subject, body=body, to=[recipient.email])
    # Outlook reads the alternative part; other mail clients offer the attachment.
    message.attach_alternative(calendar, f"text/calendar; method={method}")
    message.attach("invite.ics", calendar.encode(), "application/ics")
    message.send()


def _queue_calendar_mail(
    occurrences: list[Meeting],
    recipients: Iterable[User],
    template_name: str,
    method: CalendarMethod,
) -> None:
    for recipient in filter(_can_receive_mail, recipients):
        queue_delivery = partial(
            deliver_calendar_mail.delay,
            meeting_ids=[str(occurrence.id) for occurrence in occurrences],
            recipient_id=str(recipient.id),
            template_name=template_name,
            method=method,
        )
        transaction.on_commit(queue_delivery)


def _can_receive_mail(user: User) -> bool:
    # An unconfirmed address may belong to a third party, and the mail holds the invite link.
    return user.is_active and user.is_email_confirmed
