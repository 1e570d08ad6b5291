from django.urls import path

from marketplace import views

urlpatterns = [
    path("marketplace/listings", views.ListingsView.as_view()),
    path("marketplace/listings/<any_case_uuid:id>", views.ListingView.as_view()),
    path("marketplace/items/<any_case_uuid:id>/sale", views.SaleView.as_view()),
    path("marketplace/items/<any_case_uuid:id>/return", views.ReturnView.as_view()),
    path("marketplace/views", views.ItemViewsView.as_view()),
    path("marketplace/businesses/<any_case_uuid:id>", views.BusinessChangeView.as_view()),
]
