"""Streams a member's records and photos as a ZIP archive."""

import io
from collections.abc import AsyncIterator, Sequence
from typing import TYPE_CHECKING
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json

from curlprint.accounts.export_records import RecordsByTable
from curlprint.media.models import MediaRow
from curlprint.media.storage import MediaStorage

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer


class _UnseekableBuffer(io.RawIOBase):
    """ZipFile never revisits what it wrote to an unseekable file, so that can be sent at once."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: "ReadableBuffer") -> int:
        self._content += data
        return memoryview(data).nbytes

    def drain_content(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


async def stream_export_archive(
    records_by_table: RecordsByTable, photos: Sequence[MediaRow], storage: MediaStorage
) -> AsyncIterator[bytes]:
    """Yield the archive with one photo in memory at a time. A storage outage aborts it."""
    buffer = _UnseekableBuffer()
    with ZipFile(buffer, "w") as archive:
        await run_in_threadpool(_write_records, archive, records_by_table)
        for photo in photos:
            jpeg = await storage.read_file(photo.storage_key)
            # None means that the member deleted the photo during the download.
            if jpeg is not None:
                archive.writestr(f"photos/{photo.purpose}/{photo.id}.jpg", jpeg)
                yield buffer.drain_content()
    yield buffer.drain_content()


def _write_records(archive: ZipFile, records_by_table: RecordsByTable) -> None:
    for table_name, records in records_by_table.items():
        archive.writestr(f"{table_name}.json", to_json(records, indent=2), ZIP_DEFLATED)
