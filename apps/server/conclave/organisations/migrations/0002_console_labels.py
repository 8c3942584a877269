import django.contrib.postgres.fields
import django.core.validators
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("organisations", "0001_initial"),
    ]

    operations = [
        migrations.AlterModelOptions(
            name="organisation",
            options={"verbose_name_plural": "organisation policy"},
        ),
        migrations.AlterField(
            model_name="directoryentry",
            name="server_url",
            field=models.CharField(
                max_length=200,
                validators=[
                    django.core.validators.RegexValidator(
                        "^https://[A-Za-z0-9.-]+(:\\d+)?/?\\Z",
                        "Enter an HTTPS address without a path, such as https://meet.agency.example.",
                    )
                ],
                verbose_name="server address",
            ),
        ),
        migrations.AlterField(
            model_name="organisation",
            name="email_domains",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.CharField(
                    max_length=253, validators=[django.core.validators.DomainNameValidator()]
                ),
                blank=True,
                default=list,
                help_text="Comma-separated. People who confirm an address on one join without approval.",
                size=None,
                verbose_name="e-mail domains",
            ),
        ),
    ]
