"""Builds an email in which user text cannot add or alter a header."""

import re
from email.errors import MessageError
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime

from dewbook.core.clock import get_current_time
from dewbook.outbound.errors import PermanentDeliveryError
from dewbook.outbound.schemas import Attachment, EmailContent

# `refold_source` keeps the unsubscribe URL on one line; folding would encode and break it.
POLICY = SMTP.clone(cte_type="7bit", refold_source="none")
WORD_JOINER = "\u2060"


def build_email(
    content: EmailContent, attachment: Attachment | None, *, message_id: str, from_address: str
) -> EmailMessage:
    sender = _build_address(content.sender_name, from_address)
    email = EmailMessage(policy=POLICY)
    email["From"] = sender
    email["To"] = _build_address(content.to_name, content.to_address)
    if content.reply_to_address:
        email["Reply-To"] = _build_address(content.sender_name, content.reply_to_address)
    email["Subject"] = _clean_header_text(content.subject)
    email["Date"] = format_datetime(get_current_time())
    # Every attempt has the same ID, so a mailbox can discard a repeated delivery.
    email.set_raw("Message-ID", f"<{message_id}@{sender.domain}>")
    if content.unsubscribe_url:
        email.set_raw("List-Unsubscribe", f"<{content.unsubscribe_url}>")
        email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"

    email.set_content(content.text)
    if content.html:
        email.add_alternative(content.html, subtype="html")
    if attachment:
        maintype, subtype = attachment.media_type.split("/")
        filename = _clean_header_text(attachment.filename)
        email.add_attachment(attachment.data, maintype=maintype, subtype=subtype, filename=filename)
    return email


def _clean_header_text(text: str) -> str:
    """Put `text` on one line, and keep a literal "=?" from being decoded as an encoded word."""
    return re.sub(r"[\s\x00-\x1f\x7f]+", " ", text).strip().replace("=?", f"={WORD_JOINER}?")


def _build_address(name: str, address: str) -> Address:
    local_part, _, domain = address.rpartition("@")
    try:
        ascii_address = f"{local_part}@{domain.encode('idna').decode()}"
        if not ascii_address.isascii() or "=?" in ascii_address:
            raise ValueError("The address is not plain ASCII")
        return Address(_clean_header_text(name), addr_spec=ascii_address)
    except (ValueError, MessageError) as error:
        raise PermanentDeliveryError("An address is malformed", code="invalid_address") from error
