{% extends "admin/base_site.html" %}
{% load back_office humanize %}

{% block content %}
  {% get_overview_counts as counts %}
  {% url "admin:accounts_business_changelist" as businesses_url %}
  {% url "admin:stock_item_changelist" as items_url %}

  <div class="tiles">
    {% if perms.accounts.view_business %}
      <a class="tile{% if counts.applications %} tile-alert{% endif %}" href="{{ businesses_url }}?status__exact=pending">
        <strong>{{ counts.applications|intcomma }}</strong> Applications waiting
      </a>
      <a class="tile" href="{{ businesses_url }}?status__exact=active">
        <strong>{{ counts.active_businesses|intcomma }}</strong> Active businesses
      </a>
    {% endif %}
    {% if perms.stock.view_item %}
      <a class="tile" href="{{ items_url }}?status__exact=listed&amp;is_cover_uploaded=1">
        <strong>{{ counts.listings|intcomma }}</strong> Items on the marketplace
      </a>
      <a class="tile" href="{{ items_url }}?status__exact=sold">
        <strong>{{ counts.sold_items|intcomma }}</strong> Items sold
      </a>
    {% endif %}
  </div>

  {% if perms.accounts.view_business %}
    {% list_applications as applications %}
    <section class="card">
      <h2>Oldest applications</h2>
      {% if counts.applications %}
        <table>
          <thead>
            <tr><th>Business</th><th>Waiting</th><th>Registration number</th><th>Sectors</th><th>Applied</th></tr>
          </thead>
          <tbody>
            {% for business in applications|slice:":20" %}
              <tr>
                <th scope="row">{{ business|format_link }}</th>
                <td>{{ business.applied_at|format_days_since }}</td>
                <td>
                  {{ business.registration_no }}
                  {% if business.has_duplicate %}<span class="chip chip-warning">Duplicate</span>{% endif %}
                </td>
                <td>{{ business.sectors|format_sectors }}</td>
                <td>{{ business.applied_at|format_time }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% else %}
        <p>No application is waiting. The support address gets an e-mail when one arrives.</p>
      {% endif %}
    </section>
  {% elif not app_list %}
    <p>You have no permissions yet. Ask an administrator to add you to the Operations group.</p>
  {% endif %}
{% endblock %}
