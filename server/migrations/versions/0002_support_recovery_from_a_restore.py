"""Support recovery from a restore"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("server_state", sa.Column("restored_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_ticket_submitted_deliveries",
        "ticket",
        ["consultant_id"],
        postgresql_where=sa.text("delivery_order_status = 'submitted'"),
    )
