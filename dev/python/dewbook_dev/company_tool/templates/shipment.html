{% extends "consultant.html" %}
{% from "macros.html" import shipment_badge %}
{% block title %}Shipping label{% endblock %}
{% block subtitle %}In the app, open Inventory and tap Scan label.{% endblock %}
{% block actions %}{{ shipment_badge(shipment) }}{% endblock %}
{% block content %}
<div class="columns">
  <section class="label" aria-label="Label">
    <p><small>From</small>Marenvale Distribution Center</p>
    <p><small>Ship to</small><strong>{{ page.consultant.displayName }}</strong>Consultant {{ page.consultant.companyAccountId }}</p>
    <p>
      <small>Tracking number</small>
      {% if barcode_base64 %}<img src="data:image/svg+xml;base64,{{ barcode_base64 }}" alt="Barcode" />{% endif %}
      <strong data-testid="tracking-number">{{ shipment.number }}</strong>
    </p>
  </section>
  <div class="card">
    <table>
      <thead><tr><th>Product</th><th class="number">Packed</th><th class="number">Received</th></tr></thead>
      <tbody>
        {% for line in shipment.lines %}
        <tr>
          <td>{{ products[line.sku] | format_product_name if line.sku in products else line.sku }}</td>
          <td class="number">{{ line.quantity }}</td>
          <td class="number">{% if shipment.appliedAt %}{{ line.quantity if line.receivedQuantity is none else line.receivedQuantity }}{% else %}–{% endif %}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</div>
{% endblock %}
