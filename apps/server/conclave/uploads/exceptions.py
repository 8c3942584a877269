from rest_framework import status
from rest_framework.exceptions import APIException


class FileTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "file_too_large"


class InvalidPart(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_part"


class UploadIncomplete(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "upload_incomplete"


class UploadAlreadyComplete(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "upload_already_complete"
    default_detail = "The parts of a completed upload cannot change."
