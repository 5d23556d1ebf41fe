import os
import subprocess
import sys

from django.conf import settings

from config import celery_app

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "a-test-key-that-is-long-enough-for-the-deployment-check",
    "ALLOWED_HOSTS": "api.example.com",
}


def run_management_command(*arguments, omitted_variable=None):
    environment = os.environ | PRODUCTION_ENVIRONMENT
    environment.pop(omitted_variable, None)
    command = [sys.executable, settings.BASE_DIR / "manage.py", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_deployment_check_is_clean():
    result = run_management_command("check", "--deploy")

    assert result.stdout == "System check identified no issues (0 silenced).\n"


def test_secret_key_has_no_fallback():
    result = run_management_command("check", omitted_variable="SECRET_KEY")

    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_access_log_omits_the_lemma_id():
    script = (
        "import logging;"
        "logging.getLogger('django.channels.server').info('GET %s 200', '/dictionary?lemmaId=tea')"
    )

    result = run_management_command("shell", "--command", script)

    assert result.stderr.endswith(" INFO GET /dictionary?[redacted] 200\n")
    assert "lemmaId" not in result.stderr


def test_scheduled_tasks_are_registered():
    celery_app.loader.import_default_modules()
    task_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert task_names & celery_app.tasks.keys() == {
        "accounts.tasks.delete_expired_records",
        "catalog.tasks.check_videos",
    }
