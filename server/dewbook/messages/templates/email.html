<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #fcf4f4; color: #26131b">
    <div style="max-width: 560px; margin: auto; font: 16px/24px Helvetica, Arial, sans-serif">
      <div style="padding: 24px; background: #fff; border: 1px solid #efdde0; border-radius: 16px; overflow-wrap: anywhere">
        {% for line in body.splitlines() %}
          {{ line }}<br />
        {% endfor %}
      </div>
      <p style="padding: 0 24px; color: #74565f; font-size: 13px; line-height: 20px">
        <strong>{{ sender.display_name }}</strong><br />
        {% if sender.phone %}
          {{ sender.phone }}<br />
        {% endif %}
        {{ postal_address }}<br />
        <a href="{{ unsubscribe_url }}" style="color: #9b1b53">Unsubscribe</a>
      </p>
    </div>
  </body>
</html>
