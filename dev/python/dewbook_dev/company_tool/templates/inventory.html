{% extends "consultant.html" %}
{% from "macros.html" import search_form, table_note %}
{% block title %}Inventory{% endblock %}
{% block subtitle %}{{ on_hand.total() }} on hand. Enter 2 to add two, or -2 to take two away.{% endblock %}
{% block actions %}{{ search_form("Product or item number", search) }}{% endblock %}
{% block content %}
<div class="card">
  <table>
    <thead><tr><th>Product</th><th>Item</th><th class="number">Retail</th><th class="number">On hand</th><th class="number">Adjust</th></tr></thead>
    <tbody>
      {% for product in products[:max_row_count] %}
      {% set item = items.get(product.sku) %}
      <tr>
        <td><span class="swatch" style="background: {{ product.shadeColor or 'none' }}"></span><strong>{{ product | format_product_name }}</strong></td>
        <td class="muted">{{ product.sku }}</td>
        <td class="number">{{ product.retailPriceCents | format_money }}</td>
        <td class="number">
          {% if item and item.isTracked and on_hand[product.sku] <= item.lowThreshold %}<span class="badge warning">Low</span>{% endif %}
          <strong>{{ on_hand[product.sku] }}</strong>
        </td>
        <td>
          <form method="post" class="inline">
            <input type="hidden" name="sku" value="{{ product.sku }}" />
            <input name="delta" type="number" min="{{ -on_hand[product.sku] }}" max="9999" placeholder="±" required aria-label="Change for {{ product | format_product_name }}" />
            <button class="tonal" aria-label="Apply to {{ product | format_product_name }}">Apply</button>
          </form>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ table_note(products, "No product matches.") }}
</div>
{% endblock %}
