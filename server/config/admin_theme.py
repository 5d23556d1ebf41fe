"""The django-unfold settings that give the admin the app's name, colours and navigation."""

from typing import Any

from django.templatetags.static import static
from django.urls import reverse_lazy


def build_model_link(*, title: str, icon: str, app_label: str, model_name: str) -> dict[str, Any]:
    return {
        "title": title,
        "icon": icon,
        "link": reverse_lazy(f"admin:{app_label}_{model_name}_changelist"),
        "permission": lambda request: request.user.has_perm(f"{app_label}.view_{model_name}"),
    }


CONTENT_LINKS = [
    {"title": "Overview", "icon": "home", "link": reverse_lazy("admin:index")},
    build_model_link(title="Lessons", icon="subtitles", app_label="catalog", model_name="lesson"),
    build_model_link(title="Series", icon="stacks", app_label="catalog", model_name="series"),
    build_model_link(title="Dictionary", icon="book_2", app_label="dictionary", model_name="lemma"),
]

ACCESS_LINKS = [
    build_model_link(title="Users", icon="person", app_label="auth", model_name="user"),
    build_model_link(title="Groups", icon="group", app_label="auth", model_name="group"),
]

UNFOLD = {
    "SITE_TITLE": "Siang",
    "SITE_HEADER": "Siang",
    "SITE_SUBHEADER": "Lesson editor",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("pages/icon.svg"),
    "SITE_FAVICONS": [
        {
            "rel": "icon",
            "type": "image/svg+xml",
            "href": lambda request: static("pages/icon.svg"),
        }
    ],
    "LOGIN": {
        "form": "authoring.forms.login.RateLimitedLoginForm",
        "image": lambda request: static("authoring/login.svg"),
    },
    "DASHBOARD_CALLBACK": "authoring.views.overview.add_overview_context",
    "STYLES": [
        lambda request: static("pages/colors.css"),
        lambda request: static("authoring/theme.css"),
        lambda request: static("authoring/components.css"),
    ],
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": {
            "50": "#FAFAFA",
            "100": "#F0F4F8",
            "200": "#E5E7EB",
            "300": "#B4C5D6",
            "400": "#93A5B8",
            "500": "#5F6C7B",
            "600": "#486581",
            "700": "#25384D",
            "800": "#1A2C41",
            "900": "#0B1622",
            "950": "#060D15",
        },
        "primary": {
            "50": "#F0F4F8",
            "100": "#EAF0F7",
            "200": "#DCE8F5",
            "300": "#B4C5D6",
            "400": "#A9D0F1",
            "500": "#86BEEB",
            "600": "#17324D",
            "700": "#102A43",
            "800": "#102A43",
            "900": "#0B1622",
            "950": "#060D15",
        },
        "font": {"important-light": "#102A43"},
    },
    "SIDEBAR": {
        "navigation": [{"items": CONTENT_LINKS}, {"separator": True, "items": ACCESS_LINKS}],
    },
}
