import factory

from conclave.speech.models import TranscriptSegment


class TranscriptSegmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TranscriptSegment

    meeting = factory.SelfAttribute("speaker.meeting")
    lang = "en"
    text = factory.Sequence(lambda index: f"Gauge {index} is steady.")
    confidence = 0.9
    start_sec = 10
    end_sec = factory.LazyAttribute(lambda segment: segment.start_sec + 3)
