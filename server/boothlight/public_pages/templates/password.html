{% extends "base.html" %}
{% block title %}{% if user.invited_email %}Join {{ branding.business_name }}{% else %}Choose a new password{% endif %}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/password.css">{% endblock %}
{% block content %}
<section class="password-page">
  <h1>{{ self.title() }}</h1>
  {% if user.invited_email %}
  <p>Welcome, {{ user.name }}. Choose a password, then sign in to the Boothlight app to see your events.</p>
  {% else %}
  <p>Your devices will ask for the new password. A booth that is running keeps taking photos.</p>
  {% endif %}
  <form method="post">
    <label for="email">Email</label>
    <input id="email" type="email" autocomplete="username" value="{{ user.email or user.invited_email }}" readonly>
    <label for="password">Password</label>
    <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{ min_length }}" aria-describedby="password-hint" required>
    <small id="password-hint">At least {{ min_length }} characters.</small>
    <label for="confirmation">Password again</label>
    <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required>
    {% if error %}<small role="alert">{{ error }}</small>{% endif %}
    <button class="button">{{ "Accept invitation" if user.invited_email else "Save password" }}</button>
  </form>
</section>
{% endblock %}
