from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, PermissionDenied


class PairingCodeNotFound(NotFound):
    default_code = "pairing_code_not_found"
    default_detail = "No room device has this code."


class PairingCodeExpired(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "pairing_code_expired"
    default_detail = "The code is at least 5 minutes old."


class PairingCodeUsed(PairingCodeExpired):
    default_code = "pairing_code_used"
    default_detail = "The code has already paired its device."


class RoomDeviceForeign(PermissionDenied):
    default_code = "room_device_foreign"
    default_detail = "The room device does not belong to the caller's organisation."


class RoomDeviceNotPaired(NotFound):
    default_code = "room_device_not_paired"
    default_detail = "No room device with this id is paired with the caller."


class RoomDeviceOffline(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "room_device_offline"
    default_detail = "The room device has not sent a recent heartbeat."
