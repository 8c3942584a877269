{% load tz %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>Conclave meeting</title>
    <style>
      :root { color-scheme: light dark; --background: #f6f4f2; --card: #fff; --text: #1a1a1a; --muted: #68625e; --primary: #bf432a; --on-primary: #fff; --secure: #356a6e; --secure-tint: #e4f0f0; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #121110; --card: #242120; --text: #f1eeec; --muted: #a9a29d; --primary: #ff9680; --on-primary: #2a0e07; --secure: #8cc7cb; --secure-tint: #1b3032; }
      }
      * { box-sizing: border-box; margin: 0; }
      body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: var(--background); color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif; }
      main { display: grid; gap: 16px; width: 100%; max-width: 420px; padding: 32px 24px; border-radius: 24px; background: var(--card); text-align: center; overflow-wrap: anywhere; }
      svg { justify-self: center; width: 64px; height: 64px; border-radius: 16px; }
      h1 { font-size: 24px; line-height: 1.25; }
      p { color: var(--muted); }
      a { color: var(--primary); font-weight: 600; }
      .button { padding: 14px 24px; border-radius: 999px; background: var(--primary); color: var(--on-primary); text-decoration: none; }
      .secure { padding: 12px; border-radius: 16px; background: var(--secure-tint); color: var(--secure); font-size: 14px; }
      .note { font-size: 14px; }
    </style>
  </head>
  <body>
    <main>
      <svg role="img" aria-label="Conclave" xmlns="http://www.w3.org/2000/svg" viewBox="0 0 88 88">  <defs>    <linearGradient id="brand" x2="1" y2="1">      <stop stop-color="#D9553A"/>      <stop offset="1" stop-color="#F1A167"/>    </linearGradient>  </defs>  <rect width="88" height="88" rx="26" fill="url(#brand)"/>  <path d="M61 27A24 24 0 1 0 61 61" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round"/>  <circle cx="44" cy="40" r="6.5" fill="#fff"/>  <path d="M41.5 43h5l2 11h-9z" fill="#fff"/></svg>
      {% if meeting %}
        <h1 dir="auto">{{ meeting.title }}</h1>
        <p>
          Hosted by <bdi>{{ meeting.host.display_name }}</bdi><br />
          {% if meeting.state == "live" %}
            In progress now
          {% else %}
            {{ meeting.start_at|timezone:meeting.time_zone|date:"l j F, H:i" }} ({{ meeting.time_zone }})
          {% endif %}
        </p>
        {% if meeting.e2ee %}
          <p class="secure">This meeting is end-to-end encrypted, so you need an account to join.</p>
        {% endif %}
        <a class="button" href="{{ app_url }}">Open in Conclave</a>
        <p class="note">
          Nothing happens?
          {% if download_url %}<a href="{{ download_url }}">Install Conclave</a>{% else %}Install Conclave{% endif %}
          on your phone, then open this link again.
        </p>
      {% elif error_code == "meeting_not_found" %}
        <h1>Meeting not found</h1>
        <p>Check that you have the whole link, or ask the host to send it again.</p>
      {% else %}
        <h1>{% if error_code == "meeting_cancelled" %}Meeting was cancelled{% else %}Meeting has ended{% endif %}</h1>
        <p>This link no longer works. Ask the host for a new one.</p>
      {% endif %}
    </main>
  </body>
</html>
