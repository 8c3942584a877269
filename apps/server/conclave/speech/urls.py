from django.urls import path

from conclave.speech import views

urlpatterns = [
    path("speech/languages", views.LanguageCoverageView.as_view()),
    path("meetings/<uuid:meeting_id>/speech", views.SpeechStatusView.as_view()),
    path("meetings/<uuid:meeting_id>/minutes", views.MinutesView.as_view()),
    path("meetings/<uuid:meeting_id>/minutes/retry", views.MinutesRetryView.as_view()),
]
