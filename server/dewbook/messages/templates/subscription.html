{% extends "layout.html" %}

{% macro render_form(label, choice) %}
  <form method="post">
    <button name="choice" value="{{ choice }}" style="width: 100%; min-height: 52px; border: 0; border-radius: 14px; background: #9b1b53; color: #fff; font: inherit; font-weight: 600">
      {{ label }}
    </button>
  </form>
{% endmacro %}

{% block title %}Email preferences{% endblock %}

{% block card %}
  {% if sender_name is none %}
    <h1 style="margin-top: 0; font-size: 22px">This link is not valid</h1>
    <p>Check that you opened the whole link, or reply to the email and ask to be removed.</p>
  {% elif is_unsubscribed %}
    <h1 style="margin-top: 0; font-size: 22px">You are unsubscribed</h1>
    <p>You will get no more group emails from {{ sender_name }}. Invoices still arrive.</p>
    {{ render_form("Subscribe again", "subscribe") }}
  {% else %}
    <h1 style="margin-top: 0; font-size: 22px">Email preferences</h1>
    <p>You get group emails from {{ sender_name }}. You can stop them at any time.</p>
    {{ render_form("Unsubscribe", "unsubscribe") }}
  {% endif %}
{% endblock %}
