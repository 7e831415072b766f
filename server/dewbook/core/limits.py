"""Input limits. The OpenAPI document exports them, so the app's forms apply the same values."""

MAX_NAME_LENGTH = 100
MAX_IDENTIFIER_LENGTH = 64
MAX_EMAIL_LENGTH = 254
EMAIL_PATTERN = (
    r'^[^\s\x00-\x1f@<>(),;:"\\]+@[^\s\x00-\x1f@<>(),;:"\\.]+(\.[^\s\x00-\x1f@<>(),;:"\\.]+)+$'
)
MAX_PHONE_LENGTH = 40
MAX_PHONE_COUNT = 10
MAX_SHORT_TEXT_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MAX_TAG_LENGTH = 30
MAX_SIX_THINGS_ITEM_LENGTH = 60
MAX_SIX_THINGS_ITEM_COUNT = 6
MAX_PASSWORD_LENGTH = 256
MAX_AMOUNT_CENTS = 9_999_999
MAX_QUANTITY = 9999
MAX_LINE_COUNT = 500
MAX_RATE_PPM = 1_000_000
MAX_RECIPIENT_COUNT = 200
MAX_EMAIL_BODY_LENGTH = 5000
MAX_SMS_BODY_LENGTH = 500
FIRST_NAME_PLACEHOLDER = "{firstName}"
PLACEHOLDER_PATTERN = r"\{+[^{}\n]*\}+"
# The alphabet of GSM 03.38. An extension character takes two septets.
GSM_BASIC_CHARACTERS = (
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = "\f^{}\\[~]|€"
MAX_PUSH_CHANGE_COUNT = 500
MAX_PULL_PAGE_SIZE = 10_000
MAX_COMPANY_BATCH_SIZE = 1000
MAX_REQUEST_BYTES = 16 * 1024 * 1024
EVENT_HEARTBEAT_SECONDS = 15
MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 20_000
MAX_IMPORT_COLUMN_COUNT = 200


def export_limits() -> dict[str, int | str]:
    return {name: value for name, value in globals().items() if name.isupper()}
