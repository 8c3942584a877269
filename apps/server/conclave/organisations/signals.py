from django.dispatch import Signal

# Sent inside the transaction, after the new policy is saved. Arguments: `organisation`.
policy_changed = Signal()
