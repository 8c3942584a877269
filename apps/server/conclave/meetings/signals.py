from django.dispatch import Signal

# Each signal is sent inside the transaction that saved the change.

# The meeting went live, or its host, AI flags or other settings changed. Arguments: `meeting`.
meeting_updated = Signal()

# The meeting ended, expired or was cancelled; `started_at` is null if it never went live.
# Arguments: `meeting`.
meeting_ended = Signal()

# A participant's state, connection or languages changed. Arguments: `participant`.
participant_updated = Signal()
