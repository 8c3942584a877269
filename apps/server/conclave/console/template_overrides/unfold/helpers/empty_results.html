{% load admin_urls unfold %}

<div class="console-empty bg-white border border-base-200 rounded-b-default dark:bg-base-900 dark:border-base-800">
  <span class="console-icon material-symbols-outlined" aria-hidden="true">{{ cl.model_admin.navigation_icon }}</span>
  {% if cl.query or cl.has_active_filters %}
    <h2 class="console-heading text-important">Nothing matches</h2>
    <p>Check the spelling, or use fewer filters.</p>
    {% component "unfold/components/button.html" with href="?" variant="default" %}Show all{% endcomponent %}
  {% else %}
    <h2 class="console-heading text-important">No {{ cl.opts.verbose_name_plural }}</h2>
    <p>{{ cl.model_admin.empty_message }}</p>
    {% if has_add_permission %}
      {% url cl.opts|admin_urlname:"add" as add_url %}
      {% component "unfold/components/button.html" with href=add_url %}Add {{ cl.opts.verbose_name }}{% endcomponent %}
    {% endif %}
  {% endif %}
</div>
