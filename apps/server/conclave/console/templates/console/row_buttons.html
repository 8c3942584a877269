<span class="console-row-buttons">
  {% for label, url in buttons %}
    {% include "unfold/components/button.html" with href=url children=label variant="default" size="xs" %}
  {% endfor %}
</span>
