{% extends "gallery.html" %}
{% macro format_hour(hour) %}{{ hour % 12 or 12 }} {{ "am" if hour < 12 else "pm" }}{% endmacro %}
{% block title %}Your recap of {{ event.title }}{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/gallery/recap.css">
{% endblock %}
{% block introduction %}
<p>Thank you for having us. Every capture and original shot is yours to keep.</p>
<p class="actions">
  <a class="button" href="{{ page_url }}/download">Download all</a>
  {% if gallery_url %}<a class="button is-secondary" href="{{ gallery_url }}">Open the gallery</a>{% endif %}
</p>
{% endblock %}
{% block summary %}
<dl class="figures">
  <div><dt>Booth visits</dt><dd>{{ "{:,}".format(engagement.session_count) }}</dd></div>
  <div><dt>Captures</dt><dd>{{ "{:,}".format(engagement.capture_count) }}</dd></div>
  <div><dt>Prints</dt><dd>{{ "{:,}".format(engagement.print_count) }}</dd></div>
  <div><dt>Shares</dt><dd>{{ "{:,}".format(engagement.share_count) }}</dd></div>
</dl>
<h2>Highlights</h2>
{% endblock %}
{% block after_tiles %}
{% if engagement.captures_by_hour | length > 1 %}
{% set peak_count = engagement.captures_by_hour.values() | max %}
<h2 id="hours-heading">Captures by hour</h2>
<table class="hours" aria-labelledby="hours-heading">
  {% for hour, count in engagement.captures_by_hour.items() %}
  <tr>
    <th scope="row">{{ format_hour(hour) }}</th>
    <td><svg aria-hidden="true"><rect width="{{ 100 * count / peak_count }}%" height="100%" rx="6"/></svg></td>
    <td>{{ "{:,}".format(count) }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% endblock %}
