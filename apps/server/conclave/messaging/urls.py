from django.urls import path

from conclave.messaging import views

urlpatterns = [
    path("conversations/direct", views.DirectConversationView.as_view()),
    path("conversations/<uuid:conversation_id>/changes", views.ConversationChangesView.as_view()),
    path("conversations/<uuid:conversation_id>/roster", views.RosterView.as_view()),
    path("envelopes", views.EnvelopeListView.as_view()),
    path("messages/statuses", views.MessageStatusView.as_view()),
    path("sync", views.SyncView.as_view()),
]
