"""A private PostgreSQL cluster that a test may stop and start."""

import os
import shutil
import signal
import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from dev.processes import find_free_port, run_process, wait_until

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        self.exit_stack = ExitStack()

    def initialize(self):
        if CLUSTER_USER:
            shutil.chown(self.directory, CLUSTER_USER)
        command = [self.binaries / "initdb", "-D", "data", "-U", "postgres", "-A", "trust"]
        command += ["--no-sync", "--no-locale", "--encoding=UTF8"]
        subprocess.run(command, check=True, cwd=self.directory, user=CLUSTER_USER)

    def start(self):
        command = [self.binaries / "postgres", "-D", "data", "-p", self.port, "-h", "127.0.0.1"]
        command += ["-c", "unix_socket_directories=", "-c", "fsync=off"]
        self.process = self.exit_stack.enter_context(
            run_process(
                command,
                cwd=self.directory,
                log_path=self.directory / "postgres.log",
                user=CLUSTER_USER,
            )
        )
        wait_until(self.is_accepting_connections)

    def stop(self):
        self.process.send_signal(signal.SIGINT)  # Fast shutdown: it terminates every session.
        self.process.wait(30)
        self.exit_stack.close()

    def is_accepting_connections(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True


@contextmanager
def run_cluster():
    # Not pytest's tmp_path, whose parent directory CLUSTER_USER cannot enter.
    with TemporaryDirectory() as directory:
        cluster = Cluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop()
