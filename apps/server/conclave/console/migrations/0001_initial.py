from django.db import migrations


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_unaccent"),
        ("meetings", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Applicant",
            fields=[],
            options={
                "verbose_name": "request to join",
                "verbose_name_plural": "requests to join",
                "proxy": True,
                "indexes": [],
                "constraints": [],
            },
            bases=("accounts.user",),
        ),
        migrations.CreateModel(
            name="MeetingQuality",
            fields=[],
            options={
                "verbose_name": "meeting",
                "verbose_name_plural": "measured meetings",
                "proxy": True,
                "indexes": [],
                "constraints": [],
            },
            bases=("meetings.meeting",),
        ),
    ]
