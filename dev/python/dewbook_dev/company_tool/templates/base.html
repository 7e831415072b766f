<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Marenvale</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{{ tool_path }}/static/tool.css" />
    <script type="module" src="{{ tool_path }}/static/tool.js"></script>
  </head>
  <body>
    <aside class="sidebar">
      <a class="brand" href="{{ tool_path }}/">Marenvale<small>Consultant office</small></a>
      {% block navigation %}{% endblock %}
      <p class="footnote">A stand-in for a company's tool, connected to Dewbook's /company API.</p>
    </aside>
    <main>
      {% block notice %}{% endblock %}
      <header>
        <div>
          <h1>{{ self.title() }}</h1>
          <p class="muted">{% block subtitle %}{% endblock %}</p>
        </div>
        {% block actions %}{% endblock %}
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
