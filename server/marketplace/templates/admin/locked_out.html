{% extends "admin/login.html" %}

{% block title %}Locked out | Lotbook back office{% endblock %}

{% block content %}
  <h1>Too many wrong passwords</h1>
  <p>This account is locked. Wait 15 minutes before you try again, or ask an administrator to unlock it.</p>
  <p><a href="{% url 'admin:login' %}">Back to sign-in</a></p>
{% endblock %}
