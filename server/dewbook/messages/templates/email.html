{% extends "layout.html" %}

{% block title %}{{ subject }}{% endblock %}

{% block card %}
  {% for line in body.splitlines() %}
    {{ line }}<br />
  {% endfor %}
{% endblock %}

{% block footer %}
  <p style="padding: 0 24px; color: #74565f; font-size: 13px; line-height: 20px">
    <strong>{{ sender.display_name }}</strong><br />
    {% if sender.phone %}
      {{ sender.phone }}<br />
    {% endif %}
    {{ postal_address }}<br />
    <a href="{{ unsubscribe_url }}" style="color: #9b1b53">Unsubscribe</a>
  </p>
{% endblock %}
