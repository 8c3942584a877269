from typing import Any

from django import template
from django.urls import resolve

register = template.Library()


@register.filter
def get_breadcrumb_title(part: dict[str, Any]) -> str:
    """Gives a list page the title that it has in the navigation."""
    url = str(part.get("link", ""))
    model_admin = getattr(resolve(url).func, "model_admin", None) if url else None
    return model_admin.page_title if model_admin and model_admin.list_url == url else part["title"]
