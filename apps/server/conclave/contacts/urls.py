from django.urls import path

from conclave.contacts import views

urlpatterns = [
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
    path("reports", views.ReportListView.as_view()),
]
