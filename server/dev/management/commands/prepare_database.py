from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database at DATABASE_URL if it is missing, then apply migrations."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_missing()
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"Cannot use PostgreSQL at DATABASE_URL: {reason}") from None
        call_command("migrate", verbosity=0)
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is ready.")


def create_database_if_missing() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance:
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
