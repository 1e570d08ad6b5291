from django.urls import path

from marketplace import views

urlpatterns = [
    path("marketplace/listings", views.ListingsView.as_view()),
    path("marketplace/listings/<uuid:id>", views.ListingView.as_view()),
    path("marketplace/items/<uuid:id>/sale", views.SaleView.as_view()),
    path("marketplace/items/<uuid:id>/return", views.ReturnView.as_view()),
    path("marketplace/views", views.ItemViewsView.as_view()),
    path("marketplace/businesses/<uuid:id>", views.BusinessChangeView.as_view()),
]
