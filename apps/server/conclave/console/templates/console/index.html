{% extends "admin/index.html" %}
{% load unfold %}

{% block content %}
  <div class="console-stack">
    {% if user.is_administrator %}
      <p>
        Colleagues join {{ user.organisation.name }} by creating an account in the app with the code
        <strong class="text-important">{{ user.organisation.code }}</strong>.
      </p>
    {% endif %}
    <div class="console-counters">
      {% for counter in counters %}
        {% component "unfold/components/card.html" with href=counter.page.list_url %}
          <div class="console-counter">
            <span class="console-icon material-symbols-outlined" aria-hidden="true">{{ counter.page.navigation_icon }}</span>
            <div>
              {% component "unfold/components/title.html" %}{{ counter.row_count }}{% endcomponent %}
              <p>{{ counter.title }}</p>
            </div>
          </div>
        {% endcomponent %}
      {% endfor %}
    </div>
  </div>
  {% if user.is_administrator %}{% include "console/daily_quality.html" %}{% endif %}
  <div class="console-stack">
    <h2 class="console-heading text-important">Recent activity</h2>
    {% component "unfold/components/table.html" with table=event_table %}{% endcomponent %}
  </div>
{% endblock %}
