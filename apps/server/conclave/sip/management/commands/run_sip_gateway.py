import asyncio
import logging
import shutil
from argparse import ArgumentParser
from ipaddress import IPv4Address
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from conclave.common.coroutines import run_until_first_completes, wait_for_termination_signal
from conclave.sip.gateway.baresip import BaresipError, BaresipOptions
from conclave.sip.gateway.supervisor import run_gateway

DEFAULT_SIP_PORT = 5060


class Command(BaseCommand):
    help = "Runs baresip and connects its SIP calls to meetings. Run one for each deployment."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--address",
            type=IPv4Address,
            default="127.0.0.1",
            help="The local IPv4 address for SIP and RTP.",
        )
        parser.add_argument("--port", type=int, default=DEFAULT_SIP_PORT, help="The SIP port.")
        parser.add_argument(
            "--control-port", type=int, default=4444, help="baresip's control port on loopback."
        )
        parser.add_argument(
            "--domain", help="The host in dial-in addresses. The default is --address."
        )

    def handle(
        self,
        *args: Any,
        address: IPv4Address,
        port: int,
        control_port: int,
        domain: str | None,
        **options: Any,
    ) -> None:
        if shutil.which("baresip") is None:
            raise CommandError("baresip is not on the PATH. Its Debian package is baresip-core.")
        # libwebrtc logs routine negotiation as errors. Real failures arrive as exceptions.
        logging.getLogger("livekit").setLevel(logging.CRITICAL)
        port_suffix = "" if port == DEFAULT_SIP_PORT else f":{port}"
        gateway = run_gateway(
            BaresipOptions(address=str(address), sip_port=port, control_port=control_port),
            public_host=f"{domain or address}{port_suffix}",
        )
        try:
            asyncio.run(run_until_first_completes(gateway, wait_for_termination_signal()))
        except BaresipError as error:
            raise CommandError(error) from error
