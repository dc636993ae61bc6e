"""The production entry: `uvicorn --factory topcard.main:create_production_app`."""

from typing import Self

from fastapi import FastAPI
from pydantic import Field, HttpUrl, SecretStr, model_validator

from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.chat.model import ChatCompletionsModel
from topcard.analysis.language_model import LanguageModel
from topcard.app import create_app
from topcard.clock import SystemClock
from topcard.config import Config
from topcard.context import Services
from topcard.google.provider import GoogleApiProvider


class ProductionConfig(Config):
    public_url: HttpUrl
    """Where Google and the app reach this server."""
    google_client_id: str
    google_client_secret: SecretStr
    model_base_url: HttpUrl | None = None
    model_name: str | None = None
    model_api_key: SecretStr = Field(default=SecretStr(""))

    @model_validator(mode="after")
    def check_model_settings(self) -> Self:
        if (self.model_base_url is None) != (self.model_name is None):
            raise ValueError("MODEL_BASE_URL and MODEL_NAME must be set together")
        return self


def create_production_app() -> FastAPI:
    config = ProductionConfig()
    clock = SystemClock()
    google = GoogleApiProvider(
        config.google_client_id,
        config.google_client_secret.get_secret_value(),
        f"{str(config.public_url).rstrip('/')}/auth/callback",
        clock,
    )
    return create_app(config, Services(clock, google, _create_language_model(config)))


def _create_language_model(config: ProductionConfig) -> LanguageModel:
    if config.model_base_url is None or config.model_name is None:
        return BuiltinModel()
    return ChatCompletionsModel(
        str(config.model_base_url), config.model_name, config.model_api_key.get_secret_value()
    )
