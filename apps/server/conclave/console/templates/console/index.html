{% extends "admin/index.html" %}
{% load unfold %}

{% block content %}
  <div class="console-stack">
    <div class="console-counters">
      {% for counter in counters %}
        {% component "unfold/components/card.html" with href=counter.url %}
          <p>{{ counter.title }}</p>
          {% component "unfold/components/title.html" %}{{ counter.row_count }}{% endcomponent %}
        {% endcomponent %}
      {% endfor %}
    </div>
  </div>
  {% if user.is_administrator %}{% include "console/daily_quality.html" %}{% endif %}
{% endblock %}
