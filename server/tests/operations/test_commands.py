import subprocess
import sys
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from dev.processes import SERVER_DIRECTORY, find_free_port
from evenbill.tools.registry import TOOLS


def test_vet_model_reports_every_tool(mock_server_url, settings):
    settings.AI_BASE_URL = f"{mock_server_url}/v1"
    output = StringIO()

    call_command("vet_model", stdout=output)

    *rows, summary = output.getvalue().splitlines()
    assert [(row.split()[0], row.split()[-1]) for row in rows] == [
        (name, "valid") for name in TOOLS
    ]
    assert summary == f"{len(TOOLS)} of {len(TOOLS)} outputs of test-model are valid."


def test_vet_model_fails_and_names_the_invalid_field(provider, run_result):
    provider.set_result({**run_result, "suggestedCodes": "none"})
    output = StringIO()

    with pytest.raises(CommandError, match="0 of 1 outputs"):
        call_command("vet_model", tool=["coverage"], stdout=output)

    assert "invalid_output: suggestedCodes not_a_list" in output.getvalue()


def test_prepare_database_reports_unreachable_postgresql_in_one_line():
    completed = subprocess.run(
        [sys.executable, "manage.py", "prepare_database", "--settings", "dev.settings"],
        cwd=SERVER_DIRECTORY,
        env={"DATABASE_URL": f"postgresql://user@127.0.0.1:{find_free_port()}/evenbill"},
        capture_output=True,
        text=True,
    )

    [line] = completed.stderr.splitlines()
    assert completed.returncode == 1
    assert "Cannot use PostgreSQL at DATABASE_URL" in line
