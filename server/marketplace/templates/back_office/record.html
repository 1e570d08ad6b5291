{% extends "admin/base_site.html" %}

{% block content %}
  <div class="button-row">
    {% for action in actions %}
      <a class="button{% if action.is_primary %} default{% endif %}" href="../{{ action.slug }}/">{{ action.label }}</a>
    {% endfor %}
    {% block log_link %}<a href="../history/">Back-office changes</a>{% endblock %}
  </div>

  {% block notices %}{% endblock %}

  <div class="columns">
    <section class="card">
      <h2>Details</h2>
      <dl class="facts">
        {% for fieldset in adminform %}
          {% for line in fieldset %}
            {% for field in line %}
              <dt>{{ field.field.label|capfirst }}</dt>
              <dd>{{ field.contents|default:"–" }}</dd>
            {% endfor %}
          {% endfor %}
        {% endfor %}
      </dl>
    </section>
    <div>{% block related %}{% endblock %}</div>
  </div>
{% endblock %}
