from datetime import UTC, datetime
from pathlib import Path

import pytest
from django.conf import settings

from conclave.accounts.models import User
from conclave.common.languages import DEFAULT_LANGUAGE, INTERFACE_LANGUAGES
from conclave.common.mail import render_mail
from conclave.meetings.models import Meeting

TEMPLATE_NAMES = sorted(
    path.as_posix().rpartition("/templates/")[2]
    for path in Path(settings.BASE_DIR).glob("conclave/*/templates/**/*.txt")
    if path.stem not in {"mail", "base"}
)
CONTEXT = {
    "meeting": Meeting(
        title="Q&A <draft>",
        host=User(display_name="Élodie d'Arc"),
        start_at=datetime(2027, 3, 8, 14, tzinfo=UTC),
        time_zone="Europe/Paris",
    )
}


def render_in_language(template_name, language):
    recipient = User(interface_language=language)
    return render_mail(recipient=recipient, template_name=template_name, context=CONTEXT)


def render_lines(template_name, language):
    subject, body = render_in_language(template_name, language)
    return {subject, *body.splitlines()} - {"", CONTEXT["meeting"].title}


@pytest.mark.parametrize("language", sorted({*INTERFACE_LANGUAGES} - {DEFAULT_LANGUAGE}))
@pytest.mark.parametrize("template_name", TEMPLATE_NAMES)
def test_no_line_stays_in_english(template_name, language):
    english_lines = render_lines(template_name, DEFAULT_LANGUAGE)

    assert render_lines(template_name, language) & english_lines == set()


def test_markup_characters_are_not_escaped():
    mail = render_in_language("meetings/mail/invitation.txt", "en")

    assert mail.subject == "Invitation: Q&A <draft>"
    assert "Hosted by Élodie d'Arc" in mail.body


@pytest.mark.parametrize(
    ("language", "expected_line"),
    [
        ("en", "Monday 8 March 2027, 15:00 (Europe/Paris)"),
        ("de", "Montag, 8. März 2027, 15:00 (Europe/Paris)"),
        ("es", "lunes, 8 de marzo de 2027, 15:00 (Europe/Paris)"),
    ],
)
def test_meeting_start_is_localised_in_the_meeting_time_zone(language, expected_line):
    mail = render_in_language("meetings/mail/invitation.txt", language)

    assert expected_line in mail.body.splitlines()
