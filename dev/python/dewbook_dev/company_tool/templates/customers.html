{% extends "consultant.html" %}
{% from "macros.html" import search_form, table_note %}
{% block title %}Customers{% endblock %}
{% block subtitle %}{{ customers | length }} {{ "found" if search else "in her book" }}{% endblock %}
{% block actions %}{{ search_form("Search by name", search) }}{% endblock %}
{% block content %}
<div class="card">
  <table>
    <thead><tr><th>Name</th><th>Email</th><th>Phone</th><th>City</th><th>Company ID</th></tr></thead>
    <tbody>
      {% for customer in customers[:max_row_count] %}
      <tr>
        <td><a href="{{ page.base_url }}/customers/{{ customer.id }}">{{ customer | format_customer_name }}</a></td>
        <td>{{ customer.email }}</td>
        <td>{{ customer.phones | join(", ") }}</td>
        <td>{{ customer.address.city if customer.address else "" }}</td>
        <td class="muted">{{ customer.remoteId }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ table_note(customers, "Nobody matches." if search else "No customers yet. Add one in the app, or place a web order.") }}
</div>
{% endblock %}
