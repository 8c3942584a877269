from functools import cache
from zoneinfo import available_timezones

GEOGRAPHIC_AREAS = (
    *("Africa/", "America/", "Antarctica/", "Asia/", "Atlantic/"),
    *("Australia/", "Europe/", "Indian/", "Pacific/"),
)


@cache
def get_time_zone_names() -> frozenset[str]:
    """Returns every IANA name, including the legacy aliases that phones still report."""
    return frozenset(available_timezones())


def list_selectable_time_zones() -> list[str]:
    names = (name for name in get_time_zone_names() if name.startswith(GEOGRAPHIC_AREAS))
    return ["UTC", *sorted(names)]
