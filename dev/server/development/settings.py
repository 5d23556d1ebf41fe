"""Production settings plus what only a development machine needs."""

from django.conf import global_settings

from config.settings import *  # noqa: F403
from config.settings import DATABASES, INSTALLED_APPS, LOGGING, MIDDLEWARE, RATE_LIMITS

DEBUG = True

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "development"]

# The browser preview has its own origin. A phone sends no Origin header.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["Authorization", "Content-Type", "If-None-Match"]
CORS_EXPOSE_HEADERS = ["ETag", "Retry-After"]

# An idle connection would prevent dropping the database.
DATABASES["default"]["CONN_MAX_AGE"] = 0

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# Static files are served from the apps' directories, without collectstatic.
STORAGES = global_settings.STORAGES
STATIC_ROOT = None

# End-to-end tests sign in many times from one address.
RATE_LIMITS = {scope: (10_000, window_sec) for scope, (_, window_sec) in RATE_LIMITS.items()}

# The video check would ask YouTube about the sample video IDs.
CELERY_BEAT_SCHEDULE = {}

# A log line for each successful request would hide the sign-in codes that the SMTP sink prints.
LOGGING = LOGGING | {"loggers": {"django": {"level": "WARNING"}}}
