"""What a background task receives in place of a request's dependencies."""

from dataclasses import dataclass

from curlprint.database import SessionFactory
from curlprint.mail.mailer import Mailer
from curlprint.media.storage import MediaStorage


@dataclass(frozen=True)
class TaskContext:
    session_factory: SessionFactory
    media_storage: MediaStorage
    mailer: Mailer
