from django.test import TestCase
from rest_framework.test import APIClient


class CommittingAPIClient(APIClient):
    """Runs `on_commit` callbacks after each request, which the test transaction would hold back."""

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def get_error_code(response):
    return response.json()["errors"][0]["code"]


def get_field_errors(response):
    return {error["attr"]: error["code"] for error in response.json()["errors"]}
