{# Django's own form labels the search box with only an icon. #}
{% if cl.search_fields %}
  <div id="toolbar">
    <form id="changelist-search" method="get" role="search">
      <label for="searchbar">{{ cl.search_help_text|default:"Search" }}</label>
      <div>
        <input type="text" id="searchbar" name="{{ search_var }}" value="{{ cl.query }}">
        <input type="submit" value="Search">
        {% if show_result_count %}
          <span class="small quiet">
            {{ cl.result_count }} result{{ cl.result_count|pluralize }} (<a href="?">Show all</a>)
          </span>
        {% endif %}
      </div>
      {% for name, value in cl.params.items %}
        {% if name != search_var %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
      {% endfor %}
    </form>
  </div>
{% endif %}
