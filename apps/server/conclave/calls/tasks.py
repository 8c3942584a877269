from celery import shared_task
from django.db.models import Q

from conclave.calls import services
from conclave.calls.models import Call
from conclave.meetings import relay


@shared_task
def sweep_calls() -> None:
    """Ends the calls whose phones disappeared without hanging up, so that nobody stays busy."""
    services.expire_unanswered_calls()
    for call in Call.objects.in_progress().filter(state=Call.State.ACTIVE):
        if not relay.list_participants(room_name=call.room_name):
            end_call_if_empty.apply_async(
                (str(call.id), call.room_name),
                countdown=services.CONNECTION_GRACE_PERIOD.total_seconds(),
            )


@shared_task
def end_call_if_empty(call_id: str, room_name: str) -> None:
    if not relay.list_participants(room_name=room_name):
        services.end_calls(Q(id=call_id))
