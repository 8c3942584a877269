{% load unfold %}

<div class="console-stack mt-6">
  {% include "console/charts.html" %}
  {% component "unfold/components/table.html" with table=participant_table %}{% endcomponent %}
</div>
