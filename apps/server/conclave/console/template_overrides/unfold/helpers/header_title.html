{% load console %}
{# The breadcrumb without its first part, which names a Django app and not a console page. #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if forloop.last %}
    <span class="truncate">{{ part|get_breadcrumb_title }}</span>
  {% else %}
    <a href="{{ part.link }}" class="truncate">{{ part|get_breadcrumb_title }}</a>
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}
