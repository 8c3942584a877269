from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.accounts.permissions import IsMember
from conclave.backups import services
from conclave.backups.models import Archive, Backup
from conclave.backups.serializers import (
    ArchiveChunkSerializer,
    ArchiveSerializer,
    BackupSerializer,
    BackupUnlockSerializer,
)
from conclave.common.validation import validate_input
from conclave.devices.permissions import HasKeys


class HasKeysOrReadOnly(HasKeys):
    """A new phone can download a backup, but a password alone cannot replace or delete one."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.method in SAFE_METHODS or super().has_permission(request, view)


class BackupAPIView(APIView):
    permission_classes = [IsMember, HasKeysOrReadOnly]


def get_writable_backup(request: Request, backup_id: UUID) -> Backup:
    return get_object_or_404(get_user(request).backups, id=backup_id, superseded_at=None)


def get_writable_archive(request: Request, archive_id: UUID) -> Archive:
    archives = Archive.objects.filter(backup__user=get_user(request), backup__superseded_at=None)
    return get_object_or_404(archives, id=archive_id, is_complete=False)


class BackupListView(BackupAPIView):
    @extend_schema(operation_id="list_backups", responses=BackupSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the current backup and those of replaced account keys, newest first."""
        backups = services.get_restorable_backups(user=get_user(request))
        return Response(BackupSerializer(backups, many=True).data)

    @extend_schema(
        operation_id="create_backup", request=BackupSerializer, responses={201: BackupSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(BackupSerializer, request.data)
        backup = services.create_backup(user=get_user(request), **data)
        return Response(BackupSerializer(backup).data, status=status.HTTP_201_CREATED)


class BackupView(BackupAPIView):
    @extend_schema(operation_id="delete_backup", responses={204: None})
    def delete(self, request: Request, backup_id: UUID) -> Response:
        get_writable_backup(request, backup_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class BackupUnlockView(APIView):
    @extend_schema(
        operation_id="unlock_backup",
        request=BackupUnlockSerializer,
        responses=BackupUnlockSerializer,
    )
    def post(self, request: Request, backup_id: UUID) -> Response:
        """Returns the wrapped archive key. Five failed attempts lock the backup for 15 minutes."""
        data = validate_input(BackupUnlockSerializer, request.data)
        backup = get_object_or_404(get_user(request).backups, id=backup_id)
        services.unlock_backup(backup=backup, **data)
        return Response(BackupUnlockSerializer(backup).data)


class ArchiveListView(BackupAPIView):
    throttle_scope = "backup"

    @extend_schema(operation_id="create_archive", request=None, responses={201: ArchiveSerializer})
    def post(self, request: Request, backup_id: UUID) -> Response:
        archive = get_writable_backup(request, backup_id).archives.create()
        return Response(ArchiveSerializer(archive).data, status=status.HTTP_201_CREATED)


class ArchiveChunkView(BackupAPIView):
    @extend_schema(operation_id="download_archive_chunk", responses=ArchiveChunkSerializer)
    def get(self, request: Request, archive_id: UUID, chunk_index: int) -> Response:
        archives = Archive.objects.filter(backup__user=get_user(request), is_complete=True)
        archive = get_object_or_404(archives, id=archive_id, chunk_count__gt=chunk_index)
        ciphertext = services.read_chunk(archive=archive, chunk_index=chunk_index)
        return Response(ArchiveChunkSerializer({"ciphertext": ciphertext}).data)

    @extend_schema(
        operation_id="upload_archive_chunk", request=ArchiveChunkSerializer, responses={204: None}
    )
    def put(self, request: Request, archive_id: UUID, chunk_index: int) -> Response:
        archive = get_writable_archive(request, archive_id)
        data = validate_input(ArchiveChunkSerializer, request.data)
        services.append_chunk(archive=archive, chunk_index=chunk_index, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ArchiveCompletionView(BackupAPIView):
    @extend_schema(operation_id="complete_archive", request=None, responses={204: None})
    def post(self, request: Request, archive_id: UUID) -> Response:
        services.complete_archive(archive=get_writable_archive(request, archive_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
