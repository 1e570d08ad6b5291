{% extends "admin/base_site.html" %}

{% block content %}
  <form class="card confirmation" method="post" novalidate>
    {% csrf_token %}
    <dl class="facts">
      {% for label, value in form.get_summary.items %}
        <dt>{{ label }}</dt>
        <dd>{{ value }}</dd>
      {% endfor %}
    </dl>
    <p>{{ form.explanation }}</p>
    {{ form }}
    <div class="button-row">
      <button class="button default" type="submit">Confirm</button>
      <a class="button" href="../change/">Cancel</a>
    </div>
  </form>
{% endblock %}
