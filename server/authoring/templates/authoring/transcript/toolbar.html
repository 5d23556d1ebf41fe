<div class="row row-spread">
  <nav class="row" aria-label="Filters">
    <a id="filter-all" class="control chip" href="?problem="{% if not active_problem %} aria-current="true"{% endif %}>
      All <span class="badge">{{ line_count }}</span>
    </a>
    {% for problem, count in problem_filters %}
      <a id="filter-{{ problem }}" class="control chip" href="?problem={{ problem }}"{% if problem == active_problem %} aria-current="true"{% endif %}>
        {{ problem.label }} <span class="badge{% if count %} badge-{{ problem }}{% endif %}">{{ count }}</span>
      </a>
    {% endfor %}
  </nav>

  {% if perms.catalog.change_lesson and line_count %}
    <details class="menu"{% if forms.shift_timings.is_bound %} open{% endif %}>
      <summary class="control chip" title="Shift all timings">
        <span class="material-symbols-outlined" aria-hidden="true">more_time</span>Shift
      </summary>
      <form class="card stack" method="post" action="{{ list_query }}">
        {% include "authoring/transcript/operation.html" with operation="shift_timings" form=forms.shift_timings %}
        <div>
          {% include "unfold/helpers/field.html" with field=forms.shift_timings.seconds %}
          <button class="control control-primary">Shift all timings</button>
        </div>
      </form>
    </details>
  {% endif %}
</div>
