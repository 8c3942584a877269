from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied


class SipNotAllowed(PermissionDenied):
    default_code = "sip_not_allowed"
    default_detail = "The organisation's policy has sip_allowed set to false."


class SipGatewayUnavailable(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "sip_gateway_unavailable"
    default_detail = "No run_sip_gateway process has sent a recent heartbeat."
