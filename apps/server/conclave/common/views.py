from django.http import HttpRequest
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF reports `AuthenticationFailed` as 403 instead of 401.
        return "Bearer"


def get_ip_address(request: HttpRequest) -> str | None:
    return request.META.get("REMOTE_ADDR")
