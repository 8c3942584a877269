from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


def get_ip_address(request: Request) -> str | None:
    return request.META.get("REMOTE_ADDR")
