from django.dispatch import Signal

# Sent inside the transaction that suspends or deletes an account; `user.status` tells which.
# Arguments: `user`.
account_deactivated = Signal()

# Sent inside the erasure job's transaction. Each app deletes what it still holds about the deleted
# account, stored files included; the `User` row stays. Arguments: `user`.
account_erased = Signal()

# Sent inside the transaction that changes a password. Every token issued earlier is now invalid,
# but no device is revoked. Arguments: `user`.
password_changed = Signal()
