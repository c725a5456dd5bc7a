<!doctype html>
<html lang="{{ link.locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Haru</title>
  </head>
  {# Mail clients support only tables and inline styles. #}
  <body style="margin: 0; background: #fbf6ed; color: #241d14; font-family: -apple-system, 'Segoe UI', Roboto, sans-serif; line-break: strict{% if link.locale == 'ko' %}; word-break: keep-all{% endif %}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 40px 16px; background: linear-gradient(#fcdcc9, #fbf6ed 280px)">
          <p style="margin: 0 0 20px; font: 500 30px/38px Georgia, serif">Haru</p>
          {# The rising sun is CSS, because mail clients block remote images. #}
          <div style="width: 96px; height: 48px; background: #e8622c; background: linear-gradient(#ff9a52, #d9431a); border-radius: 48px 48px 0 0"></div>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 420px; background: #fffefb; border: 1px solid #e8ddc8; border-radius: 24px">
            <tr>
              <td align="center" style="padding: 32px 24px">
                <h1 style="margin: 0 0 8px; font: 500 26px/34px Georgia, serif">{{ texts.heading }}</h1>
                <p style="margin: 0 0 24px; color: #665a48; font-size: 15px; line-height: 22px">{{ texts.instruction }}</p>
                <p style="margin: 0 0 24px; padding: 16px 16px 16px 24px; background: #ffe6d8; border-radius: 14px; font-size: 34px; line-height: 40px; font-weight: 600; letter-spacing: 8px">{{ link.code }}</p>
                <a href="{{ button_url }}" style="display: block; padding: 16px; background: #b93c14; border-radius: 999px; color: #ffffff; font-size: 17px; line-height: 22px; font-weight: 600; text-decoration: none">{{ texts.button }}</a>
              </td>
            </tr>
          </table>
          <p style="max-width: 300px; margin: 20px 0 0; color: #665a48; font-size: 13px; line-height: 19px">{{ texts.footnote }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
