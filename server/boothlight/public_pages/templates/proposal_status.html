{% set deposit_text = proposal.format_amount(balance.deposit_due) %}
{% set icon_paths = {
  "check": "m5 12.5 4.5 4.5L19 7.5",
  "clock": "M12 7v5l3 2M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "cross": "M6 6l12 12M18 6 6 18",
  "card": "M3 10h18M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2",
} %}
{% macro render_heading(text, icon, tone="neutral") %}
<svg class="status-icon is-{{ tone }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[icon] }}"/></svg>
<h2>{{ text }}</h2>
{% endmacro %}
{% macro render_checkout_button(label, button_class="") %}
<form method="post" action="{{ proposal.page_path }}/checkout" class="field-stack">
  {% if checkout_error %}<p class="form-error" role="alert">{{ checkout_error }}</p>{% endif %}
  <button class="button {{ button_class }}" {{ "disabled" if is_preview }}>{{ label }}</button>
</form>
{% endmacro %}
<section class="panel">
  {% if proposal.status == "expired" %}
  {{ render_heading("This proposal has expired", "clock") }}
  <p>It was valid until {{ format_local_date(proposal.expires_at) }}. Your date may still be free.</p>
  {% if owner_email %}<a class="button" href="mailto:{{ owner_email }}">Ask for a new proposal</a>{% endif %}
  {% elif proposal.status == "declined" %}
  {{ render_heading("You declined this proposal", "cross") }}
  <p>We’ve told {{ branding.business_name }}. If your plans change, ask for a new one.</p>
  {% elif proposal.status == "paid" %}
  {{ render_heading("Deposit paid. You’re booked!" if balance.total_due else "Paid in full. You’re booked!", "check", "success") }}
  <p>We received {{ proposal.format_amount(proposal.card_paid_cents) }} by card{{ " and emailed your receipt" if proposal.client_email }}.</p>
  <p class="fine-print">Reference {{ proposal.payment_ref }}</p>
  {% elif card_state == "due" %}
  {{ render_heading("One step left", "card") }}
  <p>Thank you for accepting. Your date is held once the deposit is paid.</p>
  {{ render_checkout_button("Pay %s deposit" % deposit_text) }}
  {% elif card_state == "pending" %}
  {{ render_heading("Waiting for confirmation", "clock", "warning") }}
  <p {{ "data-pending" if not checkout_error }}>If you’ve paid, there is nothing more to do. This page updates as soon as the payment is confirmed.</p>
  <p class="fine-print">Left the card page before paying?</p>
  {{ render_checkout_button("Return to checkout", "is-secondary") }}
  {% elif card_state == "failed" %}
  {{ render_heading("Your card was declined", "card", "danger") }}
  <p>Nothing was charged. Try again, or use another card.</p>
  {{ render_checkout_button("Pay %s deposit" % deposit_text) }}
  {% else %}
  {{ render_heading("You’re booked!" if proposal.booked_at else "Proposal accepted", "check", "success") }}
  {% if balance.deposit_due and payment_instructions %}
  <p>The {{ deposit_text }} deposit is due now.</p>
  <a class="button" href="#how-to-pay">See how to pay</a>
  {% elif balance.deposit_due %}
  <p>{{ branding.business_name }} will tell you how to pay the {{ deposit_text }} deposit.</p>
  {% else %}
  <p>There is nothing to pay today. {{ branding.business_name }} will be in touch.</p>
  {% endif %}
  {% endif %}
</section>
