{% extends "unfold/layouts/unauthenticated.html" %}
{% load unfold %}

{% block title %}Sign in | {{ site_title }}{% endblock %}

{% block content %}
  {% include "console/sign_in_heading.html" with heading=site_title %}
  <p class="mb-6">For administrators. Members use the Conclave app on their phone.</p>
  {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}

  <form action="{{ app_path }}" method="post">
    {% csrf_token %}
    {% include "unfold/helpers/field.html" with field=form.username %}
    {% include "unfold/helpers/field.html" with field=form.password %}
    {% component "unfold/components/button.html" with submit=1 class="w-full" %}Sign in{% endcomponent %}
  </form>
  <p class="mt-6">Forgot your password? Reset it from the app’s Sign in screen.</p>
{% endblock %}
