"""Read-only pages whose records change only through confirmed actions that call a service."""

from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import Model
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path

from accounts.revisions import lock_business
from config.api.errors import ApiError
from marketplace.admin.formatting import get_admin_url

ModelT = TypeVar("ModelT", bound=Model)

UNAVAILABLE_MESSAGE = "Nothing was changed: “{label}” no longer applies to {instance}."
ERROR_MESSAGES_BY_CODE = {
    "account_exists": "This e-mail address already belongs to a business.",
    "currency_fixed": "The currency cannot change, because the business already has items.",
    "duplicate_registration": "Another approved business already has this registration number.",
    "last_owner": "A business needs an owner. Make someone else an owner first.",
    "price_changed": "The dealer has just changed the price. Go back to the item and start again.",
}


class ActionForm(forms.Form, Generic[ModelT]):
    """The confirmation page of one action on `instance`."""

    slug: ClassVar[str]
    label: ClassVar[str]
    explanation: ClassVar[str]
    is_primary: ClassVar[bool] = False

    def __init__(self, instance: ModelT, data: QueryDict | None) -> None:
        self.instance = instance
        super().__init__(data, initial=self.get_initial(), label_suffix="")

    @staticmethod
    def is_available(instance: ModelT) -> bool:
        return True

    def get_initial(self) -> dict[str, Any]:
        return {}

    def get_summary(self) -> dict[str, object]:
        """Return the labelled facts that the operator should check before confirming."""
        raise NotImplementedError

    def get_log_target(self) -> Any:
        """Return the record whose history gets the log entry, and whose page opens next."""
        return self.instance

    def apply_action(self) -> str:
        """Call the service. Return one sentence that describes the change."""
        raise NotImplementedError


class BackOfficeAdmin(admin.ModelAdmin[ModelT]):
    actions = None  # The only built-in one is a bulk delete, which would bypass the services.
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False
    list_title: str

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        return super().changelist_view(request, {"title": self.list_title})


class ReadOnlyAdmin(BackOfficeAdmin[ModelT]):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False


class ActionAdmin(ReadOnlyAdmin[ModelT]):
    change_form_template = "back_office/record.html"
    action_forms: list[type[ActionForm[ModelT]]]

    def get_business_id(self, instance: ModelT) -> UUID:
        raise NotImplementedError

    def get_record_context(self, instance: ModelT) -> dict[str, Any]:
        return {}

    def has_action_permission(self, request: HttpRequest) -> bool:
        return admin.ModelAdmin.has_change_permission(self, request)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.handle_action)
        action_urls = [
            path(f"<uuid:object_id>/{form_class.slug}/", view, {"form_class": form_class})
            for form_class in self.action_forms
        ]
        return action_urls + super().get_urls()

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        instance = context["original"]
        context.update(self.get_record_context(instance), title=str(instance), subtitle=None)
        if self.has_action_permission(request):
            context["actions"] = [
                {"slug": form.slug, "label": form.label, "is_primary": form.is_primary}
                for form in self.action_forms
                if form.is_available(instance)
            ]
        return super().render_change_form(request, context, *args, **kwargs)

    @transaction.atomic
    def handle_action(
        self, request: HttpRequest, object_id: UUID, form_class: type[ActionForm[ModelT]]
    ) -> HttpResponse:
        if not self.has_action_permission(request):
            raise PermissionDenied
        instance = get_object_or_404(self.get_queryset(request), pk=object_id)
        is_submitted = request.method == "POST"
        if is_submitted:
            # The lock keeps is_available true until the action is applied.
            lock_business(self.get_business_id(instance))
            instance = get_object_or_404(self.get_queryset(request), pk=object_id)
        if not form_class.is_available(instance):
            message = UNAVAILABLE_MESSAGE.format(label=form_class.label, instance=instance)
            messages.warning(request, message)
            return redirect(get_admin_url(instance))

        form = form_class(instance, request.POST if is_submitted else None)
        if form.is_valid():
            try:
                return self.apply_action(request, form)
            except ApiError as error:
                form.add_error(None, ERROR_MESSAGES_BY_CODE.get(error.default_code, str(error)))
        return self.render_confirmation(request, form)

    def apply_action(self, request: HttpRequest, form: ActionForm[ModelT]) -> HttpResponse:
        description = form.apply_action()
        self.log_change(request, form.get_log_target(), description)
        messages.success(request, description)
        return redirect(get_admin_url(form.get_log_target()))

    def render_confirmation(self, request: HttpRequest, form: ActionForm[ModelT]) -> HttpResponse:
        context = {
            **self.admin_site.each_context(request),
            "title": form.label,
            "opts": self.opts,
            "form": form,
        }
        return TemplateResponse(request, "back_office/confirmation.html", context)
