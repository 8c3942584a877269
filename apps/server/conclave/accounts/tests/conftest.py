import pytest


@pytest.fixture
def record_signal():
    """Returns a function that starts collecting the arguments of each send of a signal."""
    connections = []

    def record(signal):
        calls = []

        def receive(sender, signal, **arguments):
            calls.append(arguments)

        signal.connect(receive)
        connections.append((signal, receive))
        return calls

    yield record
    for signal, receive in connections:
        signal.disconnect(receive)
