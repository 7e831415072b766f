<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Email preferences</title>
    <style>
      :root { color-scheme: light dark; --background: #fcf4f4; --surface: #fff; --border: #efdde0; --text: #26131b; --muted: #74565f; --primary: #9b1b53; --on-primary: #fff; --tint: #fae3ec; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #1a0d14; --surface: #26151e; --border: #45293a; --text: #fbeaf1; --muted: #cda9b8; --primary: #f58db8; --on-primary: #3a0a20; --tint: #481f33; }
      }
      body { margin: 0; padding: 12vh 16px 24px; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
      main { box-sizing: border-box; max-width: 440px; margin: auto; padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); overflow-wrap: anywhere; }
      h1 { margin: 0; font: 600 26px/1.2 Georgia, serif; }
      p { margin: 12px 0 0; color: var(--muted); }
      strong { color: var(--text); font-weight: 600; }
      button { width: 100%; min-height: 52px; margin-top: 24px; border: 0; border-radius: 14px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; cursor: pointer; }
      button:active { opacity: 0.85; }
      button.secondary { background: var(--tint); color: var(--primary); }
    </style>
  </head>
  <body>
    <main>
      {% if sender_name is none %}
        <h1>This link is not valid</h1>
        <p>Check that you opened the whole link, or reply to the email and ask to be removed.</p>
      {% elif is_unsubscribed %}
        <h1>You are unsubscribed</h1>
        <p>You will get no more group emails from <strong>{{ sender_name }}</strong>. Invoices still arrive.</p>
        <form method="post"><button name="choice" value="subscribe" class="secondary">Subscribe again</button></form>
      {% else %}
        <h1>Email preferences</h1>
        <p>You get group emails from <strong>{{ sender_name }}</strong>. You can stop them at any time.</p>
        <form method="post"><button name="choice" value="unsubscribe">Unsubscribe</button></form>
      {% endif %}
    </main>
  </body>
</html>
