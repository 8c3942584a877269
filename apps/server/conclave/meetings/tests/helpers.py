def update_row(instance, **fields):
    for name, value in fields.items():
        setattr(instance, name, value)
    instance.save()


def reload_row(instance):
    return type(instance).objects.get(pk=instance.pk)


def get_recipient_ids(published_events, event_type):
    events = [event for event in published_events if event.type == event_type]
    return set().union(*(event.recipient_ids for event in events))
