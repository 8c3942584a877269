{% load unfold %}

{% url "admin:audit_export" as export_url %}
{% querystring as filters %}
<div class="console-buttons mb-4">
  {% component "unfold/components/button.html" with href=export_url|add:filters %}Export CSV{% endcomponent %}
</div>
