from django.db.models import Q, QuerySet

from conclave.accounts.models import User
from conclave.common.text import normalise_email, normalise_name


def search_colleagues(*, user: User, search: str) -> QuerySet[User]:
    """Returns members of the user's organisation whose name or e-mail contains every word."""
    if user.organisation_id is None:
        return User.objects.none()
    colleagues = _get_other_active_users(user).filter(organisation_id=user.organisation_id)
    for word in normalise_name(search).split():
        colleagues = colleagues.filter(
            Q(display_name__unaccent__icontains=word) | Q(email__icontains=word)
        )
    return colleagues


def look_up_users(*, user: User, emails: list[str]) -> list[User]:
    """Returns the users with exactly these addresses: confirmed ones, and approved colleagues."""
    is_findable = Q(email_confirmed_at__isnull=False)
    if user.organisation_id is not None:
        is_findable |= Q(organisation_id=user.organisation_id)
    matches = (
        _get_other_active_users(user)
        .filter(is_findable, email__in=[normalise_email(email) for email in emails])
        .select_related("requested_organisation")
        .order_by("display_name")
    )
    return [match for match in matches if not match.is_membership_required]


def _get_other_active_users(user: User) -> QuerySet[User]:
    active_users = User.objects.filter(status=User.Status.ACTIVE)
    return active_users.exclude(id=user.id).select_related("organisation")
