"""KMZ: a ZIP archive of KML documents and their icons."""

import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from neve.errors import InputError
from neve.geodata.limits import MAX_UNPACKED_SIZE_MB


def extract_kml_documents(content: bytes) -> list[bytes]:
    """Return every KML document: GDAL writes one per layer, and `doc.kml` only links to them."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            members = [member for member in archive.infolist() if _is_kml_document(member)]
            _validate_members(members)
            return [_read_member(archive, member) for member in members]
    except (BadZipFile, zlib.error, EOFError, RuntimeError) as error:
        raise InputError(
            "The file is not a readable KMZ archive: it is damaged, encrypted or in another format."
        ) from error


def _is_kml_document(member: ZipInfo) -> bool:
    return member.filename.lower().endswith(".kml") and not member.filename.startswith("__MACOSX/")


def _validate_members(members: list[ZipInfo]) -> None:
    if not members:
        raise InputError("The KMZ archive holds no KML document.")
    if sum(member.file_size for member in members) > MAX_UNPACKED_SIZE_MB * 1_000_000:
        raise InputError(
            "The KMZ archive unpacks to more than %(limit)s MB.", limit=MAX_UNPACKED_SIZE_MB
        )


def _read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    # Only with these methods does `read(size)` bound memory when the header understates the size.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise BadZipFile(f"unsupported compression method {member.compress_type}")
    with archive.open(member) as file:
        return file.read(member.file_size)
