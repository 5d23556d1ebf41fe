from django.contrib import admin

from authoring.admin import lemmas, lessons, series, users

__all__ = ["lemmas", "lessons", "series", "users"]

admin.site.index_template = "authoring/overview.html"
