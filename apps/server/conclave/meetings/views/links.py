"""What a browser or a phone's link verifier gets for an invite link."""

from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from conclave.meetings.exceptions import MeetingEnded, MeetingNotFound
from conclave.meetings.selectors import look_up_meeting

TEMPLATE_NAME = "meetings/invite.html"


@require_safe
@never_cache
def render_invite_page(request: HttpRequest, invite_token: str) -> HttpResponse:
    try:
        meeting = look_up_meeting(invite_token=invite_token.lower())
    except (MeetingEnded, MeetingNotFound) as error:
        context = {"error_code": error.default_code}
        return render(request, TEMPLATE_NAME, context, status=error.status_code)
    query = urlencode({"server": settings.PUBLIC_URL})
    return render(
        request,
        TEMPLATE_NAME,
        {
            "meeting": meeting,
            "app_url": f"conclave://j/{meeting.invite_token}?{query}",
            "download_url": settings.APP_DOWNLOAD_URL,
        },
    )


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    details = [{"appIDs": settings.IOS_APP_IDS, "components": [{"/": "/j/*"}]}]
    return JsonResponse({"applinks": {"details": details}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_HASHES,
        },
    }
    return JsonResponse([statement] if settings.ANDROID_PACKAGE_NAME else [], safe=False)
