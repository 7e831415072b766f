{% extends "base.html" %}
{% block title %}Consultants{% endblock %}
{% block subtitle %}Choose whose book to open. What you change here reaches her phone at once.{% endblock %}
{% block content %}
<div class="tiles">
  {% for consultant in consultants %}
  <a class="person" href="{{ tool_path }}/{{ consultant.companyAccountId | urlencode }}/customers">
    <span class="avatar" aria-hidden="true">{{ consultant.displayName | format_initials }}</span>
    <span><strong>{{ consultant.displayName }}</strong><small>{{ consultant.companyAccountId }}</small></span>
    <span class="badge {{ 'success' if consultant.isActive }}">{{ "Active" if consultant.isActive else "Deactivated" }}</span>
  </a>
  {% else %}
  <p class="empty">No consultants yet.</p>
  {% endfor %}
</div>
{% endblock %}
