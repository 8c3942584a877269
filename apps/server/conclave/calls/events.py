from conclave.calls.serializers import CallSerializer
from conclave.realtime.events import ServerEvent

# To every device of the callee.
CALL_RING = ServerEvent("call.ring", CallSerializer)
# To every device of both users. The callee's other devices stop ringing.
CALL_ANSWER = ServerEvent("call.answer", CallSerializer)
# To every device of both users, whenever a call ends. `state` gives the reason.
CALL_CANCEL = ServerEvent("call.cancel", CallSerializer)
