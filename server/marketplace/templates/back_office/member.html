{% extends "back_office/record.html" %}

{% block log_link %}
  <a href="{% url 'admin:accounts_business_history' original.business_id %}">Back-office changes</a>
{% endblock %}
