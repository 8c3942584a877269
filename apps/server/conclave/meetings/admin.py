from typing import Any

from django.contrib import admin
from django.db.models import Avg, Count, Exists, Max, OuterRef, Q, QuerySet, Subquery
from django.http import HttpRequest, HttpResponse
from unfold.decorators import display

from conclave.console.base import OrganisationScopedAdmin, get_console_user
from conclave.console.charts import build_daily_charts, build_meeting_charts
from conclave.console.models import MeetingQuality
from conclave.console.site import console_site
from conclave.meetings.models import CallQuality

# Each rating's upper limits of average round-trip time (ms) and packet loss (%).
RATING_LIMITS = {"Good": (200, 2), "Fair": (400, 5)}


def rate_quality(*, rtt_ms: float, loss_pct: float) -> str:
    for rating, (max_rtt_ms, max_loss_pct) in RATING_LIMITS.items():
        if rtt_ms <= max_rtt_ms and loss_pct <= max_loss_pct:
            return rating
    return "Poor"


def build_participant_table(meeting: MeetingQuality) -> dict[str, Any]:
    is_audio_only = Q(resolution=CallQuality.Resolution.AUDIO_ONLY)
    summaries = (
        CallQuality.objects.filter(meeting=meeting)
        .values("user_id", "user__display_name")
        .annotate(
            average_rtt_ms=Avg("rtt_ms"),
            average_loss_pct=Avg("loss_pct"),
            max_loss_pct=Max("loss_pct"),
            report_count=Count("id"),
            audio_only_count=Count("id", filter=is_audio_only),
        )
        .order_by("-average_loss_pct")
    )
    return {
        "headers": ["Participant", "Round-trip time", "Packet loss", "Worst loss", "Audio only"],
        "rows": [
            [
                summary["user__display_name"] or "Guests",
                f"{summary['average_rtt_ms']:.0f} ms",
                f"{summary['average_loss_pct']:.1f}%",
                f"{summary['max_loss_pct']:.1f}%",
                f"{summary['audio_only_count'] / summary['report_count']:.0%} of the time",
            ]
            for summary in summaries
        ],
    }


@admin.register(MeetingQuality, site=console_site)
class MeetingQualityAdmin(OrganisationScopedAdmin):
    navigation_group = "Monitoring"
    navigation_icon = "monitoring"
    navigation_title = "Call quality"
    empty_message = "Phones report their connection during each meeting."
    list_display = ["title", "host", "started_at", "get_rtt", "get_loss", "get_rating"]
    fields = readonly_fields = ["started_at", "ended_at", "get_rating"]
    list_filter = ["started_at"]
    search_fields = ["title", "host__display_name__unaccent"]
    search_help_text = "Search by meeting or host"
    ordering = ["-started_at"]
    list_before_template = "console/daily_quality.html"
    change_form_after_template = "console/meeting_quality.html"

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        # Subqueries are evaluated for one page of meetings; a join would average every report.
        reports = CallQuality.objects.filter(meeting=OuterRef("id")).values("meeting")
        return (
            super()
            .get_queryset(request)
            .filter(Exists(reports))
            .annotate(
                average_rtt_ms=Subquery(reports.annotate(value=Avg("rtt_ms")).values("value")),
                average_loss_pct=Subquery(reports.annotate(value=Avg("loss_pct")).values("value")),
            )
        )

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        organisation_id = get_console_user(request).organisation_id
        charts = build_daily_charts(organisation_id=organisation_id) if organisation_id else []
        return super().changelist_view(request, {"charts": charts})

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **kwargs: Any
    ) -> HttpResponse:
        meeting = kwargs["obj"]
        context["charts"] = build_meeting_charts(meeting_id=meeting.id)
        context["participant_table"] = build_participant_table(meeting)
        return super().render_change_form(request, context, **kwargs)

    @display(description="round-trip time", ordering="average_rtt_ms")
    def get_rtt(self, meeting: Any) -> str:
        return f"{meeting.average_rtt_ms:.0f} ms"

    @display(description="packet loss", ordering="average_loss_pct")
    def get_loss(self, meeting: Any) -> str:
        return f"{meeting.average_loss_pct:.1f}%"

    @display(description="quality", label={"Good": "success", "Fair": "warning", "Poor": "danger"})
    def get_rating(self, meeting: Any) -> str:
        return rate_quality(rtt_ms=meeting.average_rtt_ms, loss_pct=meeting.average_loss_pct)
