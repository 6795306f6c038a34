{% extends "base.html" %}
{% block language %}{{ language }}{% endblock %}
{% block title %}{{ event.title }}{% endblock %}
