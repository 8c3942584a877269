from django.urls import path

from conclave.uploads import views

urlpatterns = [
    path("uploads", views.UploadListView.as_view()),
    path("uploads/<uuid:upload_id>/parts/<int:part_number>", views.UploadPartView.as_view()),
    path("uploads/<uuid:upload_id>/complete", views.UploadCompletionView.as_view()),
]
