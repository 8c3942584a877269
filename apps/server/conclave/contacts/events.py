from conclave.realtime.events import EmptySerializer, ServerEvent

BLOCKS_CHANGED = ServerEvent("blocks.changed", EmptySerializer)
