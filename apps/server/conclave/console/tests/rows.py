"""One row factory per console model. A new console page fails its tests until it has one.

A factory creates a row of `organisation` that shows `text` on the model's list page.
"""

from conclave.accounts.models import User
from conclave.accounts.tests.factories import UserFactory
from conclave.audit.models import AuditEvent
from conclave.audit.services import record_event
from conclave.console.models import Applicant, MeetingQuality
from conclave.contacts.models import Report
from conclave.devices.models import Device
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.organisations.models import DirectoryEntry, Organisation, SetupRequest
from conclave.room_devices.models import RoomDevice
from conclave.room_devices.tests.factories import RoomDeviceFactory
from conclave.sip.models import SipSystem
from conclave.sip.tests.factories import SipSystemFactory


def create_member(organisation, text):
    return UserFactory(organisation=organisation, display_name=text)


def create_applicant(organisation, text):
    return UserFactory(requested_organisation=organisation, display_name=text)


def create_device(organisation, text):
    return DeviceFactory(user=create_member(organisation, text), name=text)


def create_audit_event(organisation, text):
    member = create_member(organisation, text)
    return record_event(action="account.suspended", actor=member, target=member)


def rename_organisation(organisation, text):
    organisation.name = text
    organisation.save()
    return organisation


def create_measured_meeting(organisation, text):
    host = create_member(organisation, text)
    meeting = LiveMeetingFactory(host=host, title=text)
    meeting.quality_reports.create(
        organisation=organisation, user=host, rtt_ms=80, loss_pct=1, resolution="720p"
    )
    return meeting


def create_report(organisation, text):
    target_user = UserFactory(display_name=text)
    message = {
        "sender_id": str(target_user.id),
        "sent_at": "2027-01-09T12:00:00Z",
        "kind": "text",
        "text": text,
    }
    return Report.objects.create(
        reporter=create_member(organisation, text),
        target_user=target_user,
        reason="abuse",
        note=text,
        reporter_supplied_messages=[message],
    )


def create_setup_request(organisation, text):
    return SetupRequest.objects.create(organisation_name=text, message=text, deployment="cloud")


def create_directory_entry(organisation, text):
    return DirectoryEntry.objects.create(name=text, code="PORTS-1", server_url="https://p.example")


def create_room_device(organisation, text):
    return RoomDeviceFactory(organisation=organisation, name=text)


def create_sip_system(organisation, text):
    return SipSystemFactory(organisation=organisation, name=text)


ROW_FACTORIES = {
    Applicant: create_applicant,
    AuditEvent: create_audit_event,
    Device: create_device,
    DirectoryEntry: create_directory_entry,
    MeetingQuality: create_measured_meeting,
    Organisation: rename_organisation,
    Report: create_report,
    RoomDevice: create_room_device,
    SetupRequest: create_setup_request,
    SipSystem: create_sip_system,
    User: create_member,
}
