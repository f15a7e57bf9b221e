from pydantic_settings import BaseSettings, SettingsConfigDict


class ConnectionSettings(BaseSettings):
    """Addresses of the shared services. A field is read from the variable of the same name."""

    # A validation error would otherwise print the URLs and their passwords.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    redis_url: str
    redis_key_prefix: str = "demitasse"


class Settings(ConnectionSettings):
    """Settings of the API process."""

    database_url: str

    runs_per_minute_per_install: int = 60
    # 300 students behind one address, each running every five seconds.
    runs_per_minute_per_address: int = 3600
    max_queued_run_count: int = 600
    max_unfinished_runs_per_install: int = 4
    # 300 students who press Run at once. Keep it below max_queued_run_count.
    max_unfinished_runs_per_address: int = 300
