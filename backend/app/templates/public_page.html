<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ texts.title }} · Haru</title>
    <style>
      :root { --background: #fbf6ed; --glow: #fcdcc9; --surface: #fffefb; --border: #e8ddc8; --text: #241d14; --muted: #665a48; --accent: #a8350f; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #10161a; --glow: #33211a; --surface: #1a2226; --border: #2e3a3f; --text: #f4f0e8; --muted: #b4b9b6; --accent: #ff8a5b; }
      }
      html { background: linear-gradient(var(--glow), var(--background) 320px) no-repeat var(--background); }
      body { max-width: 640px; margin: auto; padding: 16px 16px 32px; color: var(--text); font: 16px/1.6 system-ui, sans-serif; line-break: strict; overflow-wrap: anywhere; }
      :lang(ko) { word-break: keep-all; }
      header, nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 20px; }
      header { justify-content: space-between; }
      nav { font-size: 15px; }
      a { display: inline-block; min-width: 44px; padding: 10px 0; color: var(--accent); font-weight: 600; }
      a[aria-current] { color: inherit; text-decoration: none; }
      h1 { margin: 28px 0 12px; font: 500 clamp(26px, 8vw, 36px)/1.25 Georgia, serif; }
      h2 { margin: 0; font-size: 18px; }
      p { margin: 8px 0 0; }
      section { margin-top: 12px; padding: 20px; background: var(--surface); border: 1px solid var(--border); border-radius: 24px; }
      footer { margin-top: 20px; }
      .brand { font: 500 24px/44px Georgia, serif; }
      .brand::before { content: ""; display: inline-block; width: 32px; height: 16px; margin-right: 8px; background: linear-gradient(#ff9a52, #d9431a); border-radius: 16px 16px 0 0; }
      .summary { font-size: 18px; }
      .effective-date { margin-bottom: 24px; color: var(--muted); font-size: 14px; }
    </style>
  </head>
  <body>
    <header>
      <span class="brand">Haru</span>
      <nav>
        {% for link_locale, language_name in language_names.items() %}
        <a href="?locale={{ link_locale }}" lang="{{ link_locale }}" {% if link_locale == locale %}aria-current="page"{% endif %}>{{ language_name }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ texts.title }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav>
        {% for path, title in titles_by_path.items() if title != texts.title %}
        <a href="{{ path }}?locale={{ locale }}">{{ title }}</a>
        {% endfor %}
      </nav>
    </footer>
  </body>
</html>
