{% extends "base.html" %}
{% set is_open = proposal.status in ("draft", "sent", "viewed") %}
{% block title %}Proposal from {{ branding.business_name }}{% endblock %}
{% block description %}Review the details and book your date.{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/form-fields.css">
<link rel="stylesheet" href="/static/proposal.css">
<script type="module" src="/static/refresh-pending.js"></script>
{% if proposal.status == "sent" and not is_preview %}
<script type="module" src="/static/report-view.js" data-view-url="{{ proposal.page_path }}/view"></script>
{% endif %}
{% endblock %}
{% block body %}
{% if is_preview %}
<aside class="notice-bar" aria-label="Preview">Preview. This is what your client sees, with the buttons switched off.</aside>
{% endif %}
{{ super() }}
{% endblock %}
{% block content %}
<div class="proposal">
  {% if not is_open %}{% include "proposal_status.html" %}{% endif %}
  {% include "proposal_document.html" %}
  {% if is_open %}{% include "proposal_response.html" %}{% endif %}
</div>
{% if owner_email %}
<p class="questions">Questions? Write to <a href="mailto:{{ owner_email }}">{{ owner_email }}</a></p>
{% endif %}
{% endblock %}
