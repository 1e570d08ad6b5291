"""The back office. Importing a module registers its pages with Django's admin site."""

from django.contrib import admin

from marketplace.admin import activity, businesses, items, members, operators, pick_lists

__all__ = ["activity", "businesses", "items", "members", "operators", "pick_lists"]

admin.site.site_header = admin.site.site_title = "Lotbook back office"
admin.site.index_title = "Overview"
admin.site.index_template = "back_office/overview.html"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False
admin.site.empty_value_display = "–"
