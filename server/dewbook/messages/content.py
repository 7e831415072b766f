"""Builds one recipient's message. It is given no other recipient, so it cannot reveal one."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from dewbook.core.errors import InvalidInputError
from dewbook.core.limits import FIRST_NAME_PLACEHOLDER
from dewbook.customers.schemas import Customer
from dewbook.messages.schemas import MessageSend
from dewbook.outbound.schemas import EmailContent
from dewbook.profiles.schemas import Profile

TEMPLATES = Environment(
    loader=PackageLoader("dewbook.messages"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class SenderIncompleteError(InvalidInputError):
    code = "sender_incomplete"


def personalize_text(template: str, customer: Customer) -> str:
    return template.replace(FIRST_NAME_PLACEHOLDER, customer.first_name)


def build_email_content(
    send: MessageSend, sender: Profile, customer: Customer, *, address: str, unsubscribe_url: str
) -> EmailContent:
    if sender.email is None:
        raise SenderIncompleteError("The profile has no email for Reply-To", field="email")
    subject = personalize_text(send.subject or "", customer)
    values = {
        "subject": subject,
        "body": personalize_text(send.body, customer),
        "sender": sender,
        "postal_address": _format_postal_address(sender),
        "unsubscribe_url": unsubscribe_url,
    }
    return EmailContent(
        to_address=address,
        to_name=customer.full_name,
        sender_name=sender.display_name,
        reply_to_address=sender.email,
        subject=subject,
        text=TEMPLATES.get_template("email.txt").render(values),
        html=TEMPLATES.get_template("email.html").render(values),
        unsubscribe_url=unsubscribe_url,
    )


def _format_postal_address(sender: Profile) -> str:
    address = sender.address
    if address is None or not address.is_complete:
        raise SenderIncompleteError("The profile has no complete postal address", field="address")
    return f"{address.street}, {address.city}, {address.region} {address.postal_code}"
