{% load humanize %}
{% include "admin/pagination.html" %}
{% if cl.result_count == cl.paginator.max_count %}
  <p class="help">Only the first {{ cl.result_count|intcomma }} items are shown. Search or filter to find the others.</p>
{% endif %}
