{% extends "event.html" %}
{% block content %}
<section class="message">
  <div class="blank-strip" aria-hidden="true"><i></i><i></i><i></i></div>
  <p class="overline">{{ event.title }}</p>
  <h1>{{ text[text_key] }}</h1>
  <p>{{ text[text_key ~ "Hint"] }}</p>
</section>
{% endblock %}
