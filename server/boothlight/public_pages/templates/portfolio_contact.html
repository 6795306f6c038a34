{% from "form_fields.html" import render_field %}
<section id="contact" class="contact">
  <div>
    <h2>Tell us about your event</h2>
    <p>Send the date and the place, and we’ll reply with availability and a price.</p>
    {% if portfolio.contact_email %}<a href="mailto:{{ portfolio.contact_email }}">{{ portfolio.contact_email }}</a>{% endif %}
    {% if portfolio.contact_phone %}<a href="tel:{{ portfolio.contact_phone }}">{{ format_phone_number(portfolio.contact_phone) }}</a>{% endif %}
  </div>
  {% if is_inquiry_sent %}
  <div class="contact-card" role="status">
    <h3>Thank you! Your message is on its way.</h3>
    <p>{{ branding.business_name }} will reply by email.</p>
  </div>
  {% elif portfolio.contact_form_enabled %}
  <form method="post" action="{{ portfolio.page_path }}#contact" class="contact-card field-stack">
    {% if form_error %}<p class="form-error" role="alert">{{ form_error }}</p>{% endif %}
    {{ render_field(form, "name", "Your name", "Enter your name, in 80 characters or fewer.", required="", maxlength=80, autocomplete="name") }}
    {{ render_field(form, "email", "Email", "Enter an email like name@example.com.", type="email", required="", maxlength=254, autocomplete="email") }}
    <div class="field-pair">
      {{ render_field(form, "event_date", "Event date (optional)", "Choose a date from the calendar.", type="date", max="9999-12-31") }}
      {{ render_field(form, "venue", "Venue (optional)", "Use 200 characters or fewer.", maxlength=200) }}
    </div>
    {{ render_field(form, "message", "Message (optional)", "Use 4,000 characters or fewer.", type="textarea", maxlength=4000, rows=4) }}
    <input name="website" autocomplete="off" hidden>
    <button class="button" {{ "disabled" if is_preview }}>Send inquiry</button>
  </form>
  {% endif %}
</section>
