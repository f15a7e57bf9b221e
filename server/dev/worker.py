"""Development entry of the run worker: python -m dev.worker"""

import argparse
import asyncio
import sys

from demitasse.errors import ConfigurationError
from demitasse.logs import configure_logging
from demitasse.run_worker.jdks import find_jdks
from demitasse.run_worker.process import Launcher
from demitasse.run_worker.sandbox import SandboxLauncher
from demitasse.run_worker.settings import WorkerSettings
from demitasse.run_worker.worker import run_worker
from dev.environment import apply_local_defaults
from dev.unsandboxed_launcher import UnsandboxedLauncher


def create_launcher(platform: str, serves_lan: bool) -> Launcher:
    if platform == "linux":
        return SandboxLauncher()
    if serves_lan:
        raise ConfigurationError(
            "--lan needs the sandbox, which exists only on Linux. Without it, "
            "anyone on the network could run code on this computer."
        )
    return UnsandboxedLauncher()


def parse_lan_option() -> bool:
    parser = argparse.ArgumentParser()
    parser.add_argument("--lan", action="store_true", help="the API is reachable from the network")
    return bool(parser.parse_args().lan)


def main() -> None:
    apply_local_defaults()
    configure_logging()
    settings = WorkerSettings()
    try:
        launcher = create_launcher(sys.platform, parse_lan_option())
        asyncio.run(run_worker(settings, launcher, find_jdks(settings)))
    except ConfigurationError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
