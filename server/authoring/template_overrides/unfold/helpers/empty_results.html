{% load admin_urls %}

<div class="bg-white border border-base-200 rounded-b-default py-16 dark:bg-base-900 dark:border-base-800">
  {% if cl.query or cl.has_active_filters %}
    {% include "authoring/partials/empty_state.html" with icon="search_off" text="Nothing matches your search and filters." action_url="?" action_label="Show all" %}
  {% else %}
    {% if has_add_permission %}{% url cl.opts|admin_urlname:"add" as action_url %}{% endif %}
    {% include "authoring/partials/empty_state.html" with icon="inbox" text="There is nothing here yet." action_label="Add the first one" %}
  {% endif %}
</div>
