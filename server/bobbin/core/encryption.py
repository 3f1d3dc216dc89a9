"""Encryption at rest. The server holds the keys: the first encrypts, and any of them decrypts."""

from functools import lru_cache

from cryptography.fernet import MultiFernet
from pydantic import SecretStr

from bobbin.core.settings import get_settings, parse_encryption_keys


def encrypt_text(text: str) -> bytes | None:
    return get_cipher().encrypt(text.encode()) if text else None


def decrypt_text(encrypted_text: bytes | None) -> str:
    return get_cipher().decrypt(encrypted_text).decode() if encrypted_text else ""


def get_cipher() -> MultiFernet:
    return _create_cipher(get_settings().encryption_keys)


@lru_cache(maxsize=1)
def _create_cipher(keys: SecretStr) -> MultiFernet:
    return MultiFernet(parse_encryption_keys(keys))
