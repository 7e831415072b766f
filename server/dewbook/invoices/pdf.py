from http import HTTPStatus

from fastapi import UploadFile

from dewbook.core.errors import ApiError, InvalidInputError
from dewbook.invoices.schemas import MAX_PDF_BYTES

# Readers look for the end marker within this many bytes of the end.
TRAILER_BYTES = 1024


class PdfTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "pdf_too_large"


def read_pdf(upload: UploadFile) -> bytes:
    """Return the content of `upload`. Its declared name and media type are not trusted."""
    content = upload.file.read(MAX_PDF_BYTES + 1)
    if len(content) > MAX_PDF_BYTES:
        raise PdfTooLargeError(f"pdf exceeds {MAX_PDF_BYTES} bytes", field="pdf")
    if not content.startswith(b"%PDF-") or b"%%EOF" not in content[-TRAILER_BYTES:]:
        raise InvalidInputError("pdf is not a complete PDF file", code="invalid_pdf", field="pdf")
    return content
