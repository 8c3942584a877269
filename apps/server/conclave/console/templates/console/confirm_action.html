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
        {% for pk, label in labels_by_pk.items %}
          <li class="font-semibold text-important py-1">
            {{ label }}
            <input type="hidden" name="_selected_action" value="{{ pk }}">
          </li>
        {% endfor %}
      </ul>
    {% endcomponent %}
    <div class="console-buttons">
      {% component "unfold/components/button.html" with href=list_url variant="default" %}Cancel{% endcomponent %}
      {% component "unfold/components/button.html" with submit=1 %}{{ title }}{% endcomponent %}
    </div>
  </form>
{% endblock %}
