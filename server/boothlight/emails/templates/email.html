<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin:0;background:#f4f2ee;color:#15181f;font-family:-apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding:32px 16px">
        {% if branding.logo_url %}
        <img src="{{ branding.logo_url }}" alt="" height="48" style="display:block;margin-bottom:12px;border-radius:10px">
        {% endif %}
        <p style="margin:0 0 20px;font-size:13px;font-weight:600;letter-spacing:2px;text-transform:uppercase;color:#565c69">{{ branding.business_name }}</p>
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;background:#ffffff;border-radius:16px;border-top:4px solid {{ branding.accent_color }}">
          <tr>
            <td align="center" style="padding:32px 28px">
              {% if image_url %}
              <a href="{{ button_url }}"><img src="{{ image_url }}" alt="{{ button_label }}" style="display:block;max-width:100%;max-height:420px;margin-bottom:28px;border-radius:6px"></a>
              {% endif %}
              <h1 style="margin:0 0 12px;font-size:26px;line-height:1.25">{{ heading }}</h1>
              {% for paragraph in paragraphs %}
              <p style="margin:0 0 16px;font-size:16px;line-height:1.55;color:#444a57;white-space:pre-line">{{ paragraph }}</p>
              {% endfor %}
              {% if button_url %}
              <a href="{{ button_url }}" style="display:inline-block;margin-top:8px;padding:16px 32px;border-radius:12px;background:{{ branding.accent_color }};color:{{ branding.accent_text_color }};font-size:16px;font-weight:700;text-decoration:none">{{ button_label }}</a>
              {% endif %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
