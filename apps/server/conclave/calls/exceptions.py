from conclave.messaging.exceptions import Conflict


class AlreadyInCall(Conflict):
    default_code = "already_in_call"
    default_detail = "Another device of the caller is in a call."


class CalleeBlocked(Conflict):
    default_code = "callee_blocked"
    default_detail = "The caller has blocked callee_id."


class DuplicateCallId(Conflict):
    default_code = "duplicate_call_id"
    default_detail = "Another call has this id."
