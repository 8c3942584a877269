"""Proxies that give an existing table a second console page."""

from conclave.accounts.models import User
from conclave.meetings.models import Meeting


class Applicant(User):
    class Meta:
        proxy = True
        verbose_name = "request to join"
        verbose_name_plural = "requests to join"


class MeetingQuality(Meeting):
    class Meta:
        proxy = True
        verbose_name = "meeting"
        verbose_name_plural = "call quality"
