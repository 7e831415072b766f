{% extends "consultant.html" %}
{% from "macros.html" import search_form, table_note %}
{% block title %}Mail and texts{% endblock %}
{% block subtitle %}What the server sent for any consultant. None of it leaves this computer.{% endblock %}
{% block actions %}{{ search_form("Search address or text", search) }}{% endblock %}
{% block content %}
<div class="card">
  {% for message in messages[:max_row_count] %}
  <details class="message" {{ "open" if loop.first }}>
    <summary>
      <span class="badge {{ 'info' if message.channel == 'email' else 'success' }}">{{ "Email" if message.channel == "email" else "Text" }}</span>
      <strong>{{ message.recipients | join(", ") }}</strong>
      <span>{{ message.headers.get("Subject", message.text) | truncate(70) }}</span>
      <span class="muted nowrap">{{ message.received_at.astimezone().strftime("%b %d, %H:%M") }}</span>
    </summary>
    {% for name in ["From", "Reply-To", "To"] if name in message.headers %}
    <p class="muted">{{ name }}: {{ message.headers[name] }}</p>
    {% endfor %}
    {% if message.html %}
    <iframe title="The email's HTML" sandbox="allow-forms allow-top-navigation-by-user-activation" loading="lazy" srcdoc="{{ '<base target=_top>' ~ message.html }}"></iframe>
    {% else %}
    <pre>{{ message.text }}</pre>
    {% endif %}
    {% for attachment in message.attachments %}
    <p><a download="{{ attachment.filename }}" href="data:{{ attachment.media_type }};base64,{{ attachment.base64_data }}">{{ attachment.filename }}</a></p>
    {% endfor %}
  </details>
  {% endfor %}
  {{ table_note(messages, "Nothing matches." if search else "Nothing has been sent yet.") }}
</div>
{% endblock %}
