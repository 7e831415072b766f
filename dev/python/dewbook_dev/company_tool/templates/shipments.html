{% extends "consultant.html" %}
{% from "macros.html" import line_fields, shipment_badge, table_note, text_field %}
{% block title %}Shipments{% endblock %}
{% block subtitle %}Pack a box, then scan its label with the app.{% endblock %}
{% block content %}
<div class="columns">
  <form method="post" class="card form">
    <h2>New shipment</h2>
    {{ text_field("Tracking number", "number", new_number, is_required=true) }}
    {{ line_fields(products) }}
    <footer><button>Create shipment</button></footer>
  </form>
  <div class="card">
    <table>
      <thead><tr><th>Number</th><th class="number">Items</th><th>Status</th></tr></thead>
      <tbody>
        {% for shipment in shipments[:max_row_count] %}
        <tr>
          <td><a href="{{ page.base_url }}/shipments/{{ shipment.number | urlencode }}">{{ shipment.number }}</a></td>
          <td class="number">{{ shipment.lines | sum(attribute="quantity") }}</td>
          <td>{{ shipment_badge(shipment) }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {{ table_note(shipments, "No shipments yet.") }}
  </div>
</div>
{% endblock %}
