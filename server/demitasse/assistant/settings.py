from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class LimitSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    assistant_free_daily_budget: int = 10_000
    assistant_member_daily_budget: int = 50_000
    # 300 students behind one address.
    assistant_new_installs_per_day_per_address: int = 300
    assistant_free_calls_per_day_per_address: int = 2000
    assistant_calls_per_hour_per_install: int = 120
    assistant_reports_per_hour_per_install: int = 5
    assistant_reports_per_hour_per_address: int = 30
    assistant_history_budget_bytes: int = 24_000


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    assistant_base_url: HttpUrl
    assistant_model: str = Field(max_length=200)
    assistant_api_key: SecretStr
    assistant_max_output_tokens: int = Field(default=2048, gt=0)
    assistant_stall_timeout_seconds: float = Field(default=30, gt=0)


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    report_sender_address: str
    report_recipient_address: str
