"""One of everything that the API serves, all of which belongs to one user: the owner."""

from django.core.files.base import ContentFile

from conclave.backups import services as backups
from conclave.calls.models import Call
from conclave.devices.tests.keys import create_keyed_device
from conclave.meetings.models import Participant
from conclave.meetings.tests.factories import (
    GuestFactory,
    LiveMeetingFactory,
    MeetingFactory,
    ParticipantFactory,
)
from conclave.messaging.models import Conversation
from conclave.organisations.tests.factories import OrganisationFactory
from conclave.room_devices.tests.factories import RoomDeviceFactory
from conclave.sip.tests.factories import SipSystemFactory
from conclave.speech.models import Minutes
from conclave.tests.openapi import OPERATIONS
from conclave.uploads import services as uploads

BACKUP_KEY = b"k" * 32
BACKUP_COSTS = {"memory_kib": 65_536, "iterations": 3, "parallelism": 4}


class Scenario:
    def __init__(self):
        self.organisation = OrganisationFactory(sip_allowed=True)
        self.device = create_keyed_device(user__organisation=self.organisation)
        self.owner = self.device.user
        self.peer_device = create_keyed_device(user__organisation=self.organisation)
        self.peer = self.peer_device.user
        self.call = self.create_call(self.peer_device)
        self._create_group()
        self._create_meeting()
        self._create_backup()
        self.open_upload = self._create_upload()
        self.complete_upload = self._create_upload()
        uploads.complete_upload(attachment=self.complete_upload)

    def get_path_parameters(self, operation_id):
        path = OPERATIONS[operation_id]["path"]
        is_download = operation_id.startswith("download_")
        is_schedule_change = operation_id in ("edit_meeting", "cancel_meeting")
        parameters = {
            "archive_id": (self.complete_archive if is_download else self.open_archive).id,
            "backup_id": self.backup.id,
            "call_id": self.call.id,
            "chunk_index": 0 if is_download else 1,
            "conversation_id": self.group.id,
            "device_id": (self.room_device if path.startswith("/room-") else self.device).id,
            "meeting_id": (self.scheduled_meeting if is_schedule_change else self.meeting).id,
            "part_number": 1,
            "participant_id": self.guest.id,
            "system_id": self.sip_system.id,
            "upload_id": (self.complete_upload if is_download else self.open_upload).id,
            "user_id": self.peer.id,
        }
        return {name: str(value) for name, value in parameters.items() if f"{{{name}}}" in path}

    def create_call(self, caller_device, **fields):
        return Call.objects.create(
            caller=caller_device.user,
            caller_device=caller_device,
            callee=self.owner,
            has_video=False,
            **fields,
        )

    def create_room_device(self):
        participant = GuestFactory(meeting=self.meeting, kind=Participant.Kind.ROOM_DEVICE)
        return RoomDeviceFactory(
            organisation=self.organisation, paired_by=self.owner, participant=participant
        )

    def _create_group(self):
        self.group = Conversation.objects.create(type="group", last_sequence=1)
        self.group.memberships.create(
            user=self.owner, is_administrator=True, key_hash=self.owner.identity.key_hash
        )
        self.group.memberships.create(user=self.peer)
        self.group.messages.create(
            sequence=1, kind="text", sender=self.peer, sender_device=self.peer_device
        )
        self.envelope = self.device.envelopes.create(sender_device=self.peer_device)

    def _create_meeting(self):
        self.meeting = LiveMeetingFactory(host=self.owner)
        self.scheduled_meeting = MeetingFactory(host=self.owner)
        ParticipantFactory(meeting=self.meeting, user=self.owner, device=self.device)
        self.guest = GuestFactory(meeting=self.meeting)
        Minutes.objects.create(meeting=self.meeting)
        self.room_device = self.create_room_device()
        self.pairing_code = self.room_device.pairing_codes.create().code
        self.sip_system = SipSystemFactory(organisation=self.organisation)

    def _create_backup(self):
        self.backup = backups.create_backup(
            user=self.owner, salt=bytes(16), authentication_key=BACKUP_KEY, **BACKUP_COSTS
        )
        self.open_archive = self.backup.archives.create(chunk_count=1)
        self.complete_archive = self.backup.archives.create(is_complete=True)
        backups.append_chunk(archive=self.complete_archive, chunk_index=0, ciphertext=b"data")

    def _create_upload(self):
        upload = uploads.create_upload(owner=self.owner, size_bytes=4)
        uploads.store_part(attachment=upload, part_number=1, content=ContentFile(b"data"))
        return upload
