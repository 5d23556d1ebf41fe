<div class="row">
  <button class="control control-primary">Confirm for this line</button>
  {% if occurrence_count > 1 %}
    <button class="control" name="is_lesson_wide" value="true">Confirm all {{ occurrence_count }} in this lesson</button>
  {% endif %}
</div>
