from io import StringIO

import pytest
from django.core.management import call_command

from dev.processes import SERVER_DIRECTORY


@pytest.mark.django_db
def test_migrations_are_current():
    output = StringIO()

    call_command("makemigrations", dry_run=True, stdout=output)

    assert output.getvalue() == "No changes detected\n"


def test_openapi_file_is_current(tmp_path):
    path = tmp_path / "openapi.yaml"

    call_command("spectacular", validate=True, fail_on_warn=True, file=path)

    is_current = path.read_bytes() == (SERVER_DIRECTORY / "openapi.yaml").read_bytes()
    assert is_current, "Regenerate openapi.yaml with the command in docs/api.md"
