import asyncio
import itertools
import os
from contextlib import AsyncExitStack
from pathlib import Path
from string import Template
from tempfile import TemporaryDirectory

import pytest
import yaml
from django.conf import settings as django_settings
from django.core.cache import cache

from conclave.common.tests.programs import find_free_port, run_program
from conclave.common.threads import run_in_thread
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings.services.admission import JoinRequest, join_as_member
from conclave.sip.gateway.baresip import BaresipOptions, run_baresip
from conclave.sip.gateway.supervisor import run_gateway
from conclave.sip.heartbeat import CACHE_KEY
from conclave.sip.tests.gateway.parties import (
    ROOM_SYSTEM_CONFIG,
    MeetingMember,
    RoomSystem,
    wait_until,
)
from dev.environment import PORT_BASE


@pytest.fixture(scope="module")
def relay_url():
    port = find_free_port()
    config = yaml.safe_load(
        Template((django_settings.BASE_DIR / "dev" / "livekit.yaml").read_text()).substitute(
            HOST="127.0.0.1",
            BIND_ADDRESS="127.0.0.1",
            SERVER_PORT="",
            RELAY_PORT=port,
            RELAY_TCP_PORT=find_free_port(),
            RELAY_UDP_PORT=find_free_port(),
            RELAY_API_KEY=django_settings.RELAY_API_KEY,
            RELAY_API_SECRET=django_settings.RELAY_API_SECRET,
        )
    )
    del config["webhook"]
    environment = {"PATH": os.environ["PATH"], "LIVEKIT_CONFIG": yaml.safe_dump(config)}
    with run_program(["livekit-server"], port=port, env=environment):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(autouse=True)
def silence_negotiation_logs(caplog):
    caplog.set_level("CRITICAL", logger="livekit")


@pytest.fixture
def create_options():
    # Fixed ports, because baresip also listens on the port after `sip_port`.
    first_ports = itertools.count(PORT_BASE + 90, 3)

    def create(extra_config=""):
        port = next(first_ports)
        return BaresipOptions("127.0.0.1", port, port + 2, extra_config)

    return create


@pytest.fixture(autouse=True)
async def gateway_host(transactional_db, isolate_cache, settings, relay_url, create_options):
    """Runs the gateway for the duration of the test."""
    settings.RELAY_API_URL = relay_url
    options = create_options()
    gateway = asyncio.create_task(run_gateway(options, public_host=f"127.0.0.1:{options.sip_port}"))
    try:
        yield await wait_until(lambda: cache.get(CACHE_KEY))
    finally:
        gateway.cancel()
        with pytest.raises(asyncio.CancelledError):
            await gateway


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_room_system(exit_stack, create_options):
    async def start(*, tone_hz=440, codec="PCMU", answer_mode="auto"):
        directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        options = create_options(ROOM_SYSTEM_CONFIG.format(directory=directory))
        system = RoomSystem(await exit_stack.enter_async_context(run_baresip(options)), directory)
        await system.create_account(tone_hz=tone_hz, codec=codec, answer_mode=answer_mode)
        return system

    return start


@pytest.fixture
def join_as_host(exit_stack):
    async def join(meeting, *, tone_hz=700):
        device = await run_in_thread(DeviceFactory, user=meeting.host)
        attendance = await run_in_thread(
            join_as_member, meeting_id=meeting.id, device=device, request=JoinRequest()
        )
        member = MeetingMember()
        exit_stack.push_async_callback(member.leave_meeting)
        await member.join_meeting(attendance.relay.token, tone_hz)
        return member

    return join
