{% extends "consultant.html" %}
{% from "macros.html" import line_fields, text_field %}
{% block title %}Web order{% endblock %}
{% block subtitle %}Order from her personal web site. It arrives on her phone as draft W-{{ order_number }}.{% endblock %}
{% block content %}
<form method="post" class="card form">
  <input type="hidden" name="order_number" value="{{ order_number }}" />
  <h2>Buyer<small>A known email or phone matches her customer. Otherwise a new one is added.</small></h2>
  <div class="fields">
    {{ text_field("First name", "first_name", is_required=true) }}
    {{ text_field("Last name", "last_name") }}
    {{ text_field("Email", "email", type="email") }}
    {{ text_field("Phone", "phone", type="tel") }}
  </div>
  <h2>Order</h2>
  {{ line_fields(products) }}
  <div class="fields">
    <label>Tax rate (%)<input name="tax_percent" type="number" value="8.25" min="0" max="100" step="0.0001" required /></label>
    <label>Shipping ($)<input name="shipping" type="number" value="0.00" min="0" step="0.01" required /></label>
  </div>
  <label class="check"><input type="checkbox" name="is_prepaid" checked />Paid by card on the web site</label>
  <footer><button>Place order</button></footer>
</form>
{% endblock %}
