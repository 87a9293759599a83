from uuid import uuid4

from passlib.hash import bcrypt_sha256

from curlprint.auth.models import UserRow

PASSWORD = "correct horse battery"
# The minimum cost keeps sign-in tests quick.
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


async def create_user(session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": PASSWORD_HASH,
        "display_name": "Test Member",
    }
    user = UserRow(**defaults | overrides)
    session.add(user)
    await session.commit()
    return user
