import pytest
from django.apps import apps
from django.contrib import admin
from django.urls import reverse

LISTED_MODELS = [model for model in apps.get_models() if admin.site.is_registered(model)]


@pytest.mark.parametrize("model", LISTED_MODELS)
@pytest.mark.parametrize("ordering", [{}, {"o": "0.1.2.3.4.5.6.7"}], ids=["default", "all columns"])
def test_every_list_can_be_searched_in_any_order(admin_client, model, ordering):
    url = reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")

    assert admin_client.get(url, {"q": "mazda 3", **ordering}).status_code == 200
