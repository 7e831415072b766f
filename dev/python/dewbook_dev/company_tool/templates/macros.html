{% macro text_field(label, name, value="", type="text", is_required=false) %}
<label>{{ label }}<input name="{{ name }}" type="{{ type }}" value="{{ value }}" {{ "required" if is_required }} /></label>
{% endmacro %}

{% macro search_form(label, search) %}
<form role="search"><input type="search" name="search" value="{{ search }}" placeholder="{{ label }}" aria-label="{{ label }}" /></form>
{% endmacro %}

{% macro line_fields(products) %}
<div class="line line-headings" aria-hidden="true"><span>Product</span><span>Quantity</span></div>
{% for row_number in range(1, 4) %}
<div class="line">
  <select name="sku" aria-label="Product {{ row_number }}" {{ "required" if loop.first }}>
    <option value="">{{ "Choose a product" if loop.first else "Another product (optional)" }}</option>
    {% for product in products if product.isActive %}
    <option value="{{ product.sku }}">{{ product | format_product_name }} · {{ product.retailPriceCents | format_money }}</option>
    {% endfor %}
  </select>
  <input name="quantity" type="number" value="1" min="1" max="9999" required aria-label="Quantity {{ row_number }}" />
</div>
{% endfor %}
{% endmacro %}

{% macro shipment_badge(shipment) %}
{% if shipment.appliedAt %}<span class="badge success">Received {{ shipment.appliedAt | format_date }}</span>
{% else %}<span class="badge info">On its way</span>{% endif %}
{% endmacro %}

{% macro table_note(rows, empty_message) %}
{% if not rows %}<p class="empty">{{ empty_message }}</p>
{% elif rows | length > max_row_count %}<p class="empty">Showing {{ max_row_count }} of {{ rows | length }}.</p>{% endif %}
{% endmacro %}
