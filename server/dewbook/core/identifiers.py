from uuid import UUID, uuid5

# Stored IDs depend on this value, and the app uses the same one.
ID_NAMESPACE = UUID("6f1c2b0e-5a7d-4c39-9e84-d3b7a1f05c62")


def derive_id(*parts: str | int) -> str:
    """Return the same UUID for the same `parts` on the server and on every device."""
    return str(uuid5(ID_NAMESPACE, ":".join(str(part) for part in parts)))
