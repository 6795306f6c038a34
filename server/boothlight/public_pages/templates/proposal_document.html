{% set method_labels = {"cash": "in cash", "transfer": "by transfer", "check": "by check", "other": ""} %}
{% set items = proposal.line_items | selectattr("kind", "eq", "item") | list %}
{% set adjustments = proposal.line_items | rejectattr("kind", "eq", "item") | list %}
{% macro render_row(label, amount, detail=None, row_class=None) %}
<tr {{ {"class": row_class} | xmlattr }}>
  <th scope="row">{{ label }}{% if detail %} <small>{{ detail }}</small>{% endif %}</th>
  <td>{{ proposal.format_amount(amount) }}</td>
</tr>
{% endmacro %}
<article class="document">
  <p class="overline">Proposal for</p>
  <h1>{{ proposal.client_name }}</h1>
  <dl class="facts">
    {% if proposal.event_name %}<div><dt>Event</dt><dd>{{ proposal.event_name }}</dd></div>{% endif %}
    <div><dt>Date</dt><dd>{{ proposal.event_date | long_date if proposal.event_date else "To be confirmed" }}</dd></div>
    {% if proposal.venue %}<div><dt>Venue</dt><dd>{{ proposal.venue }}</dd></div>{% endif %}
  </dl>
  {% if proposal.message %}<p class="prose introduction">{{ proposal.message }}</p>{% endif %}

  <h2 class="overline" id="items-heading">What’s included</h2>
  <table aria-labelledby="items-heading">
    <tbody>
      {% for item in items %}
      {{ render_row(item.name, item.amount, item.qty ~ " × " ~ proposal.format_amount(item.unit_price)) }}
      {% endfor %}
    </tbody>
    <tfoot>
      {% if adjustments %}{{ render_row("Subtotal", items | sum("amount")) }}{% endif %}
      {% for item in adjustments %}
      {{ render_row(item.name ~ (" (%s)" % item.rate_label if item.rate_label else ""), item.amount) }}
      {% endfor %}
      {{ render_row("Total", proposal.total_cents, row_class="total") }}
      {% if proposal.deposit_cents and not balance.total_paid %}
      {{ render_row("Deposit to book (%d%%)" % proposal.deposit_pct, proposal.deposit_cents) }}
      {% endif %}
      {% if proposal.paid_at %}
      {{ render_row("Paid by card", -proposal.card_paid_cents, format_local_date(proposal.paid_at)) }}
      {% endif %}
      {% for payment in balance.recorded_payments %}
      {{ render_row("Paid " ~ method_labels[payment.method], -payment.amount_cents, payment.received_on | long_date) }}
      {% endfor %}
      {% if balance.total_paid or proposal.accepted_at %}
      {{ render_row("Balance due", balance.total_due, row_class="balance") }}
      {% endif %}
    </tfoot>
  </table>

  {% if payment_instructions and card_state == "not_due" and balance.total_due and (is_open or proposal.accepted_at) %}
  <h2 class="overline" id="how-to-pay">How to pay</h2>
  <p class="prose">{{ payment_instructions }}</p>
  {% endif %}
  {% if proposal.terms %}
  <h2 class="overline">Terms</h2>
  <p class="prose terms">{{ proposal.accepted_terms or proposal.terms }}</p>
  {% endif %}
  {% if proposal.accepted_at %}
  <p class="signature">{{ proposal.accepted_name }} <small>Accepted on {{ format_local_date(proposal.accepted_at) }}</small></p>
  {% endif %}
</article>
