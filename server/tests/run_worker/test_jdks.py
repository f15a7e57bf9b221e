import os

import pytest

from demitasse.errors import ConfigurationError
from demitasse.run_worker.jdks import find_jdks
from demitasse.run_worker.settings import WorkerSettings


def find_fake_jdks(directory, *version_strings):
    for version_string in version_strings:
        binary_directory = directory / version_string / "bin"
        binary_directory.mkdir(parents=True)
        (binary_directory / "javac").touch()
        java = binary_directory / "java"
        java.write_text(f"#!/bin/sh\necho 'openjdk full version \"{version_string}\"' >&2\n")
        java.chmod(0o755)
    java_homes = os.pathsep.join(str(directory / name) for name in version_strings)
    return find_jdks(WorkerSettings(java_homes=java_homes))


def test_version_maps_to_the_nearest_jdk_that_is_not_older(tmp_path):
    jdks = find_fake_jdks(tmp_path, "22.0.1+8", "1.8.0_402-b06", "17.0.9+9")

    versions = {version: jdk.version for version, jdk in jdks.by_version.items()}
    assert versions == {"8": 8, "11": 17, "17": 17, "21": 22}


def test_versions_without_their_own_jdk_are_reported(tmp_path):
    assert find_fake_jdks(tmp_path, "25+36", "11.0.2+9").missing_versions == ["8", "17", "21"]


def test_jdk_8_alone_is_rejected(tmp_path):
    with pytest.raises(ConfigurationError, match="No JDK 11 or later"):
        find_fake_jdks(tmp_path, "1.8.0_402-b06")


def test_entry_without_javac_is_named(tmp_path):
    with pytest.raises(ConfigurationError, match=f"JAVA_HOMES: {tmp_path} has no bin/javac"):
        find_jdks(WorkerSettings(java_homes=str(tmp_path)))
