{% extends "consultant.html" %}
{% from "macros.html" import table_note %}
{% block title %}Tickets{% endblock %}
{% block subtitle %}{{ tickets | length }} from her phone and her web site{% endblock %}
{% block actions %}<a class="button" href="{{ page.base_url }}/web-order">Place a web order</a>{% endblock %}
{% block content %}
{% set tones = {"draft": "warning", "completed": "success", "voided": ""} %}
<div class="card">
  <table>
    <thead><tr><th>Number</th><th>Date</th><th>Customer</th><th>Status</th><th class="number">Total</th><th class="number">Paid</th></tr></thead>
    <tbody>
      {% for ticket in tickets[:max_row_count] %}
      <tr>
        <td class="nowrap"><strong>{{ ticket.number }}</strong></td>
        <td class="nowrap">{{ ticket.saleDate | format_date }}</td>
        <td>{{ ticket.customerName }}<small class="ellipsis">{{ ticket.lines | map("format_product_name") | join(" · ") }}</small></td>
        <td class="nowrap">
          <span class="badge {{ tones[ticket.status] }}">{{ ticket.status | capitalize }}</span>
          {% if ticket.source == "webSite" %}<span class="badge info">Web</span>{% endif %}
        </td>
        <td class="number"><strong>{{ ticket.totalCents | format_money }}</strong></td>
        <td class="number">{{ paid_cents[ticket.id] | format_money }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ table_note(tickets, "No tickets yet. Ring one up in the app, or place a web order.") }}
</div>
{% endblock %}
