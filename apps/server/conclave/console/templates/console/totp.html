{% extends "unfold/layouts/unauthenticated.html" %}
{% load unfold %}

{% block title %}Two-step verification | {{ site_title }}{% endblock %}

{% block content %}
  {% include "console/sign_in_heading.html" with heading="Two-step verification" %}

  {% if qr_code_uri %}
    <div class="console-stack console-enrolment">
      <p>Scan this code with an authenticator app, then enter the 6 digits that it shows.</p>
      <img src="{{ qr_code_uri }}" alt="QR code for an authenticator app">
      <p>Or enter this key by hand:</p>
      <code>{{ setup_key }}</code>
    </div>
  {% else %}
    <p class="mb-6">Enter the code from your authenticator app for {{ user.email }}.</p>
  {% endif %}

  <form method="post">
    {% csrf_token %}
    {% include "unfold/helpers/field.html" with field=form.code %}
    {% component "unfold/components/button.html" with submit=1 class="w-full" %}Verify{% endcomponent %}
  </form>
  <form method="post" action="{% url 'admin:cancel_login' %}" class="mt-3">
    {% csrf_token %}
    {% component "unfold/components/button.html" with submit=1 variant="secondary" class="w-full" %}Use another account{% endcomponent %}
  </form>
{% endblock %}
