from django.db import models

from conclave.accounts.models import User
from conclave.contacts.models import Report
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
        verbose_name_plural = "measured meetings"


class ReportReview(models.Model):
    report = models.OneToOneField(Report, on_delete=models.CASCADE, related_name="review")
    reviewer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Reviewed by {self.reviewer}"
