{% extends "consultant.html" %}
{% from "macros.html" import table_note %}
{% block title %}Delivery orders{% endblock %}
{% block subtitle %}Orders that she asked the company to ship to her customers.{% endblock %}
{% block content %}
<div class="card">
  <table>
    <thead><tr><th>Ticket</th><th>Deliver to</th><th>Products</th><th class="number">Decision</th></tr></thead>
    <tbody>
      {% for order in orders[:max_row_count] %}
      {% set decision_url = page.base_url ~ "/delivery-orders/" ~ order.id %}
      <tr>
        <td class="nowrap">
          <strong>{{ order.ticketNumber }}</strong>
          <small>{{ order.submittedAt | format_date }}{% if order.attempt > 1 %} · Attempt {{ order.attempt }}{% endif %}</small>
        </td>
        <td>
          {% if order.recipient %}
          {% set address = order.recipient.address %}
          <strong>{{ order.recipient.name }}</strong>
          <small>{{ address.street }}, {{ address.city }}, {{ address.region }} {{ address.postalCode }}</small>
          {% else %}<small>The customer was deleted</small>{% endif %}
        </td>
        <td>{% for line in order.lines %}<p>{{ line.quantity }} × {{ line | format_product_name }}</p>{% endfor %}</td>
        <td class="number">
          {% if order.status == "submitted" %}
          <div class="inline decision">
            <form method="post" action="{{ decision_url }}" class="inline decision">
              <input name="reason" placeholder="Reason" aria-label="Reason" maxlength="200" required />
              <button name="status" value="rejected" class="tonal">Reject</button>
            </form>
            <form method="post" action="{{ decision_url }}"><button name="status" value="accepted">Accept</button></form>
          </div>
          {% elif order.status == "accepted" %}<span class="badge success">Accepted</span>
          {% else %}<span class="badge error">Rejected</span><small>{{ order.rejectionReason }}</small>{% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ table_note(orders, "No delivery orders yet. Send one from a ticket in the app.") }}
</div>
{% endblock %}
