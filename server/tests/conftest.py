from hypothesis import settings

pytest_plugins = [
    "tests.fixtures.services",
    "tests.fixtures.api",
    "tests.fixtures.run_queue",
    "tests.fixtures.runner",
    "tests.fixtures.private_services",
]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")
