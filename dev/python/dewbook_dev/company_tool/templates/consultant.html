{% extends "base.html" %}

{% block navigation %}
<a class="person" href="{{ tool_path }}/" title="Switch consultant" id="consultant" data-cursor="{{ page.consultant.cursor }}" data-cursor-url="{{ page.base_url }}/cursor">
  <span class="avatar" aria-hidden="true">{{ page.consultant.displayName | format_initials }}</span>
  <span><strong>{{ page.consultant.displayName }}</strong><small>{{ page.consultant.companyAccountId }}</small></span>
</a>
<nav aria-label="Sections">
  {% for label, segment in page.request.app.state.sections %}
  {% set url = page.base_url ~ "/" ~ segment %}
  <a href="{{ url }}" aria-current="{{ 'page' if page.request.url.path.startswith(url) else 'false' }}">{{ label }}</a>
  {% endfor %}
</nav>
{% endblock %}

{% block notice %}
{% if "notice" in page.request.query_params %}
<p class="notice" role="status">{{ page.request.query_params["notice"] }}</p>
{% endif %}
{% endblock %}
