import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="DirectoryEntry",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=200)),
                (
                    "code",
                    models.CharField(
                        help_text="Members type this code in the app. It locates the server and admits nobody.",
                        max_length=32,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[A-Za-z0-9][A-Za-z0-9-]{2,}[A-Za-z0-9]\\Z",
                                "Use at least 4 letters, digits or dashes, such as RIVERS-7K2M.",
                            )
                        ],
                    ),
                ),
                (
                    "normalised_code",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Upper(
                            django.db.models.functions.text.Replace(
                                "code", models.Value("-"), models.Value("")
                            )
                        ),
                        output_field=models.CharField(max_length=32),
                        unique=True,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "server_url",
                    models.URLField(
                        help_text="Such as https://meet.agency.example",
                        verbose_name="server address",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "directory entries",
            },
        ),
        migrations.CreateModel(
            name="Organisation",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=200)),
                (
                    "code",
                    models.CharField(
                        help_text="Members type this code in the app. It locates the server and admits nobody.",
                        max_length=32,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[A-Za-z0-9][A-Za-z0-9-]{2,}[A-Za-z0-9]\\Z",
                                "Use at least 4 letters, digits or dashes, such as RIVERS-7K2M.",
                            )
                        ],
                    ),
                ),
                (
                    "normalised_code",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Upper(
                            django.db.models.functions.text.Replace(
                                "code", models.Value("-"), models.Value("")
                            )
                        ),
                        output_field=models.CharField(max_length=32),
                        unique=True,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "deployment",
                    models.CharField(
                        choices=[
                            ("cloud", "Cloud"),
                            ("private", "Private"),
                            ("government", "Government"),
                        ],
                        default="cloud",
                        max_length=16,
                    ),
                ),
                (
                    "email_domains",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            max_length=253,
                            validators=[django.core.validators.DomainNameValidator()],
                        ),
                        blank=True,
                        default=list,
                        help_text="People who confirm an address on one of these domains join without approval.",
                        size=None,
                        verbose_name="e-mail domains",
                    ),
                ),
                (
                    "ai_allowed",
                    models.BooleanField(
                        default=False,
                        help_text="Hosts may turn on captions, interpretation and minutes.",
                        verbose_name="allow AI features",
                    ),
                ),
                (
                    "sip_allowed",
                    models.BooleanField(
                        default=False,
                        help_text="Hosts may connect SIP room systems to meetings.",
                        verbose_name="allow SIP room systems",
                    ),
                ),
                (
                    "guests_allowed",
                    models.BooleanField(
                        default=True,
                        help_text="People without an account may join meetings from a link.",
                        verbose_name="allow guests",
                    ),
                ),
                (
                    "waiting_room_required",
                    models.BooleanField(
                        default=False,
                        help_text="Every meeting has a waiting room, whatever its host chooses.",
                        verbose_name="require the waiting room",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="SetupRequest",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("organisation_name", models.TextField(verbose_name="organisation")),
                ("contact_name", models.TextField(verbose_name="contact")),
                ("email", models.EmailField(max_length=254, verbose_name="e-mail")),
                (
                    "deployment",
                    models.CharField(
                        choices=[
                            ("cloud", "Cloud"),
                            ("private", "Private"),
                            ("government", "Government"),
                        ],
                        max_length=16,
                    ),
                ),
                ("message", models.TextField(blank=True, max_length=2000)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("new", "New"),
                            ("in_progress", "In progress"),
                            ("closed", "Closed"),
                        ],
                        default="new",
                        max_length=16,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True, verbose_name="received")),
            ],
        ),
    ]
