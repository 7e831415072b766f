{% extends "base.html" %}
{% block title %}This page could not be opened{% endblock %}
{% block subtitle %}{{ message }}{% endblock %}
{% block content %}<p><a class="button" href="{{ tool_path }}/">Back to consultants</a></p>{% endblock %}
