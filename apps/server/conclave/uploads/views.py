from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.common.streaming import spool_body, stream_object
from conclave.common.validation import validate_input
from conclave.uploads import services
from conclave.uploads.models import PART_BYTES, Attachment
from conclave.uploads.selectors import get_readable_attachments
from conclave.uploads.serializers import UploadSerializer

BINARY_CONTENT_TYPE = "application/octet-stream"


def get_own_upload(request: Request, upload_id: UUID) -> Attachment:
    return get_object_or_404(get_user(request).attachments, id=upload_id)


class UploadListView(APIView):
    throttle_scope = "upload"

    @extend_schema(
        operation_id="create_upload", request=UploadSerializer, responses={201: UploadSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(UploadSerializer, request.data)
        attachment = services.create_upload(owner=get_user(request), **data)
        return Response(UploadSerializer(attachment).data, status=status.HTTP_201_CREATED)


class UploadPartView(APIView):
    @extend_schema(
        operation_id="download_part", responses={(200, BINARY_CONTENT_TYPE): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, upload_id: UUID, part_number: int) -> StreamingHttpResponse:
        attachment = get_object_or_404(get_readable_attachments(get_user(request)), id=upload_id)
        part = get_object_or_404(attachment.parts, number=part_number)
        headers = {
            "Cache-Control": "no-store",
            "Content-Length": attachment.get_part_size(part_number),
        }
        return StreamingHttpResponse(
            stream_object(part.object_key), content_type=BINARY_CONTENT_TYPE, headers=headers
        )

    @extend_schema(
        operation_id="upload_part",
        request={BINARY_CONTENT_TYPE: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def put(self, request: Request, upload_id: UUID, part_number: int) -> Response:
        attachment = get_own_upload(request, upload_id)
        with spool_body(request, max_bytes=PART_BYTES + 1) as content:
            services.store_part(attachment=attachment, part_number=part_number, content=content)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UploadCompletionView(APIView):
    @extend_schema(operation_id="complete_upload", request=None, responses={204: None})
    def post(self, request: Request, upload_id: UUID) -> Response:
        services.complete_upload(attachment=get_own_upload(request, upload_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
