from django.urls import include, path

urlpatterns = [
    path("", include("conclave.accounts.urls")),
    path("", include("conclave.audit.urls")),
    path("", include("conclave.backups.urls")),
    path("", include("conclave.calls.urls")),
    path("", include("conclave.contacts.urls")),
    path("", include("conclave.devices.urls")),
    path("", include("conclave.meetings.urls")),
    path("", include("conclave.messaging.urls")),
    path("", include("conclave.organisations.urls")),
    path("", include("conclave.room_devices.urls")),
    path("", include("conclave.speech.urls")),
    path("", include("conclave.uploads.urls")),
]
