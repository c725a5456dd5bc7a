{% set texts = texts_by_locale[locale] -%}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.title }}</title>
    <style>
      :root { --background: #fbf6ed; --surface: #fffefb; --border: #e8ddc8; --text: #241d14; --accent: #b93c14; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #10161a; --surface: #1a2226; --border: #2e3a3f; --text: #f4f0e8; --accent: #ff8a5b; }
      }
      body { max-width: 560px; margin: auto; padding: 24px 16px; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
      nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
      a { display: inline-block; padding: 10px 0; color: var(--accent); font-weight: 600; }
      a[aria-current] { color: inherit; text-decoration: none; }
      h1 { font: 500 32px/1.25 Georgia, serif; }
      h2 { margin: 0; font-size: 18px; }
      p { margin: 8px 0 0; }
      section { margin-bottom: 12px; padding: 20px; background: var(--surface); border: 1px solid var(--border); border-radius: 24px; }
    </style>
  </head>
  <body>
    <nav>
      {% for link_locale, link_texts in texts_by_locale.items() %}
      <a href="?locale={{ link_locale }}" lang="{{ link_locale }}" {% if link_locale == locale %}aria-current="page"{% endif %}>{{ link_texts.language_name }}</a>
      {% endfor %}
    </nav>
    <main>
      <h1>{{ texts.title }}</h1>
      <section>
        <h2>{{ texts.in_app_heading }}</h2>
        <p>{{ texts.in_app_steps }}</p>
      </section>
      {% if support_email %}
      <section>
        <h2>{{ texts.by_mail_heading }}</h2>
        <p>{{ texts.by_mail_steps }}</p>
        <a href="mailto:{{ support_email.email }}?subject={{ texts.title | urlencode }}">{{ support_email.email }}</a>
      </section>
      {% endif %}
      <section>
        <h2>{{ texts.scope_heading }}</h2>
        <p>{{ texts.scope }}</p>
        <p><strong>{{ texts.subscription_warning }}</strong></p>
      </section>
    </main>
  </body>
</html>
