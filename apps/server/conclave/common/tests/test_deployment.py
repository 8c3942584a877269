import re
import secrets
import subprocess
import sys

import yaml

from dev.environment import REPOSITORY_ROOT

OPERATOR_VALUES = {"DOMAIN": "meet.agency.example", "EMAIL_URL": "smtp://mail.agency.example"}


def get_compose_environment():
    compose_file = yaml.safe_load((REPOSITORY_ROOT / "deploy" / "compose.yaml").read_text())
    return {
        name: re.sub(
            r"\$\{(\w+):\?\}",
            lambda match: OPERATOR_VALUES.get(match[1], secrets.token_hex(32)),
            value,
        )
        for name, value in compose_file["services"]["server"]["environment"].items()
    }


def test_deployment_check_passes_with_the_compose_environment(settings):
    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=get_compose_environment(),
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr
