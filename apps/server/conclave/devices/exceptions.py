from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied


class KeysRequired(PermissionDenied):
    default_code = "keys_required"
    default_detail = "The device has not published its keys."


class StaleDeviceList(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "stale_device_list"
    default_detail = "version must be one more than the published version."


class InvalidDeviceList(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_device_list"
    default_detail = "The device list is invalid."


class TooManyPrekeys(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "too_many_prekeys"
    default_detail = "The device has too many one-time prekeys."
