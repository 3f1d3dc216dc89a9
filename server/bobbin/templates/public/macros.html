{% macro render_member(user, detail) %}
<div class="item">
  {% if user.avatar_url %}<img class="avatar" src="{{ user.avatar_url }}" alt="" />{% endif %}
  <div><strong>{{ user.display_name }}</strong><p class="muted small">{{ detail }}</p></div>
</div>
{% endmacro %}

{% macro render_gallery(media) %}
{% if media %}
<div class="gallery" tabindex="0">
  {% for item in media %}
  {% if item.video %}
  <video src="{{ item.video.url }}" poster="{{ item.image.medium_url }}" controls playsinline preload="none"></video>
  {% else %}
  <img src="{{ item.image.medium_url }}" width="{{ item.image.width }}" height="{{ item.image.height }}" alt="{{ item.alt_text }}" loading="{{ 'eager' if loop.first else 'lazy' }}" />
  {% endif %}
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro render_price(product) -%}
{{ _("Sold out") if product.stock == 0 else product.price_minor | format_money(product.currency) }}
{%- endmacro %}

{% macro render_product_link(product) %}
<a class="notice item" href="../products/{{ product.id }}">
  <img class="thumbnail" src="{{ product.thumbnail_url }}" alt="" />
  <div><strong>{{ product.title }}</strong><p>{{ render_price(product) }}</p></div>
</a>
{% endmacro %}
