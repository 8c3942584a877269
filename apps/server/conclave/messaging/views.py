from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device, get_user
from conclave.accounts.permissions import IsMember
from conclave.common.pagination import CursorPagination
from conclave.common.validation import validate_input
from conclave.devices.permissions import HasKeys
from conclave.messaging import serializers
from conclave.messaging.models import Envelope, Membership
from conclave.messaging.services.conversations import open_direct_conversation
from conclave.messaging.services.envelopes import send_envelopes
from conclave.messaging.services.groups import append_roster_entry
from conclave.messaging.services.receipts import get_message_statuses
from conclave.messaging.services.sync import get_changes, get_visible_memberships


class SyncPagination(CursorPagination):
    ordering = "id"
    page_size = max_page_size = 1000


class EnvelopePagination(CursorPagination):
    ordering = "created_at"


@extend_schema_view(get=extend_schema(operation_id="list_conversation_statuses"))
class SyncView(ListAPIView):
    """Lists the caller's conversations. A device fetches those that are ahead of its cursors."""

    permission_classes = [IsMember, HasKeys]
    serializer_class = serializers.ConversationStatusSerializer
    pagination_class = SyncPagination

    def get_queryset(self) -> QuerySet[Membership]:
        return get_visible_memberships(user_id=get_user(self.request).id)


class DirectConversationView(APIView):
    permission_classes = [IsMember, HasKeys]
    throttle_scope = "conversation_change"

    @extend_schema(
        operation_id="open_direct_conversation",
        request=serializers.DirectConversationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Creates the conversation with a peer, unless it exists. Its id derives from the pair."""
        data = validate_input(serializers.DirectConversationSerializer, request.data)
        open_direct_conversation(user=get_user(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConversationChangesView(APIView):
    permission_classes = [IsMember, HasKeys]

    @extend_schema(
        operation_id="get_conversation_changes",
        parameters=[serializers.ChangesQuerySerializer],
        responses=serializers.ConversationChangesSerializer,
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        """Returns a page of later messages, and the members that changed in a later version."""
        query = validate_input(serializers.ChangesQuerySerializer, request.query_params)
        memberships = get_visible_memberships(user_id=get_user(request).id)
        membership = get_object_or_404(memberships, conversation_id=conversation_id)
        changes = get_changes(membership=membership, **query)
        return Response(serializers.ConversationChangesSerializer(changes).data)


class RosterView(APIView):
    permission_classes = [IsMember, HasKeys]
    throttle_scope = "conversation_change"

    @extend_schema(
        operation_id="append_roster_entry",
        request=serializers.RosterEntrySerializer,
        responses={204: None},
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        """Appends to a group's roster by compare-and-swap. The first entry creates the group."""
        data = validate_input(serializers.RosterEntrySerializer, request.data)
        append_roster_entry(device=get_device(request), conversation_id=conversation_id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MessageStatusView(APIView):
    permission_classes = [IsMember, HasKeys]

    @extend_schema(
        operation_id="look_up_message_statuses",
        request=serializers.IdListSerializer,
        responses=serializers.MessageStatusSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Returns the states of the caller's own messages. Omits those that have expired."""
        data = validate_input(serializers.IdListSerializer, request.data)
        messages = get_message_statuses(sender_id=get_user(request).id, message_ids=data["ids"])
        return Response(serializers.MessageStatusSerializer(messages, many=True).data)


@extend_schema_view(get=extend_schema(operation_id="list_envelopes"))
class EnvelopeListView(ListAPIView):
    """Lists the envelopes that the calling device has not acknowledged, oldest first."""

    permission_classes = [IsMember, HasKeys]
    serializer_class = serializers.EnvelopeSerializer
    pagination_class = EnvelopePagination
    throttle_scope = "envelope"

    def get_queryset(self) -> QuerySet[Envelope]:
        return get_device(self.request).envelopes.select_related("sender_device")

    @extend_schema(
        operation_id="send_envelopes",
        request=serializers.EnvelopeBatchSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Sends pairwise ciphertexts to devices, outside any conversation."""
        data = validate_input(serializers.EnvelopeBatchSerializer, request.data)
        send_envelopes(device=get_device(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
