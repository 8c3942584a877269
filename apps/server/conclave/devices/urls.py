from django.urls import path

from conclave.devices import views

urlpatterns = [
    path("devices", views.DeviceListView.as_view()),
    path("devices/<uuid:device_id>", views.DeviceView.as_view()),
    path("keys/identity", views.IdentityView.as_view()),
    path("keys/identities/lookup", views.IdentityLookupView.as_view()),
    path("keys/prekeys", views.PrekeyView.as_view()),
    path("keys/prekeys/claim", views.PrekeyClaimView.as_view()),
]
