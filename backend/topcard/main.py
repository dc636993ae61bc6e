"""The production entry: `python -m topcard.main`."""

import argparse
import logging
import sys
from typing import Self

from fastapi import FastAPI
from pydantic import Field, HttpUrl, SecretStr, ValidationError, model_validator
from sqlalchemy.orm import Session

from topcard.accounts.credentials import reencrypt_refresh_tokens
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.chat.model import ChatCompletionsModel
from topcard.analysis.language_model import LanguageModel
from topcard.app import create_app
from topcard.clock import SystemClock
from topcard.config import Config
from topcard.context import Services
from topcard.database import create_database_engine
from topcard.google.provider import GoogleApiProvider
from topcard.logs import configure_logging
from topcard.migrations import upgrade_database
from topcard.serving import serve_app
from topcard.unsubscribe.network import SystemUnsubscribeNetwork

logger = logging.getLogger("topcard.main")


class ProductionConfig(Config):
    host: str = "127.0.0.1"
    port: int = 8000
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


def create_production_app(config: ProductionConfig) -> FastAPI:
    clock = SystemClock()
    google = GoogleApiProvider(
        config.google_client_id,
        config.google_client_secret.get_secret_value(),
        f"{str(config.public_url).rstrip('/')}/auth/callback",
        clock,
    )
    services = Services(clock, google, _create_language_model(config), SystemUnsubscribeNetwork())
    return create_app(config, services)


def _create_language_model(config: ProductionConfig) -> LanguageModel:
    if config.model_base_url is None or config.model_name is None:
        return BuiltinModel()
    return ChatCompletionsModel(
        str(config.model_base_url), config.model_name, config.model_api_key.get_secret_value()
    )


def _load_config() -> ProductionConfig:
    try:
        return ProductionConfig()
    except ValidationError as error:
        problems = [
            f"  {''.join(map(str, entry['loc'][:1])).upper()}: {entry['msg']}"
            for entry in error.errors()
        ]
        sys.exit("\n".join(["Invalid settings (see .env.example):", *problems]))


def _serve_api(config: ProductionConfig) -> None:
    upgrade_database(config.database_url)
    serve_app(create_production_app(config), config.host, config.port)


def _rotate_token_key(config: ProductionConfig) -> None:
    with Session(create_database_engine(config.database_url)) as session, session.begin():
        token_count = reencrypt_refresh_tokens(config, session)
    logger.info("Encrypted %d tokens with the first key of TOKEN_ENCRYPTION_KEYS.", token_count)


def main() -> None:
    commands = {"serve": _serve_api, "rotate-token-key": _rotate_token_key}
    parser = argparse.ArgumentParser(description="Run the Topcard server.")
    parser.add_argument("command", nargs="?", choices=commands, default="serve")
    run_command = commands[parser.parse_args().command]
    config = _load_config()
    configure_logging()
    run_command(config)


if __name__ == "__main__":
    main()
