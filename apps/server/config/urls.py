from django.contrib.staticfiles.urls import staticfiles_urlpatterns
from django.urls import include, path
from django.views.generic import RedirectView

from conclave.common.health import check_health, check_readiness
from conclave.console.site import console_site

urlpatterns = [
    path("health", check_health),
    path("ready", check_readiness),
    path("", RedirectView.as_view(pattern_name="admin:index")),
    path("console", RedirectView.as_view(pattern_name="admin:index")),
    path("console/", console_site.urls),
    # Empty unless DEBUG is set. In production the proxy serves STATIC_ROOT.
    *staticfiles_urlpatterns(),
    path("", include("conclave.accounts.urls")),
    path("", include("conclave.backups.urls")),
    path("", include("conclave.calls.urls")),
    path("", include("conclave.contacts.urls")),
    path("", include("conclave.devices.urls")),
    path("", include("conclave.meetings.urls")),
    path("", include("conclave.messaging.urls")),
    path("", include("conclave.organisations.urls")),
    path("", include("conclave.push.urls")),
    path("", include("conclave.room_devices.urls")),
    path("", include("conclave.sip.urls")),
    path("", include("conclave.speech.urls")),
    path("", include("conclave.uploads.urls")),
]
