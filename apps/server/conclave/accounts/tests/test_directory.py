import pytest

from conclave.accounts.serializers import MAX_LOOKUP_EMAIL_COUNT
from conclave.accounts.tests.factories import UserFactory
from conclave.common.tests.client import get_field_errors
from conclave.devices.tests.factories import DeviceFactory
from conclave.organisations.tests.factories import OrganisationFactory


def search_names(client, **params):
    return [profile["display_name"] for profile in client.get("/users", params).json()["results"]]


def look_up_emails(client, *emails):
    return [profile["email"] for profile in client.post("/users/lookup", {"emails": emails}).json()]


@pytest.mark.parametrize("search", ["élodie", "ELODIE", " marchand  élo ", "e.m@agency"])
def test_search_ignores_case_accents_and_word_order(api_client, organisation, search):
    UserFactory(
        organisation=organisation, display_name="Élodie Marchand", email="e.m@agency.example"
    )
    UserFactory(organisation=organisation, display_name="Kenji Sato")

    assert search_names(api_client, search=search) == ["Élodie Marchand"]


def test_search_treats_wildcards_as_text(api_client, organisation):
    UserFactory(organisation=organisation)

    assert search_names(api_client, search="%") == []


def test_search_returns_only_active_colleagues(api_client, organisation):
    UserFactory(organisation=OrganisationFactory())
    UserFactory(requested_organisation=organisation)
    UserFactory(organisation=organisation, status="suspended")

    assert search_names(api_client) == []


def test_user_without_organisation_finds_nobody_by_search(create_client):
    UserFactory()

    assert search_names(create_client(DeviceFactory())) == []


def test_search_pages_in_name_order(api_client, organisation):
    for name in ["Zoe", "Élodie", "ana"]:
        UserFactory(organisation=organisation, display_name=name)

    cursor = api_client.get("/users", {"page_size": 1}).json()["next_cursor"]

    assert search_names(api_client, cursor=cursor) == ["Élodie", "Zoe"]


def test_search_has_a_constant_query_count(api_client, organisation, django_assert_num_queries):
    UserFactory.create_batch(5, organisation=organisation)

    with django_assert_num_queries(2):
        api_client.get("/users")


def test_lookup_finds_an_exact_address_outside_the_organisation(api_client):
    UserFactory(email="ana@other.example")

    assert look_up_emails(api_client, " Ana@Other.example", "malformed") == ["ana@other.example"]


def test_lookup_does_not_match_a_prefix(api_client):
    UserFactory(email="ana@other.example")

    assert look_up_emails(api_client, "ana@other") == []


@pytest.mark.parametrize("attributes", [{"email_confirmed_at": None}, {"status": "suspended"}])
def test_lookup_omits_unconfirmed_and_suspended_users(api_client, attributes):
    assert look_up_emails(api_client, UserFactory(**attributes).email) == []


def test_lookup_rejects_too_many_addresses(api_client):
    emails = ["ana@example.org"] * (MAX_LOOKUP_EMAIL_COUNT + 1)

    response = api_client.post("/users/lookup", {"emails": emails})

    assert get_field_errors(response) == {"emails": "max_length"}
