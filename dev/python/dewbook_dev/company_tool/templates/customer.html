{% extends "consultant.html" %}
{% from "macros.html" import text_field %}
{% block title %}{{ customer | format_customer_name }}{% endblock %}
{% block subtitle %}Customer since {{ customer.createdAt | format_date }}{% endblock %}
{% block content %}
{% set address = customer.address or {} %}
<form method="post" class="card form">
  <input type="hidden" name="original" value="{{ original }}" />
  <h2>Contact</h2>
  <div class="fields">
    {{ text_field("First name", "first_name", customer.firstName, is_required=true) }}
    {{ text_field("Last name", "last_name", customer.lastName) }}
    {{ text_field("Email", "email", customer.email, type="email") }}
    {{ text_field("Phones (separate with ;)", "phones", customer.phones | join("; ")) }}
    {{ text_field("Company ID", "remote_id", customer.remoteId) }}
  </div>
  <h2>Address</h2>
  <div class="fields">
    {{ text_field("Street", "street", address.get("street")) }}
    {{ text_field("City", "city", address.get("city")) }}
    {{ text_field("State", "region", address.get("region")) }}
    {{ text_field("ZIP code", "postal_code", address.get("postalCode")) }}
  </div>
  <footer><button>Save customer</button><a href="{{ page.base_url }}/customers">Cancel</a></footer>
</form>
{% endblock %}
