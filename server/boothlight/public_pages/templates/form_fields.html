{# `form` is a SubmittedForm. Extra keyword arguments become attributes of the control. #}
{% macro render_field(form, name, label, error, type="text") %}
{% set is_invalid = name in form.invalid_names %}
{% set attributes = dict(id=name, name=name, **kwargs) %}
{% set error_attributes = {"aria-invalid": "true", "aria-describedby": name ~ "-error", "autofocus": ""} if is_invalid else {} %}
<div class="form-field">
  <label for="{{ name }}">{{ label }}</label>
  {% if type == "textarea" %}
  <textarea {{ attributes | xmlattr }} {{ error_attributes | xmlattr }}>{{ form.values.get(name, "") }}</textarea>
  {% else %}
  <input type="{{ type }}" value="{{ form.values.get(name, '') }}" {{ attributes | xmlattr }} {{ error_attributes | xmlattr }}>
  {% endif %}
  {% if is_invalid %}<p class="form-error" id="{{ name }}-error">{{ error }}</p>{% endif %}
</div>
{% endmacro %}
