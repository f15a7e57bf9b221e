import asyncio


async def test_command_never_suppresses_a_cancellation(redis):
    async def send_commands():
        for _ in range(100):
            await redis.ping()

    outcomes = []
    for iteration_count in range(1, 20):
        task = asyncio.create_task(send_commands())
        for _ in range(iteration_count):
            await asyncio.sleep(0)  # Yields, so that each cancellation hits another await.
        task.cancel()
        await asyncio.wait([task])
        outcomes.append(task.cancelled())

    assert all(outcomes)
