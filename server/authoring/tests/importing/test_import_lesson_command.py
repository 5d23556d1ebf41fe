import json

import pytest
from django.core.management import CommandError, call_command

from authoring.tests.subtitle_files import build_srt, build_timed_srt
from catalog.models import Lesson, Series
from catalog.tests.factories import LessonFactory


@pytest.fixture
def run_import(tmp_path, capsys):
    """Runs the command and returns its output. A later option overrides an earlier one."""

    def run_command(*options, thai=None):
        thai_path = tmp_path / "th.srt"
        thai_path.write_text(thai or build_srt("กาแฟ"), encoding="utf-8")
        call_command(
            "import_lesson",
            *["--video", "https://youtu.be/testvideo01", "--thai-file", thai_path],
            *["--title", "Coffee", "--topic", "Café", "--level", "beginner", *options],
        )
        return capsys.readouterr()

    return run_command


def test_options_become_the_fields_of_the_lesson(run_import):
    run_import("--series", "Drinks", "--part", "2", "--duration-sec", "90", "--free-preview")

    fields = ["video_id", "title", "topic", "series__title", "part", "duration_sec", "is_preview"]
    values = Lesson.objects.values_list(*fields).get()
    assert values == ("testvideo01", "Coffee", "Café", "Drinks", 2, 90, True)


def test_english_file_is_paired(run_import, tmp_path):
    (tmp_path / "en.srt").write_text(build_srt("Coffee."))

    run_import("--english-file", tmp_path / "en.srt")

    assert Lesson.objects.get().lines.get().english == "Coffee."


def test_lesson_is_a_draft_by_default(run_import):
    run_import()

    assert Lesson.objects.get().status == "draft"


def test_duration_defaults_to_the_end_of_the_last_cue(run_import):
    run_import(thai=build_timed_srt((0, 4200, "กาแฟ"), (5000, 9200, "[เพลง]")))

    assert Lesson.objects.get().duration_sec == 10


def test_dry_run_prints_the_response_that_publishing_serves(run_import, client):
    output = run_import("--dry-run", thai=build_srt("[เพลง]", "กาแฟ")).out
    run_import("--publish", thai=build_srt("[เพลง]", "กาแฟ"))

    lesson_id = str(Lesson.objects.get().id)
    transcript = json.loads(output.replace("00000000-0000-0000-0000-000000000000", lesson_id))
    assert transcript == client.get(f"/lessons/{lesson_id}/transcript").json()


def test_dry_run_stores_nothing(run_import):
    run_import("--dry-run", "--publish", "--series", "Drinks", "--part", "1")

    assert (Lesson.objects.count(), Series.objects.count()) == (0, 0)


def test_warnings_go_to_stderr(run_import):
    assert "left out sound descriptions" in run_import(thai=build_srt("[เพลง]", "กาแฟ")).err


def test_second_run_updates_the_lesson_of_the_same_video(run_import):
    run_import()
    lesson = Lesson.objects.get()

    run_import("--title", "Tea", thai=build_srt("ชา"))

    assert Lesson.objects.values_list("id", "title", "lines__thai").get() == (
        lesson.id,
        "Tea",
        "ชา",
    )


def test_identical_second_run_does_not_raise_the_version(run_import):
    run_import("--publish")
    run_import("--publish")

    assert Lesson.objects.get().transcript_version == 1


def test_omitted_options_change_nothing_on_a_second_run(run_import):
    run_import("--publish", "--free-preview")
    run_import()

    assert Lesson.objects.values_list("status", "is_preview").get() == ("published", True)


def test_video_with_several_lessons_is_rejected(run_import):
    LessonFactory.create_batch(2, video_id="testvideo01")

    with pytest.raises(CommandError, match="2 lessons have the video testvideo01"):
        run_import()


def test_bad_file_stores_nothing(run_import):
    with pytest.raises(CommandError, match=r"th\.srt: is not a subtitle file"):
        run_import("--series", "Drinks", "--part", "1", thai="กาแฟ")

    assert (Lesson.objects.count(), Series.objects.count()) == (0, 0)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (["--english-file", "missing.srt"], "missing.srt: cannot be read"),
        (["--video", "coffee"], "is not a link to a YouTube video"),
        (["--title", " "], "title: This field cannot be blank"),
        (["--series", "Drinks"], "Set both a series and a part"),
        (["--series", "x" * 121, "--part", "1"], "series: Ensure this value has at most 120"),
        (["--duration-sec", "0"], "--duration-sec must be at least 1"),
    ],
)
def test_invalid_option_is_reported(run_import, options, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_import(*options)
