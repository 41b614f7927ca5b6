"""A private PostgreSQL server, which a test can restart."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import pytest

# PostgreSQL refuses to run as root.
SERVER_USER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    search_path = os.environ["PATH"]
    if shutil.which("pg_config"):
        search_path += os.pathsep + subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return shutil.which(name, path=search_path) or pytest.fail(
        f"PostgreSQL's {name} is not on PATH", pytrace=False
    )


class PostgresServer:
    """Listens only on a Unix socket in `directory`."""

    def __init__(self, directory):
        self._directory = directory
        self.database_url = f"postgresql://postgres@/eurogauge?host={directory}&port=5432"

    def run_program(self, name, *arguments):
        command = [find_program(name), "--pgdata", Path(self._directory, "data"), *arguments]
        subprocess.run(command, cwd=self._directory, user=SERVER_USER, check=True)

    def restart_after_crash(self):
        self.run_program("pg_ctl", "restart", "--mode=immediate", "--log=server.log")


@contextmanager
def run_postgres():
    with tempfile.TemporaryDirectory() as directory:
        if SERVER_USER:
            shutil.chown(directory, SERVER_USER)
        server = PostgresServer(directory)
        server.run_program("initdb", "--username=postgres", "--auth=trust", "--no-locale", "--no-sync")
        options = f"-c listen_addresses='' -p 5432 -k {directory} -c fsync=off"
        server.run_program("pg_ctl", "start", "--log=server.log", "--options", options)
        try:
            yield server
        finally:
            server.run_program("pg_ctl", "stop", "--mode=immediate")
