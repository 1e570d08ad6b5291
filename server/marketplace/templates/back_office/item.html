{% extends "back_office/record.html" %}
{% load back_office humanize %}

{% block related %}
  <section class="card">
    <h2>Photos</h2>
    <div class="photos">
      {% for photo in original.photos.all %}{% include "back_office/thumbnail.html" %}{% endfor %}
    </div>
  </section>

  {% if sales %}
    <section class="card">
      <h2>Orders</h2>
      <table>
        <thead><tr><th>Order number</th><th>Price</th><th>Sold</th><th>Returned</th></tr></thead>
        <tbody>
          {% for sale in sales %}
            <tr>
              <td>{{ sale.order_id }}</td>
              <td>{{ sale.retail_price|format_price:original.business.currency }}</td>
              <td>{{ sale.sold_at|format_time }}</td>
              <td>{% if sale.returned_at %}{{ sale.returned_at|format_time }}{% else %}–{% endif %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}

  <section class="card">
    <h2>History</h2>
    <table>
      <thead><tr><th>When</th><th>Change</th><th>By</th></tr></thead>
      <tbody>
        {% for event in history %}
          <tr><td class="nowrap">{{ event.at|format_time }}</td><td>{{ event.change }}</td><td>{{ event.by }}</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </section>

  {% if weekly_views %}
    <section class="card">
      <h2>Views</h2>
      <dl class="facts">
        {% for views in weekly_views %}
          <dt>Week of {{ views.week_start|date:"j M Y" }}</dt>
          <dd>{{ views.count|intcomma }}</dd>
        {% endfor %}
      </dl>
    </section>
  {% endif %}
{% endblock %}
