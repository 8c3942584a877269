{% extends "admin/index.html" %}
{% load unfold %}

{% block content %}
  <div class="console-stack console-confirmation">
    {% component "unfold/components/card.html" with title=title %}
      <p class="mb-4">
        Enter these on the device. The key is shown only now. If it is lost or disclosed, delete the
        device and add it again.
      </p>
      <dl>
        <dt>Server</dt>
        <dd class="font-semibold text-important mb-4">{{ server_url }}</dd>
        <dt>Device key</dt>
        <dd class="font-semibold text-important" style="overflow-wrap: anywhere"><code>{{ device_key }}</code></dd>
      </dl>
    {% endcomponent %}
    <div class="console-buttons">
      {% url "admin:room_devices_roomdevice_changelist" as list_url %}
      {% component "unfold/components/button.html" with href=list_url %}Done{% endcomponent %}
    </div>
  </div>
{% endblock %}
