<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #fcf4f4; color: #26131b">
    <div style="max-width: 560px; margin: auto; font: 16px/24px Helvetica, Arial, sans-serif">
      <div style="padding: 24px; background: #fff; border: 1px solid #efdde0; border-radius: 16px; overflow-wrap: anywhere">
        {% block card %}{% endblock %}
      </div>
      {% block footer %}{% endblock %}
    </div>
  </body>
</html>
