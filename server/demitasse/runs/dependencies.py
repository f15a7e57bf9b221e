from typing import Annotated

from fastapi import Depends, Request

from demitasse.runs.store import RunStore


async def get_run_store(request: Request) -> RunStore:
    state = request.app.state
    return RunStore(state.redis, state.settings.redis_key_prefix)


RunStoreDependency = Annotated[RunStore, Depends(get_run_store)]
