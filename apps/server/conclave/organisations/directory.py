from django.conf import settings
from rest_framework.exceptions import NotFound

from conclave.organisations.models import DirectoryEntry, Organisation


class OrganisationNotFound(NotFound):
    default_code = "organisation_not_found"
    default_detail = "No organisation matches the request."


def locate_organisation(*, code: str) -> Organisation | DirectoryEntry:
    """Finds the normalised `code` among this server's organisations, then in its directory."""
    location = (
        Organisation.objects.filter(normalised_code=code).first()
        or DirectoryEntry.objects.filter(normalised_code=code).first()
    )
    if location is None:
        raise OrganisationNotFound
    return location


def get_owner_organisation() -> Organisation:
    """Returns the first organisation of a dedicated server. A cloud server has no owner."""
    organisation = Organisation.objects.order_by("created_at").first()
    if organisation is None or settings.DEPLOYMENT == Organisation.Deployment.CLOUD:
        raise OrganisationNotFound
    return organisation
