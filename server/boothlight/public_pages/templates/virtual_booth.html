{% extends "event.html" %}
{% block description %}{{ text.boothHint }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/virtual-booth/virtual-booth.css">
<script type="module" src="/static/virtual-booth/virtual-booth.js"></script>
{% endblock %}
{% block content %}
<div class="booth" data-frame="{{ frame.model_dump_json(by_alias=True) }}" data-countdown="{{ event.countdown_s }}" data-text="{{ text | tojson | forceescape }}">
  <div class="booth-stage">
    <img alt="{{ text.photo }}" data-steps="intro review share thanks">
    <div class="camera" data-steps="camera" hidden>
      <video playsinline muted aria-hidden="true"></video>
      <span class="countdown" aria-live="assertive"></span>
    </div>
  </div>

  <div class="booth-panel">
    <p class="overline">{{ event_date or text.virtualBooth }}</p>
    <h1>{{ event.title }}</h1>

    <section data-steps="intro">
      <h2 class="lead" tabindex="-1">{{ text.boothHint }}</h2>
      <button class="button" id="start-camera">{{ text.startCamera }}</button>
      <button class="button is-secondary" id="choose-files">{{ text.uploadPhotos }}</button>
      <input type="file" accept="image/*" hidden{% if frame.slots | length > 1 %} multiple{% endif %}>
    </section>

    <section data-steps="camera" hidden>
      <h2 id="shot-progress" tabindex="-1">{{ text.strikePose }}</h2>
      <button class="button" id="take-shots">{{ text.ready }}</button>
      <button class="button is-secondary" data-restart>{{ text.cancel }}</button>
    </section>

    <form id="review-form" data-steps="review" hidden>
      <h2 tabindex="-1">{{ text.lookingGood }}</h2>
      <label class="tick"><input type="checkbox" name="joinsGallery" value="true">{{ text.joinGallery }}</label>
      <button class="button">{{ text.keepPhoto }}</button>
      <button type="button" class="button is-secondary" data-restart>{{ text.retake }}</button>
    </form>

    <section data-steps="share" hidden><h2 tabindex="-1">{{ text.getPhoto }}</h2></section>
    <section data-steps="thanks" hidden>
      <h2 tabindex="-1">{{ text.thanks }}</h2>
      <button class="button" data-restart>{{ text.takeAnother }}</button>
    </section>
    <a id="download" class="button is-secondary" download="booth-photo.jpg" data-steps="review share thanks" hidden>{{ text.download }}</a>

    <form id="email-form" data-steps="share" novalidate hidden>
      <label class="field">{{ text.yourEmail }}<input type="email" name="email" autocomplete="email" maxlength="254" aria-describedby="email-notice" required></label>
      <p id="email-notice" class="notice" role="alert"></p>
      <label class="tick"><input type="checkbox" name="hasConsent">{{ consent_text }}</label>
      <button class="button">{{ text.send }}</button>
      <button type="button" class="button is-plain" data-next="{{ 'survey' if questions else 'thanks' }}">{{ text.done }}</button>
    </form>

    <form id="survey-form" data-steps="survey" hidden>
      <h2 tabindex="-1">{{ text.surveyTitle }}</h2>
      {% for question, values in questions %}
      {% if question.type == "text" %}
      <label class="field">{{ question.text }}<textarea name="{{ question.id }}" rows="3" maxlength="1000"></textarea></label>
      {% else %}
      <fieldset class="options is-{{ question.type }}">
        <legend>{{ question.text }}</legend>
        {% for value in values %}
        <label><input type="radio" name="{{ question.id }}" value="{{ value }}"><span>{{ value }}</span></label>
        {% endfor %}
      </fieldset>
      {% endif %}
      {% endfor %}
      <button class="button">{{ text.sendAnswers }}</button>
      <button type="button" class="button is-plain" data-next="thanks">{{ text.skip }}</button>
    </form>

    <p id="notice" class="notice" role="alert"></p>
  </div>
</div>
{% endblock %}
