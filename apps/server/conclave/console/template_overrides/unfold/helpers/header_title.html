{# The breadcrumb without its first part, which names a Django app and not a console page. #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if forloop.last %}
    <span class="truncate">{{ part.title|capfirst }}</span>
  {% else %}
    <a href="{{ part.link }}" class="truncate">{{ part.title|capfirst }}</a>
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}
