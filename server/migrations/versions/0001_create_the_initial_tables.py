"""Create the initial tables"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "api_key",
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_api_key")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_key_key_hash")),
    )
    op.create_table(
        "consultant",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("company_account_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultant")),
        sa.UniqueConstraint("company_account_id", name=op.f("uq_consultant_company_account_id")),
    )
    op.create_table(
        "invoice_terms",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_terms")),
    )
    op.create_table(
        "product",
        sa.Column("sku", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("shade", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("shade_color", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("size_label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("package_type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("retail_price_cents", sa.Integer(), nullable=False),
        sa.Column("image_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("sku", name=op.f("pk_product")),
    )
    op.create_index(op.f("ix_product_version"), "product", ["version"], unique=False)
    op.create_table(
        "server_state",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("catalog_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_server_state")),
    )
    op.create_table(
        "applied_change",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_applied_change_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_applied_change")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_auth_session_consultant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_consultant_id"), "auth_session", ["consultant_id"], unique=False
    )
    op.create_table(
        "customer",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("remote_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("first_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "phones", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "birthday", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "anniversary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("skin_type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_sms_opted_out", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_customer_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_customer")),
    )
    op.create_index(
        op.f("ix_customer_consultant_id_version"),
        "customer",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "customer_tag",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("tag_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_customer_tag_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_customer_tag")),
    )
    op.create_index(
        op.f("ix_customer_tag_consultant_id_customer_id"),
        "customer_tag",
        ["consultant_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_tag_consultant_id_version"),
        "customer_tag",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "delivery_order",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("ticket_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("rejection_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_delivery_order_consultant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_order")),
    )
    op.create_index(
        op.f("ix_delivery_order_status_submitted_at_id"),
        "delivery_order",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "email_subscription",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("address_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_unsubscribed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_email_subscription_consultant_id")
        ),
        sa.PrimaryKeyConstraint(
            "consultant_id", "address_hash", name=op.f("pk_email_subscription")
        ),
        sa.UniqueConstraint("token", name=op.f("uq_email_subscription_token")),
    )
    op.create_table(
        "installation",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("ticket_prefix", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_installation_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_installation")),
        sa.UniqueConstraint(
            "consultant_id",
            "ticket_prefix",
            name=op.f("uq_installation_consultant_id_ticket_prefix"),
        ),
    )
    op.create_table(
        "inventory_item",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("sku", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("low_threshold", sa.Integer(), nullable=False),
        sa.Column("manual_order_quantity", sa.Integer(), nullable=False),
        sa.Column("is_tracked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_inventory_item_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "sku", name=op.f("pk_inventory_item")),
    )
    op.create_index(
        op.f("ix_inventory_item_consultant_id_version"),
        "inventory_item",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "message_send",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("channel", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("delivery_method", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "recipients", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_message_send_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_message_send")),
    )
    op.create_index(
        op.f("ix_message_send_consultant_id_version"),
        "message_send",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "movement",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("sku", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("adjustment_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("counted_quantity", sa.Integer(), nullable=True),
        sa.Column("reference_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("line_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_movement_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_movement")),
    )
    op.create_index(
        op.f("ix_movement_consultant_id_reference_id"),
        "movement",
        ["consultant_id", "reference_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_movement_consultant_id_sku"), "movement", ["consultant_id", "sku"], unique=False
    )
    op.create_index(
        op.f("ix_movement_consultant_id_version"),
        "movement",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "note",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_note_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_note")),
    )
    op.create_index(
        op.f("ix_note_consultant_id_customer_id"),
        "note",
        ["consultant_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_note_consultant_id_version"), "note", ["consultant_id", "version"], unique=False
    )
    op.create_table(
        "outbound_message",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("channel", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reference_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("attachment_filename", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("attachment_media_type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("attachment_data", sa.LargeBinary(), nullable=True),
        sa.Column("status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("error_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_outbound_message_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_outbound_message")),
    )
    op.create_index(
        op.f("ix_outbound_message_consultant_id_created_at"),
        "outbound_message",
        ["consultant_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbound_message_due_at"),
        "outbound_message",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "payment",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("method", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completion_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_payment_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_payment")),
    )
    op.create_index(
        op.f("ix_payment_consultant_id_ticket_id"),
        "payment",
        ["consultant_id", "ticket_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_consultant_id_version"),
        "payment",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "profile",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("default_tax_rate_ppm", sa.Integer(), nullable=True),
        sa.Column("wholesale_discount_ppm", sa.Integer(), nullable=False),
        sa.Column("is_follow_up_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_low_stock_alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_web_order_alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_birthday_alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_anniversary_alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_reminder_alert_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_profile_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_profile")),
    )
    op.create_table(
        "reminder",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("ticket_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("kind", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_reminder_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_reminder")),
    )
    op.create_index(
        op.f("ix_reminder_consultant_id_customer_id"),
        "reminder",
        ["consultant_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reminder_consultant_id_version"),
        "reminder",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "reorder_dismissal",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("dismissed_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_reorder_dismissal_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_reorder_dismissal")),
    )
    op.create_index(
        op.f("ix_reorder_dismissal_consultant_id_customer_id"),
        "reorder_dismissal",
        ["consultant_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reorder_dismissal_consultant_id_version"),
        "reorder_dismissal",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "shipment",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_shipment_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "number", name=op.f("pk_shipment")),
    )
    op.create_index(
        op.f("ix_shipment_consultant_id_version"),
        "shipment",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "six_things_list",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "items", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_six_things_list_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_six_things_list")),
    )
    op.create_index(
        op.f("ix_six_things_list_consultant_id_version"),
        "six_things_list",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "sync_counter",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_sync_counter_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", name=op.f("pk_sync_counter")),
    )
    op.create_table(
        "tag",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_tag_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_tag")),
    )
    op.create_index(
        op.f("ix_tag_consultant_id_version"), "tag", ["consultant_id", "version"], unique=False
    )
    op.create_table(
        "ticket",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "field_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("remote_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("customer_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("subtotal_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_rate_ppm", sa.Integer(), nullable=True),
        sa.Column("tax_rate_ppm", sa.Integer(), nullable=False),
        sa.Column("tax_cents", sa.BigInteger(), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("payment_method", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("payment_note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("sale_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completion_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_order_status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("delivery_attempt_count", sa.Integer(), nullable=False),
        sa.Column("delivery_rejection_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("invoice_email_status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("invoice_email_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_ticket_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "id", name=op.f("pk_ticket")),
    )
    op.create_index(
        op.f("ix_ticket_consultant_id_version"),
        "ticket",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "tombstone",
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("entity", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("entity_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultant_id"], ["consultant.id"], name=op.f("fk_tombstone_consultant_id")
        ),
        sa.PrimaryKeyConstraint("consultant_id", "entity", "entity_id", name=op.f("pk_tombstone")),
    )
    op.create_index(
        op.f("ix_tombstone_consultant_id_version"),
        "tombstone",
        ["consultant_id", "version"],
        unique=False,
    )
    op.create_table(
        "delivery_recipient",
        sa.Column("order_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("consultant_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "recipient", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["consultant_id", "customer_id"],
            ["customer.consultant_id", "customer.id"],
            name=op.f("fk_delivery_recipient_consultant_id_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["delivery_order.id"], name=op.f("fk_delivery_recipient_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_delivery_recipient")),
    )
    op.create_index(
        op.f("ix_delivery_recipient_consultant_id_customer_id"),
        "delivery_recipient",
        ["consultant_id", "customer_id"],
        unique=False,
    )
    op.execute(
        "INSERT INTO server_state (id, sync_epoch, catalog_version) "
        "VALUES (1, gen_random_uuid(), 0)"
    )
