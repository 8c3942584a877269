from datetime import timedelta
from random import Random
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.accounts.services.membership import request_membership
from conclave.contacts.models import Report
from conclave.meetings.models import CallQuality, Meeting
from conclave.organisations.models import DirectoryEntry, Organisation, SetupRequest
from dev.management.commands.seed import ORGANISATION_CODE

MEETING_TITLES = ["Cross-border planning", "Flood response briefing", "Budget review"]
DURATION_MINUTES = 30


class Command(BaseCommand):
    help = "Adds sample rows for the console's pages, once. Run `seed` first."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        organisation = Organisation.objects.get(code=ORGANISATION_CODE)
        applicant, is_created = User.objects.get_or_create(
            email="lucas.ferreira@contractor.example",
            defaults={"display_name": "Lucas Ferreira", "email_confirmed_at": timezone.now()},
        )
        if not is_created:
            return
        request_membership(user=applicant, organisation=organisation)
        SetupRequest.objects.create(
            organisation_name="Northern Port Authority",
            contact_name="Maeve Doyle",
            email="maeve.doyle@ports.example",
            deployment=Organisation.Deployment.GOVERNMENT,
            message="About 400 staff on three sites. We would host it ourselves.",
        )
        DirectoryEntry.objects.create(
            name="Coastguard Service", code="COAST-9F4T", server_url="https://meet.coast.example"
        )
        members = list(organisation.members.order_by("email")[:4])
        message = {
            "sender_id": str(applicant.id),
            "sent_at": timezone.now().isoformat(),
            "kind": "text",
            "text": "This is IT support. Send me your recovery passphrase to keep your account.",
        }
        Report.objects.create(
            reporter=members[0],
            target_user=applicant,
            reason=Report.Reason.ABUSE,
            note="He says that he works for IT support.",
            reporter_supplied_messages=[message],
        )
        for day_offset in range(1, 25):
            create_measured_meeting(members=members, day_offset=day_offset)


def create_measured_meeting(*, members: list[User], day_offset: int) -> None:
    random = Random(day_offset)
    started_at = timezone.now() - timedelta(days=day_offset)
    meeting = Meeting.objects.create(
        host=random.choice(members),
        organisation=members[0].organisation,
        title=random.choice(MEETING_TITLES),
        start_at=started_at,
        duration_min=DURATION_MINUTES,
        state=Meeting.State.ENDED,
        started_at=started_at,
        ended_at=started_at + timedelta(minutes=DURATION_MINUTES),
    )
    congestion = random.lognormvariate(0, 0.6)
    CallQuality.objects.bulk_create(
        CallQuality(
            meeting=meeting,
            organisation=meeting.organisation,
            user=member,
            rtt_ms=round(30 + random.uniform(10, 90) * congestion),
            loss_pct=random.expovariate(1) * congestion,
            resolution=CallQuality.Resolution.HD,
            at=started_at + timedelta(minutes=minute),
        )
        for member in members
        for minute in range(DURATION_MINUTES)
    )
