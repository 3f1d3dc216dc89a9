<style>
  .method { display: flex; align-items: center; gap: 12px; min-height: 50px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; font-weight: 600; }
  .method:has(:checked) { border-color: var(--accent); background: var(--accent-tint); }
  .method input { width: 18px; height: 18px; accent-color: var(--accent); }
</style>
<form class="card" method="post" action="{{ url_for('dev_gateway.submit_payment') }}">
  <h2>How would you like to pay?</h2>
  <div class="rows">
    {% for method in methods %}
    <label class="method"><input type="radio" name="method" value="{{ method }}" {{ "checked" if loop.first }} />{{ method }}</label>
    {% endfor %}
  </div>
  {% for name in ("order_id", "amount_minor", "currency", "return_url", "declined_url") %}
  <input type="hidden" name="{{ name }}" value="{{ payment[name] }}" />
  {% endfor %}
  <p class="notice small">This is the sandbox gateway. No money moves.</p>
  <button class="button" name="decision" value="approve">Approve payment</button>
  <button class="button secondary" name="decision" value="decline">Decline payment</button>
</form>
