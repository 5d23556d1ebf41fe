{% if form.romanisation.initial and not token.romanisation and not form.is_bound %}
  <p class="hint"><span class="badge badge-unconfirmed">Unconfirmed</span> This pronunciation is a guess from the spelling. Check each tone.</p>
{% endif %}
