{% extends "base.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="message">
  <div class="blank-strip" aria-hidden="true"><i></i><i></i><i></i></div>
  <h1>{{ heading }}</h1>
  <p>{{ message }}</p>
</section>
{% endblock %}
