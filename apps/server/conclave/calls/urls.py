from django.urls import path

from conclave.calls import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/start", views.StartCallView.as_view()),
    path("calls/current", views.CurrentCallView.as_view()),
    path("calls/<uuid:call_id>", views.CallView.as_view()),
    path("calls/<uuid:call_id>/answer", views.AnswerCallView.as_view()),
    path("calls/<uuid:call_id>/end", views.EndCallView.as_view()),
    path("calls/<uuid:call_id>/connect", views.ConnectCallView.as_view()),
    path("calls/<uuid:call_id>/quality", views.CallQualityView.as_view()),
]
