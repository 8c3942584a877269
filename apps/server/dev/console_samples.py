"""Sample rows for every page of the console. These people have no password and cannot sign in."""

from datetime import timedelta
from random import Random

import time_machine
from django.utils import timezone
from django.utils.text import slugify

from conclave.accounts.models import User
from conclave.accounts.services import lifecycle, membership
from conclave.audit.services import record_event
from conclave.contacts.models import Report
from conclave.devices.revocation import revoke_all_devices
from conclave.meetings.models import CallQuality, Meeting
from conclave.organisations.models import DirectoryEntry, Organisation, SetupRequest
from conclave.room_devices.models import RoomDevice

DEVICE_NAMES_BY_MEMBER = {
    "Bronwen Llewellyn": "iPhone 16",
    "Daniel Mensah": "Pixel 9",
    "Farida El-Sayed": "Galaxy S25",
    "Henrik Lindqvist": "iPhone 15 Pro",
    "Isabel Fernández de Córdoba y Villanueva": "iPhone SE",
    "Jonas Weber": "Fairphone 5",
    "Mei-Ling Chen": "Pixel 8a",
    "Oluwaseun Adeyemi": "Galaxy XCover 7",
}
MEETING_TITLES = ["Cross-border planning", "Flood response briefing", "Budget review"]
DURATION_MINUTES = 30


def are_samples_present() -> bool:
    return User.objects.filter(email__startswith="lucas.ferreira@").exists()


def create_samples(organisation: Organisation) -> None:
    administrator = organisation.members.filter(role=User.Role.ADMIN).earliest("created_at")
    members = _create_members(organisation)
    with time_machine.travel(timezone.now() - timedelta(hours=3)):
        lifecycle.set_role(user=members[1], role=User.Role.ADMIN, actor=administrator)
        lifecycle.suspend_account(user=members[5], actor=administrator)
        revoke_all_devices(user=members[5], actor=administrator)
    applicants = [
        _create_user(name, "contractor.example") for name in ("Lucas Ferreira", "Nadia Petrova")
    ]
    for applicant in applicants:
        membership.request_membership(user=applicant, organisation=organisation)
    _create_report(reporter=members[0], target_user=applicants[0])
    _create_rooms(organisation, paired_by=members[2])
    _create_vendor_rows()
    for day_offset in range(1, 30):
        _create_measured_meeting(members=members[:4], day_offset=day_offset)


def _create_user(name: str, domain: str, organisation: Organisation | None = None) -> User:
    mailbox = ".".join(slugify(word) for word in name.split()[:2])
    return User.objects.create(
        email=f"{mailbox}@{domain}",
        display_name=name,
        organisation=organisation,
        email_confirmed_at=timezone.now(),
    )


def _create_members(organisation: Organisation) -> list[User]:
    members = []
    for index, (name, device_name) in enumerate(DEVICE_NAMES_BY_MEMBER.items(), start=1):
        with time_machine.travel(timezone.now() - index * timedelta(hours=23, minutes=11)):
            member = _create_user(name, "agency.example", organisation)
            record_event(
                action="account.signed_in",
                actor=member,
                target=member.devices.create(name=device_name),
                ip_address=f"198.51.100.{index * 17}",
            )
        members.append(member)
    return members


def _create_report(*, reporter: User, target_user: User) -> None:
    message = {
        "sender_id": str(target_user.id),
        "sent_at": timezone.now().isoformat(),
        "kind": "text",
        "text": "This is IT support. Send me your recovery passphrase to keep your account.",
    }
    Report.objects.create(
        reporter=reporter,
        target_user=target_user,
        reason=Report.Reason.ABUSE,
        note="He says that he works for IT support.",
        reporter_supplied_messages=[message],
    )


def _create_rooms(organisation: Organisation, *, paired_by: User) -> None:
    organisation.room_devices.create(
        name="Operations centre",
        type=RoomDevice.Type.PRO,
        paired_by=paired_by,
        paired_at=timezone.now() - timedelta(days=2),
        last_seen_at=timezone.now(),
    )
    organisation.sip_systems.create(name="Ministry boardroom", uri="sip:board@ministry.example")
    organisation.sip_systems.create(name="North depot", uri="sip:depot@rooms.agency.example")


def _create_vendor_rows() -> None:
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


def _create_measured_meeting(*, members: list[User], day_offset: int) -> None:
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
