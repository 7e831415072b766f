"""Builds an email in which user text cannot add or alter a header."""

import re
from contextlib import suppress
from email.header import Header
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, formataddr

from dewbook.core.clock import get_current_time
from dewbook.outbound.errors import PermanentDeliveryError
from dewbook.outbound.schemas import Attachment, EmailContent

# `refold_source` leaves raw values as they are. Folding would encode the unsubscribe URL.
POLICY = SMTP.clone(cte_type="7bit", refold_source="none")
ADDRESS_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w.-]+", re.ASCII)
WORD_JOINER = "\u2060"


def build_email(
    content: EmailContent, attachment: Attachment | None, *, message_id: str, from_address: str
) -> EmailMessage:
    email = EmailMessage(policy=POLICY)
    email.set_raw("From", _format_mailbox(content.sender_name, from_address))
    email.set_raw("To", _format_mailbox(content.to_name, content.to_address))
    if content.reply_to_address:
        email.set_raw("Reply-To", _format_mailbox(content.sender_name, content.reply_to_address))
    email["Subject"] = _clean_header_text(content.subject)
    email["Date"] = format_datetime(get_current_time())
    # Every attempt has the same ID, so a mailbox can discard a repeated delivery.
    email.set_raw("Message-ID", f"<{message_id}@{email['From'].addresses[0].domain}>")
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


def _format_mailbox(name: str, address: str) -> str:
    """Return a raw header value. The library's own folding drops the quotes of a long name."""
    name = _clean_header_text(name)
    if name.isascii():
        return formataddr((name, _encode_address(address)))
    return f"{Header(name, 'utf-8').encode()} <{_encode_address(address)}>"


def _encode_address(address: str) -> str:
    local_part, _, domain = address.rpartition("@")
    with suppress(UnicodeError):
        ascii_address = f"{local_part}@{domain.encode('idna').decode()}"
        if ADDRESS_PATTERN.fullmatch(ascii_address) and "=?" not in ascii_address:
            return ascii_address
    raise PermanentDeliveryError("An address is malformed", code="invalid_address")
