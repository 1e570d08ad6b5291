{% if photo.blob_key %}
  <a href="{% url 'blob' photo.blob_key %}"><img class="thumbnail" src="{% url 'thumbnail' photo.blob_key %}" alt="{{ photo }}" loading="lazy"></a>
{% else %}
  <span class="thumbnail">Not uploaded</span>
{% endif %}
