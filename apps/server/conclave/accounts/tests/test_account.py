from conclave.common.tests.client import get_field_errors


def test_account_includes_the_organisation_policy(api_client, organisation):
    organisation.ai_allowed = False
    organisation.save()

    assert api_client.get("/account").json()["policy"]["ai_allowed"] is False


def test_update_stores_name_and_languages(api_client, user):
    api_client.patch("/account", {"display_name": " Ana  Lima ", "caption_language": "pt"})

    user.refresh_from_db()
    assert (user.display_name, user.caption_language) == ("Ana Lima", "pt")


def test_update_changes_the_language_of_later_mail(api_client, mailoutbox):
    api_client.patch("/account", {"interface_language": "de"})

    api_client.post("/account/email-confirmation/code")

    assert mailoutbox[0].body.startswith("Ihr Conclave-Bestätigungscode lautet")


def test_update_cannot_change_the_role(api_client):
    assert api_client.patch("/account", {"role": "admin"}).json()["role"] == "member"


def test_update_rejects_an_unknown_language(api_client):
    response = api_client.patch("/account", {"spoken_language": "xx"})

    assert get_field_errors(response) == {"spoken_language": "invalid_choice"}


def test_consent_keeps_the_first_acceptance(api_client, user):
    for accepted_at in ["2027-01-01T00:00:00Z", "2027-02-01T00:00:00Z"]:
        api_client.post("/account/consents", {"terms_version": "1", "accepted_at": accepted_at})

    assert user.consents.get().accepted_at.month == 1
