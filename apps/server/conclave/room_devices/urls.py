from django.urls import path

from conclave.room_devices.views import device, member

urlpatterns = [
    path("room-devices", member.RoomDeviceListView.as_view()),
    path("room-devices/lookup", member.PairingLookupView.as_view()),
    path("room-devices/pair", member.PairView.as_view()),
    path("room-devices/<uuid:device_id>/unpair", member.UnpairView.as_view()),
    path("room-devices/<uuid:device_id>/start", member.StartView.as_view()),
    path("room-devices/<uuid:device_id>/cast", member.CastView.as_view()),
    path("device-api/heartbeat", device.HeartbeatView.as_view()),
    path("device-api/pairing-codes", device.PairingCodeView.as_view()),
    path("device-api/connect", device.ConnectView.as_view()),
    path("device-api/leave", device.LeaveView.as_view()),
]
