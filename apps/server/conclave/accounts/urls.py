from django.urls import path

from conclave.accounts.views import account, auth, directory

urlpatterns = [
    path("auth/register", auth.RegistrationView.as_view()),
    path("auth/login", auth.SignInView.as_view()),
    path("auth/refresh", auth.TokenRefreshView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("auth/password-reset/code", auth.PasswordResetCodeView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/consents", account.ConsentView.as_view()),
    path("account/email-confirmation", account.EmailConfirmationView.as_view()),
    path("account/email-confirmation/code", account.EmailConfirmationCodeView.as_view()),
    path("account/membership", account.MembershipView.as_view()),
    path("account/password", account.PasswordChangeView.as_view()),
    path("users", directory.UserSearchView.as_view()),
    path("users/lookup", directory.UserLookupView.as_view()),
    path("users/<uuid:user_id>", directory.UserProfileView.as_view()),
]
