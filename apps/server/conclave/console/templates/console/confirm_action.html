{% extends "admin/index.html" %}
{% load unfold %}

{% block content %}
  <form method="post" class="console-stack console-confirmation">
    {% csrf_token %}
    <input type="hidden" name="action" value="{{ action_name }}">
    <input type="hidden" name="post" value="yes">
    {% component "unfold/components/card.html" with title=title %}
      <p class="mb-4">{{ explanation }}</p>
      <ul>
        {% for row in rows %}
          <li class="font-semibold text-important py-1">
            {{ row }}
            <input type="hidden" name="_selected_action" value="{{ row.pk }}">
          </li>
        {% endfor %}
      </ul>
    {% endcomponent %}
    <div class="console-buttons">
      {% component "unfold/components/button.html" with href=request.get_full_path variant="default" %}Cancel{% endcomponent %}
      {% component "unfold/components/button.html" with submit=1 %}{{ title }}{% endcomponent %}
    </div>
  </form>
{% endblock %}
