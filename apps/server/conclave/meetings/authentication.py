"""Meeting-scoped tokens. A guest's token names one participant and is accepted nowhere else."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from conclave.accounts.authentication import DeviceAuthentication, get_user, parse_bearer_token
from conclave.accounts.exceptions import TokenInvalid
from conclave.accounts.permissions import IsMember
from conclave.meetings.exceptions import MeetingNotFound
from conclave.meetings.models import Participant
from conclave.realtime.authentication import SocketIdentity

GUEST_TOKEN_PREFIX = "guest."


class GuestToken(Token):
    token_type = "guest"
    lifetime = timedelta(days=2)


def issue_guest_token(participant: Participant) -> str:
    token = GuestToken()
    token["participant_id"] = str(participant.id)
    return f"{GUEST_TOKEN_PREFIX}{token}"


def find_guest(guest_token: str) -> Participant | None:
    # simplejwt annotates the encoded token as `Token`, although it is a string.
    encoded_token: Any = guest_token.removeprefix(GUEST_TOKEN_PREFIX)
    try:
        participant_id = GuestToken(encoded_token)["participant_id"]
    except TokenError:
        return None
    return Participant.objects.select_related("meeting").filter(id=participant_id).first()


def authenticate_guest_token(guest_token: str) -> Participant:
    guest = find_guest(guest_token)
    if guest is None:
        raise TokenInvalid
    return guest


def authenticate_guest_socket(guest_token: str) -> SocketIdentity:
    guest = authenticate_guest_token(guest_token)
    return SocketIdentity(guest, [str(guest.recipient_id)])


class GuestAuthentication(BaseAuthentication):
    """Sets `request.auth` to the guest's `Participant`."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, Participant] | None:
        token = parse_bearer_token(request.headers.get("Authorization", ""))
        if token is None or not token.startswith(GUEST_TOKEN_PREFIX):
            return None
        return AnonymousUser(), authenticate_guest_token(token)

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class GuestAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = GuestAuthentication
    name = "guestToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


class IsGuest(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, Participant)


class ParticipantAPIView(APIView):
    """A view for members and guests. It finds the caller with `get_participant`."""

    authentication_classes = [GuestAuthentication, DeviceAuthentication]
    permission_classes = [IsGuest | IsMember]


def get_participant(request: Request, meeting_id: UUID) -> Participant:
    """Returns the caller's participant in the meeting, whatever its state."""
    participants = Participant.objects.select_related("meeting", "user").filter(
        meeting_id=meeting_id
    )
    if isinstance(request.auth, Participant):
        participant = participants.filter(id=request.auth.id).first()
    else:
        participant = participants.filter(user=get_user(request)).first()
    if participant is None:
        raise MeetingNotFound
    return participant
