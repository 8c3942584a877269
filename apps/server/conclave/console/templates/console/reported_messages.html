{% load unfold %}

{% component "unfold/components/card.html" with title="Messages supplied by the reporter" class="mt-6" %}
  {% if reported_messages %}
    <p class="mb-4">
      These come from the reporter’s phone. Chats are end-to-end encrypted, so the server cannot
      check that they were really sent.
    </p>
  {% endif %}
  {% for message in reported_messages %}
    <div class="console-message border-t border-base-200 py-3 dark:border-base-800">
      <p><strong class="text-important">{{ message.sender_name }}</strong> · {{ message.sent_at }}</p>
      <p dir="auto">
        {% if message.kind != "text" %}[{{ message.kind }}]{% endif %}
        {{ message.text|linebreaksbr }}
      </p>
    </div>
  {% empty %}
    <p>The reporter did not attach any messages.</p>
  {% endfor %}
{% endcomponent %}
