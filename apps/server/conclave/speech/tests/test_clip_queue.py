from conclave.speech.agent.interpretation import MAX_QUEUED_BYTES, ClipQueue


async def test_clips_play_in_order():
    queue = ClipQueue()

    queue.add_clip(b"first")
    queue.add_clip(b"second")

    assert [await queue.take_clip(), await queue.take_clip()] == [b"first", b"second"]


async def test_oldest_clip_is_dropped_when_the_delay_is_too_long():
    queue = ClipQueue()

    queue.add_clip(bytes(MAX_QUEUED_BYTES + 1))
    queue.add_clip(b"latest")

    assert await queue.take_clip() == b"latest"
