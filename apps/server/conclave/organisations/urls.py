from django.urls import path

from conclave.organisations import views

urlpatterns = [
    path(".well-known/conclave", views.WellKnownView.as_view()),
    path("organisations/lookup", views.OrganisationLookupView.as_view()),
    path("organisations/setup-requests", views.SetupRequestView.as_view()),
]
