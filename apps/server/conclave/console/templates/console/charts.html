{% load unfold %}

<div class="console-charts">
  {% for chart in charts %}
    {% component "unfold/components/card.html" with title=chart.title %}
      {% component "unfold/components/chart/line.html" with data=chart.data options=chart.options %}{% endcomponent %}
    {% endcomponent %}
  {% empty %}
    {% component "unfold/components/card.html" %}
      No measurements yet. Phones report them during meetings and calls.
    {% endcomponent %}
  {% endfor %}
</div>
