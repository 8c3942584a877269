from django.urls import path

from conclave.push import views

urlpatterns = [
    path("push", views.PushStatusView.as_view()),
    path("push/subscription", views.PushSubscriptionView.as_view()),
]
