<div class="panel stack">
  <div class="row row-spread">
    <form class="row clusters" method="post" action="{{ request.get_full_path }}">
      {% include "authoring/transcript/operation.html" with operation="split_word" form=forms.split_word %}
      {% for cluster in clusters %}
        <span lang="th">{{ cluster.text }}</span>
        {% if not forloop.last %}
          <button class="control" name="offset" value="{{ cluster.end }}" aria-label="Split after {{ cluster.prefix }}" title="Split the word here">
            <span class="material-symbols-outlined" aria-hidden="true">content_cut</span>
          </button>
        {% endif %}
      {% endfor %}
    </form>

    <div class="row">
      <form class="row" method="post" action="{{ request.get_full_path }}">
        {% include "authoring/transcript/operation.html" with operation="merge_words" form=forms.merge_words %}
        {% if previous_token %}
          <button class="control chip" name="side" value="previous">
            <span class="material-symbols-outlined" aria-hidden="true">arrow_back</span>Merge with <span lang="th">{{ previous_token.text }}</span>
          </button>
        {% endif %}
        {% if next_token %}
          <button class="control chip" name="side" value="next">
            Merge with <span lang="th">{{ next_token.text }}</span><span class="material-symbols-outlined" aria-hidden="true">arrow_forward</span>
          </button>
        {% endif %}
      </form>
      {% if token_index %}
        <form class="row" method="post" action="{{ request.get_full_path }}">
          {% include "authoring/transcript/operation.html" with operation="split_line" form=forms.split_line %}
          <button class="control chip">
            <span class="material-symbols-outlined" aria-hidden="true">keyboard_return</span>New line here
          </button>
        </form>
      {% endif %}
    </div>
  </div>

  {% if forms.choose_meaning.lemmas %}{% include "authoring/transcript/meaning_section.html" with form=forms.choose_meaning %}{% endif %}
  {% if is_thai_word %}
    {% if perms.dictionary.add_lemma %}{% include "authoring/transcript/lemma_section.html" with form=forms.add_lemma %}{% endif %}
    {% include "authoring/transcript/name_section.html" with form=forms.mark_name %}
  {% endif %}
</div>
