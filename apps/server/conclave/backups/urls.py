from django.urls import path

from conclave.backups import views

urlpatterns = [
    path("backups", views.BackupListView.as_view()),
    path("backups/<uuid:backup_id>", views.BackupView.as_view()),
    path("backups/<uuid:backup_id>/unlock", views.BackupUnlockView.as_view()),
    path("backups/<uuid:backup_id>/archives", views.ArchiveListView.as_view()),
    path("archives/<uuid:archive_id>/chunks/<int:chunk_index>", views.ArchiveChunkView.as_view()),
    path("archives/<uuid:archive_id>/complete", views.ArchiveCompletionView.as_view()),
]
