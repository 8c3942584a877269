<div class="console-stack">
  <h2 class="console-heading text-important">Call quality by day, last 30 days</h2>
  {% include "console/charts.html" %}
</div>
