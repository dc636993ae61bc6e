"""Refresh tokens at rest."""

from uuid import UUID

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.accounts.models import Credential
from topcard.config import Config


def store_refresh_token(config: Config, session: Session, refresh_token: str) -> UUID:
    """Return the id of the new credential."""
    encrypted_token = _create_cipher(config).encrypt(refresh_token.encode())
    credential = Credential(encrypted_refresh_token=encrypted_token)
    session.add(credential)
    session.flush()
    return credential.id


def decrypt_refresh_token(config: Config, credential: Credential) -> str:
    return _create_cipher(config).decrypt(credential.encrypted_refresh_token).decode()


def reencrypt_refresh_tokens(config: Config, session: Session) -> int:
    """Encrypt every token with the first key, and return their count."""
    cipher = _create_cipher(config)
    credentials = session.scalars(select(Credential).with_for_update(key_share=True)).all()
    for credential in credentials:
        credential.encrypted_refresh_token = cipher.rotate(credential.encrypted_refresh_token)
    return len(credentials)


def _create_cipher(config: Config) -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in config.token_encryption_keys])
