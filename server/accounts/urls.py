from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("applications", views.ApplicationView.as_view()),
    path("business", views.BusinessView.as_view()),
    path("members", views.MemberListView.as_view()),
    path("members/<any_case_uuid:member_id>", views.MemberView.as_view()),
    path("members/<any_case_uuid:member_id>/join", views.MemberJoinView.as_view()),
]
