from django.dispatch import Signal

# Sent inside the transaction that revokes devices. Arguments: `user`, `device_ids`.
devices_revoked = Signal()
