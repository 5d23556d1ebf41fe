{% for error in form.non_field_errors %}<p class="error-message" role="alert">{{ error }}</p>{% endfor %}
