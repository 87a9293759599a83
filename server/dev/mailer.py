"""The stand-in for SMTP: prints each message and writes it to a directory as JSON."""

import json
import time
from dataclasses import asdict, dataclass
from pathlib import Path

from curlprint.mail.mailer import MailMessage


@dataclass
class DirectoryMailer:
    directory: Path

    async def send_message(self, message: MailMessage) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        path = self.directory / f"{time.time_ns()}.json"
        path.write_text(json.dumps(asdict(message), indent=2))
        print(f"Mail to {message.recipient}: {message.subject}\n\n{message.body}", flush=True)
