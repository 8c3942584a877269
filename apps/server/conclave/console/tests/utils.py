from django.test import Client, TestCase
from django.urls import reverse
from django_otp import DEVICE_ID_SESSION_KEY
from django_otp.plugins.otp_totp.models import TOTPDevice


class ConsoleClient(Client):
    """A browser session of `user` that has passed both sign-in steps."""

    def __init__(self, user):
        super().__init__()
        self.force_login(user)
        session = self.session
        session[DEVICE_ID_SESSION_KEY] = TOTPDevice.objects.create(user=user).persistent_id
        session.save()

    def post(self, *args, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().post(*args, **kwargs)

    def run_action(self, model, action_name, row):
        body = {"action": action_name, "_selected_action": row.pk, "post": "yes"}
        return self.post(get_console_url(model, "changelist"), body)


def get_console_url(model, page, *args):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{page}", args=args)
