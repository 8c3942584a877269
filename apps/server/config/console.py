"""django-unfold's configuration: Conclave's name, logo and colours."""

from django.templatetags.static import static
from django.utils.functional import lazy

get_static_url = lazy(static, str)

UNFOLD = {
    "SITE_TITLE": "Conclave console",
    "SITE_HEADER": "Conclave",
    "SITE_SUBHEADER": "conclave.console.navigation.get_subheader",
    "SITE_URL": None,
    "SITE_ICON": get_static_url("console/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": get_static_url("console/logo.svg")}],
    "STYLES": [get_static_url("console/console.css")],
    "SHOW_HISTORY": False,
    "BORDER_RADIUS": "8px",
    "DASHBOARD_CALLBACK": "conclave.console.dashboard.add_dashboard_context",
    "SIDEBAR": {"navigation": "conclave.console.navigation.get_navigation"},
    "COLORS": {
        "base": {
            "50": "#FAF9F8",
            "100": "#F6F4F2",
            "200": "#E6E1DD",
            "300": "#D3CDC8",
            "400": "#A9A29D",
            "500": "#68625E",
            "600": "#544F4B",
            "700": "#433E3B",
            "800": "#302C2A",
            "900": "#1A1817",
            "950": "#121110",
        },
        "primary": {
            "50": "#FFF7F4",
            "100": "#FFEFEA",
            "200": "#FFD6CB",
            "300": "#FFB7A6",
            "400": "#FF9680",
            "500": "#F07B61",
            "600": "#BF432A",
            "700": "#A03721",
            "800": "#7C2C1B",
            "900": "#4A261E",
            "950": "#2A0E07",
        },
    },
}
