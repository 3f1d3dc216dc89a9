<section class="card">
  <h2>Pay by bank transfer</h2>
  {% if qr_code_url %}
  <img class="qr-code" src="{{ qr_code_url }}" alt="QR code with the transfer’s details" />
  <p class="muted small">Scan the code with your banking app, or enter these details.</p>
  {% endif %}
  <dl class="rows">
    {% for name, value in [
      ("To", account.bank_account_holder),
      ("IBAN", account.bank_iban.formatted),
      ("BIC", account.bank_bic),
      ("Amount", payment.amount_minor | format_money(payment.currency)),
      ("Reference", payment.order_number),
    ] %}
    <div class="row">
      <dt class="muted fixed">{{ name }}</dt>
      <dd class="copyable">{{ value }}</dd>
    </div>
    {% endfor %}
  </dl>
  <p class="notice small">
    Send the exact amount with this reference, as an instant transfer if you can. We’ll email you when it arrives.
  </p>
</section>
