import pytest

pytestmark = pytest.mark.parametrize("path", ["/terms", "/privacy"])


@pytest.mark.parametrize(
    "notice",
    [
        "YouTube API Services",
        'href="https://www.youtube.com/t/terms"',
        'href="https://policies.google.com/privacy"',
    ],
)
def test_page_has_the_notice_that_youtube_requires(client, path, notice):
    assert notice in client.get(path).text


def test_page_links_to_the_support_address(client, settings, path):
    settings.SUPPORT_EMAIL = "help@example.com"

    assert 'href="mailto:help@example.com"' in client.get(path).text
