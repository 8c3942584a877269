from django.dispatch import Signal

# Sent inside the transaction that revokes devices. Arguments: `user`, `device_ids`.
devices_revoked = Signal()

# Sent inside the transaction that changes a user's device list or active devices. Argument: `user`.
identity_changed = Signal()

# Sent inside the transaction that publishes a different account key. Argument: `user`.
account_key_replaced = Signal()
