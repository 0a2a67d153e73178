import asyncio

TIMEOUT_SECONDS = 20


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if condition():
                return
            await asyncio.sleep(0.005)
