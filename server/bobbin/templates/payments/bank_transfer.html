<section class="card">
  <h2>{{ _("Pay by bank transfer") }}</h2>
  {% if qr_code_url %}
  <img class="qr-code" src="{{ qr_code_url }}" alt="{{ _('QR code with the transfer’s details') }}" />
  <p class="muted small">{{ _("Scan the code with your banking app, or enter these details.") }}</p>
  {% endif %}
  <dl class="rows">
    {% for name, value in [
      (_("Recipient"), account.bank_account_holder),
      ("IBAN", account.bank_iban.formatted),
      ("BIC", account.bank_bic),
      (_("Amount"), payment.amount_minor | format_money(payment.currency)),
      (_("Reference"), payment.order_number),
    ] %}
    <div class="row">
      <dt class="muted fixed">{{ name }}</dt>
      <dd class="copyable"><bdi>{{ value }}</bdi></dd>
    </div>
    {% endfor %}
  </dl>
  <p class="notice small">
    {{ _("Send the exact amount with this reference, as an instant transfer if you can. We’ll email you when it arrives.") }}
  </p>
</section>
