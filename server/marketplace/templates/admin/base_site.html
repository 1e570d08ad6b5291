{% extends "admin/base.html" %}
{% load back_office static %}

{% block title %}{% if subtitle %}{{ subtitle }} | {% endif %}{{ title }} | Lotbook back office{% endblock %}

{# Lotbook has only a light theme. #}
{% block dark-mode-vars %}{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'back_office/theme.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/components.css' %}">
  <link rel="icon" href="{% static 'back_office/logo.svg' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'back_office/logo.svg' %}" alt="" width="36" height="36">
      <span><strong>Lotbook</strong> back office</span>
    </a>
  </div>
{% endblock %}

{% block welcome-msg %}Singapore time / Signed in as <strong>{{ user.get_username }}</strong> /{% endblock %}

{% block nav-breadcrumbs %}
  {% if has_permission and not is_popup %}
    {% list_sections as sections %}
    <nav class="sections" aria-label="Sections">
      {% for section in sections %}
        <a href="{{ section.url }}"{% if section.is_current %} aria-current="page"{% endif %}>{{ section.label }}</a>
      {% endfor %}
    </nav>
  {% endif %}
{% endblock %}
