"""Schemathesis sends valid and invalid requests to the WSGI application, as the owner."""

import os

import pytest
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from conclave.tests.callers import issue_owner_token
from conclave.tests.openapi import OPERATIONS, SCHEMA

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "5"))


def has_body_or_query(operation_id):
    operation = OPERATIONS[operation_id]
    locations = [parameter["in"] for parameter in operation.get("parameters", [])]
    return "requestBody" in operation or "query" in locations


@pytest.fixture
def application(monkeypatch):
    # Django would close the connection, and with it the test's transaction, after each request.
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    return WSGIHandler()


@pytest.mark.parametrize("operation_id", list(filter(has_body_or_query, OPERATIONS)))
def test_generated_request_causes_no_server_error(scenario, application, operation_id):
    operation = SCHEMA.find_operation_by_id(operation_id)
    headers = {"Authorization": f"Bearer {issue_owner_token(scenario)}"}

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy() | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))
    def send_case(case):
        # A generated id would end nearly every request at 404.
        case.path_parameters = scenario.get_path_parameters(operation_id)
        with transaction.atomic():
            response = case.call(app=application, headers=headers)
            transaction.set_rollback(True)
        case.validate_response(response, checks=[not_a_server_error])

    send_case()
