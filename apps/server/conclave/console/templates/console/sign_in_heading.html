{% load static %}

<img src="{% static 'console/logo.svg' %}" alt="" width="56" height="56" class="mb-4">
<h1 class="font-bold mb-2 text-2xl text-important tracking-tight">{{ heading }}</h1>
