"""Password hashing, run off the event loop."""

import logging
import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# passlib logs a traceback when it cannot read bcrypt's version attribute.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)

# Plain bcrypt would truncate a password at 72 bytes.
_CRYPT_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accents."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await run_in_threadpool(_CRYPT_CONTEXT.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare `password` with `password_hash`. None fails, in the time that a real hash takes."""
    return await run_in_threadpool(
        _CRYPT_CONTEXT.verify, _normalize_password(password), password_hash
    )
