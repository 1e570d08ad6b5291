{% extends "back_office/record.html" %}
{% load back_office %}

{% block notices %}
  {% for business in duplicates %}
    <p class="notice">
      {{ business|format_link }} ({{ business.status }}) has the same registration number.
      Only one of them can be approved.
    </p>
  {% endfor %}
{% endblock %}

{% block related %}
  <section class="card">
    <h2>Members</h2>
    <table>
      <thead><tr><th>E-mail address</th><th>Role</th><th>Joined</th></tr></thead>
      <tbody>
        {% for member in members %}
          <tr>
            <td>{{ member|format_link }}</td>
            <td>{{ member.get_role_display }}</td>
            <td>{% if member.joined_at %}{{ member.joined_at|format_time }}{% else %}Invited{% endif %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </section>
{% endblock %}
