from django.core.management.base import CommandError

from conclave.accounts.models import User


def get_user_by_email(email: str) -> User:
    try:
        return User.objects.get_by_natural_key(email)
    except User.DoesNotExist as error:
        raise CommandError(f"No account has the e-mail address {email}.") from error
