{% from "form_fields.html" import render_field %}
<section class="panel response">
  <h2>Ready to book?</h2>
  {% if card_state != "not_due" %}
  <p>Accept now, then pay the {{ proposal.format_amount(balance.deposit_due) }} deposit by card to hold your date.</p>
  {% elif balance.deposit_due %}
  <p>Accept to hold your date. The deposit is {{ proposal.format_amount(balance.deposit_due) }}.</p>
  {% else %}
  <p>Accept to hold your date. There is nothing to pay today.</p>
  {% endif %}
  <form method="post" action="{{ proposal.page_path }}/accept" class="field-stack">
    {{ render_field(form, "name", "Your full name", "Type your name, in 80 characters or fewer.", required="", maxlength=80, autocomplete="name") }}
    <button class="button" {{ "disabled" if is_preview }}>Accept proposal</button>
  </form>
  <p class="fine-print">
    Typing your name means you agree to this proposal{{ " and its terms" if proposal.terms }}.
    {% if proposal.expires_at %}Valid until {{ format_local_date(proposal.expires_at) }}.{% endif %}
  </p>
  <details {{ "open" if "reason" in form.invalid_names }}>
    <summary>Decline</summary>
    <form method="post" action="{{ proposal.page_path }}/decline" class="field-stack">
      {{ render_field(form, "reason", "Tell us why (optional)", "Use 200 characters or fewer.", type="textarea", maxlength=200, rows=3) }}
      <button class="button is-secondary" {{ "disabled" if is_preview }}>Decline proposal</button>
    </form>
  </details>
</section>
