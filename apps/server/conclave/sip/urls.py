from django.urls import path

from conclave.sip import views

urlpatterns = [
    path("meetings/<uuid:meeting_id>/sip", views.SipStatusView.as_view()),
    path("meetings/<uuid:meeting_id>/sip/dial-in", views.DialInView.as_view()),
    path("meetings/<uuid:meeting_id>/sip/calls/<uuid:system_id>", views.DialOutView.as_view()),
]
