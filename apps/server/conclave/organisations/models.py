import uuid
from dataclasses import dataclass

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator, validate_domain_name
from django.db import models
from django.db.models.functions import Replace, Upper

from conclave.common.text import normalise_code


@dataclass(frozen=True)
class Policy:
    """What members may do. The defaults apply to a user without an organisation."""

    ai_allowed: bool = True
    sip_allowed: bool = False
    guests_allowed: bool = True
    waiting_room_required: bool = False


class OrganisationIdentity(models.Model):
    """The name and code by which the app finds an organisation."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=200)
    code = models.CharField(
        max_length=32,
        validators=[
            RegexValidator(
                r"^[A-Za-z0-9][A-Za-z0-9-]{2,}[A-Za-z0-9]\Z",
                "Use at least 4 letters, digits or dashes, such as RIVERS-7K2M.",
            )
        ],
        help_text="Members type this code in the app. It locates the server and admits nobody.",
    )
    normalised_code = models.GeneratedField(
        expression=Upper(Replace("code", models.Value("-"), models.Value(""))),
        output_field=models.CharField(max_length=32),
        db_persist=True,
        unique=True,
    )
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        # Both tables answer the same look-up, so a code must be unique across them.
        code = normalise_code(self.code)
        for manager in (Organisation.objects, DirectoryEntry.objects):
            if manager.filter(normalised_code=code).exclude(id=self.id).exists():
                raise ValidationError({"code": "Another organisation already has this code."})


class Organisation(OrganisationIdentity):
    class Deployment(models.TextChoices):
        CLOUD = "cloud"
        PRIVATE = "private"
        GOVERNMENT = "government"

    deployment = models.CharField(max_length=16, choices=Deployment, default=Deployment.CLOUD)
    email_domains = ArrayField(
        models.CharField(max_length=253, validators=[validate_domain_name]),
        verbose_name="e-mail domains",
        default=list,
        blank=True,
        help_text="Comma-separated. People who confirm an address on one join without approval.",
    )
    ai_allowed = models.BooleanField(
        "allow AI features",
        default=False,
        help_text="Hosts may turn on captions, interpretation and minutes.",
    )
    sip_allowed = models.BooleanField(
        "allow SIP room systems",
        default=False,
        help_text="Hosts may connect SIP room systems to meetings.",
    )
    guests_allowed = models.BooleanField(
        "allow guests",
        default=True,
        help_text="People without an account may join meetings from a link.",
    )
    waiting_room_required = models.BooleanField(
        "require the waiting room",
        default=False,
        help_text="Every meeting has a waiting room, whatever its host chooses.",
    )

    class Meta:
        verbose_name_plural = "organisation policy"

    @property
    def policy(self) -> Policy:
        return Policy(
            ai_allowed=self.ai_allowed,
            sip_allowed=self.sip_allowed,
            guests_allowed=self.guests_allowed,
            waiting_room_required=self.waiting_room_required,
        )

    @property
    def server_url(self) -> str:
        return settings.PUBLIC_URL

    def has_email_domain(self, email: str) -> bool:
        return email.rpartition("@")[2] in {domain.lower() for domain in self.email_domains}


class DirectoryEntry(OrganisationIdentity):
    """An organisation that runs its own server, listed so that its short code resolves here."""

    server_url = models.CharField(
        "server address",
        max_length=200,
        validators=[
            RegexValidator(
                r"^https://[A-Za-z0-9.-]+(:\d+)?/?\Z",
                "Enter an HTTPS address without a path, such as https://meet.agency.example.",
            )
        ],
    )

    class Meta:
        verbose_name_plural = "directory entries"


class SetupRequest(models.Model):
    """A request to the vendor, sent from the app's "Request organisation setup" form."""

    class Status(models.TextChoices):
        NEW = "new"
        IN_PROGRESS = "in_progress", "In progress"
        CLOSED = "closed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation_name = models.TextField("organisation")
    contact_name = models.TextField("contact")
    email = models.EmailField("e-mail")
    deployment = models.CharField(max_length=16, choices=Organisation.Deployment)
    message = models.TextField(max_length=2000, blank=True)
    status = models.CharField(max_length=16, choices=Status, default=Status.NEW)
    created_at = models.DateTimeField("received", auto_now_add=True)

    def __str__(self) -> str:
        return self.organisation_name
