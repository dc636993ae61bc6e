"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from tempfile import gettempdir
from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    session_secret: SecretStr = Field(min_length=32)
    token_encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(min_length=1)
    """Comma-separated Fernet keys. The first one encrypts, and any of them decrypts."""
    app_redirect_url: str = "topcard://auth"
    upload_directory: Path = Path(gettempdir()) / "topcard-uploads"
    """Holds attachments until they are sent. Every server process must see the same one."""
    is_scheduler_enabled: bool = True
    user_requests_per_minute: int = Field(default=1200, gt=0)
    sign_in_requests_per_minute: int = Field(default=60, gt=0)

    @field_validator("token_encryption_keys", mode="before")
    @classmethod
    def split_keys(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value

    @field_validator("token_encryption_keys")
    @classmethod
    def check_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys
