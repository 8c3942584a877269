import uuid
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower

from conclave.common.languages import DEFAULT_LANGUAGE, INTERFACE_LANGUAGE_CHOICES, LANGUAGE_CHOICES
from conclave.common.text import normalise_email
from conclave.organisations.models import Organisation, Policy

MAX_DISPLAY_NAME_LENGTH = 40


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalise_email(username or ""))


class User(AbstractBaseUser):
    """An account. A deleted account keeps its row, without personal data, for foreign keys."""

    class Role(models.TextChoices):
        MEMBER = "member"
        ADMIN = "admin", "Administrator"

    class Status(models.TextChoices):
        ACTIVE = "active"
        SUSPENDED = "suspended"
        DELETED = "deleted"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(
        Organisation, null=True, blank=True, on_delete=models.PROTECT, related_name="members"
    )
    requested_organisation = models.ForeignKey(
        Organisation, null=True, blank=True, on_delete=models.SET_NULL, related_name="applicants"
    )
    display_name = models.TextField("name")
    email = models.EmailField("e-mail", unique=True)
    email_confirmed_at = models.DateTimeField("e-mail confirmed", null=True, blank=True)
    role = models.CharField(max_length=16, choices=Role, default=Role.MEMBER)
    status = models.CharField(max_length=16, choices=Status, default=Status.ACTIVE)
    is_vendor_staff = models.BooleanField(default=False)
    caption_language = models.CharField(
        max_length=16, choices=LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE
    )
    spoken_language = models.CharField(
        max_length=16, choices=LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE
    )
    interface_language = models.CharField(
        max_length=16, choices=INTERFACE_LANGUAGE_CHOICES, default=DEFAULT_LANGUAGE
    )
    created_at = models.DateTimeField("created", auto_now_add=True)
    deleted_at = models.DateTimeField(null=True, blank=True)
    erased_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="user_is_member_or_applicant",
                condition=models.Q(organisation=None) | models.Q(requested_organisation=None),
            ),
        ]

    def __str__(self) -> str:
        return self.display_name

    def get_full_name(self) -> str:
        return self.display_name

    def _is_active(self) -> bool:
        return self.status == self.Status.ACTIVE

    # `AbstractBaseUser` declares a writable attribute, which a decorated property cannot override.
    is_active: Any = property(_is_active)

    @property
    def is_administrator(self) -> bool:
        return self.role == self.Role.ADMIN and self.organisation_id is not None

    @property
    def is_staff(self) -> bool:
        """Whether the user may sign in to the console."""
        return self.is_administrator or self.is_vendor_staff

    @property
    def is_deleted(self) -> bool:
        return self.status == self.Status.DELETED

    @property
    def visible_email(self) -> str:
        return "" if self.is_deleted else self.email

    @property
    def is_email_confirmed(self) -> bool:
        return self.email_confirmed_at is not None

    @property
    def is_membership_required(self) -> bool:
        """Whether the account can do nothing until it joins an organisation."""
        if self.organisation_id is not None:
            return False
        if settings.DEPLOYMENT != Organisation.Deployment.CLOUD:
            return True
        requested = self.requested_organisation
        return requested is not None and requested.deployment != Organisation.Deployment.CLOUD

    @property
    def policy(self) -> Policy:
        return self.organisation.policy if self.organisation else Policy()


class Consent(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="consents")
    terms_version = models.CharField(max_length=32)
    accepted_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="consent_is_unique", fields=["user", "terms_version"]),
        ]

    def __str__(self) -> str:
        return f"Consent to terms {self.terms_version}"


class OneTimeCode(models.Model):
    """The six-digit code most recently mailed to a user for one purpose."""

    class Purpose(models.TextChoices):
        EMAIL_CONFIRMATION = "email_confirmation"
        PASSWORD_RESET = "password_reset"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="one_time_codes")
    purpose = models.CharField(max_length=32, choices=Purpose)
    code_hash = models.CharField(max_length=96)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_time_code_is_unique", fields=["user", "purpose"]),
        ]

    def __str__(self) -> str:
        return self.get_purpose_display()
