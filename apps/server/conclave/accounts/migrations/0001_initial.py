import uuid

import django.db.models.deletion
import django.db.models.functions.text
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                (
                    "last_login",
                    models.DateTimeField(blank=True, null=True, verbose_name="last login"),
                ),
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("display_name", models.TextField(verbose_name="name")),
                ("email", models.EmailField(max_length=254, unique=True, verbose_name="e-mail")),
                (
                    "email_confirmed_at",
                    models.DateTimeField(blank=True, null=True, verbose_name="e-mail confirmed"),
                ),
                (
                    "role",
                    models.CharField(
                        choices=[("member", "Member"), ("admin", "Administrator")],
                        default="member",
                        max_length=16,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("suspended", "Suspended"),
                            ("deleted", "Deleted"),
                        ],
                        default="active",
                        max_length=16,
                    ),
                ),
                ("is_vendor_staff", models.BooleanField(default=False)),
                (
                    "caption_language",
                    models.CharField(
                        choices=[
                            ("ar", "ar"),
                            ("az", "az"),
                            ("bg", "bg"),
                            ("bn", "bn"),
                            ("ca", "ca"),
                            ("cs", "cs"),
                            ("da", "da"),
                            ("de", "de"),
                            ("el", "el"),
                            ("en", "en"),
                            ("es", "es"),
                            ("et", "et"),
                            ("fa", "fa"),
                            ("fi", "fi"),
                            ("fr", "fr"),
                            ("gl", "gl"),
                            ("he", "he"),
                            ("hi", "hi"),
                            ("hu", "hu"),
                            ("id", "id"),
                            ("it", "it"),
                            ("ja", "ja"),
                            ("ko", "ko"),
                            ("lt", "lt"),
                            ("lv", "lv"),
                            ("ms", "ms"),
                            ("nb", "nb"),
                            ("nl", "nl"),
                            ("pl", "pl"),
                            ("pt", "pt"),
                            ("ro", "ro"),
                            ("ru", "ru"),
                            ("sk", "sk"),
                            ("sl", "sl"),
                            ("sq", "sq"),
                            ("sv", "sv"),
                            ("th", "th"),
                            ("tl", "tl"),
                            ("tr", "tr"),
                            ("uk", "uk"),
                            ("ur", "ur"),
                            ("vi", "vi"),
                            ("zh-Hans", "zh-Hans"),
                            ("zh-Hant", "zh-Hant"),
                        ],
                        default="en",
                        max_length=16,
                    ),
                ),
                (
                    "spoken_language",
                    models.CharField(
                        choices=[
                            ("ar", "ar"),
                            ("az", "az"),
                            ("bg", "bg"),
                            ("bn", "bn"),
                            ("ca", "ca"),
                            ("cs", "cs"),
                            ("da", "da"),
                            ("de", "de"),
                            ("el", "el"),
                            ("en", "en"),
                            ("es", "es"),
                            ("et", "et"),
                            ("fa", "fa"),
                            ("fi", "fi"),
                            ("fr", "fr"),
                            ("gl", "gl"),
                            ("he", "he"),
                            ("hi", "hi"),
                            ("hu", "hu"),
                            ("id", "id"),
                            ("it", "it"),
                            ("ja", "ja"),
                            ("ko", "ko"),
                            ("lt", "lt"),
                            ("lv", "lv"),
                            ("ms", "ms"),
                            ("nb", "nb"),
                            ("nl", "nl"),
                            ("pl", "pl"),
                            ("pt", "pt"),
                            ("ro", "ro"),
                            ("ru", "ru"),
                            ("sk", "sk"),
                            ("sl", "sl"),
                            ("sq", "sq"),
                            ("sv", "sv"),
                            ("th", "th"),
                            ("tl", "tl"),
                            ("tr", "tr"),
                            ("uk", "uk"),
                            ("ur", "ur"),
                            ("vi", "vi"),
                            ("zh-Hans", "zh-Hans"),
                            ("zh-Hant", "zh-Hant"),
                        ],
                        default="en",
                        max_length=16,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True, verbose_name="created")),
                ("deleted_at", models.DateTimeField(blank=True, null=True)),
                ("erased_at", models.DateTimeField(blank=True, null=True)),
                (
                    "organisation",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="members",
                        to="organisations.organisation",
                    ),
                ),
                (
                    "requested_organisation",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="applicants",
                        to="organisations.organisation",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Consent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("terms_version", models.CharField(max_length=32)),
                ("accepted_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="consents",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="OneTimeCode",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "purpose",
                    models.CharField(
                        choices=[
                            ("email_confirmation", "Email Confirmation"),
                            ("password_reset", "Password Reset"),
                        ],
                        max_length=32,
                    ),
                ),
                ("code_hash", models.CharField(max_length=96)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("expires_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="one_time_codes",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(("email", django.db.models.functions.text.Lower("email"))),
                name="user_email_is_lower_case",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("organisation", None), ("requested_organisation", None), _connector="OR"
                ),
                name="user_is_member_or_applicant",
            ),
        ),
        migrations.AddConstraint(
            model_name="consent",
            constraint=models.UniqueConstraint(
                fields=("user", "terms_version"), name="consent_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="onetimecode",
            constraint=models.UniqueConstraint(
                fields=("user", "purpose"), name="one_time_code_is_unique"
            ),
        ),
    ]
