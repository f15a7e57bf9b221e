import asyncio
import logging
from collections.abc import Callable

from demitasse.run_worker.compiler import Compiler, CompileRequest, CompileResult
from demitasse.run_worker.settings import WorkerSettings

logger = logging.getLogger(__name__)

# A compilation that takes longer releases its slot, so that it cannot block the others.
SLOW_COMPILE_SECONDS = 2
MAX_SLOW_COMPILE_COUNT = 4


class CompilerPool:
    """Persistent compilers. One that crashes, times out or exits is replaced on demand."""

    def __init__(self, start_compiler: Callable[[], Compiler], settings: WorkerSettings) -> None:
        self._start_compiler = start_compiler
        self._settings = settings
        self._idle_compilers: list[Compiler] = []
        self._slots = asyncio.Semaphore(settings.compiler_count)
        self._slow_slots = asyncio.Semaphore(MAX_SLOW_COMPILE_COUNT)
        self._tasks: set[asyncio.Task[CompileResult]] = set()

    async def compile_sources(self, request: CompileRequest) -> CompileResult:
        await self._slots.acquire()
        task = asyncio.create_task(self._compile_request_in_slot(request))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        # A cancelled run lets its compilation finish, which keeps the warm compiler usable.
        return await asyncio.shield(task)

    async def stop_compilers(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        while self._idle_compilers:
            await self._idle_compilers.pop().process.release_resources()

    async def _compile_request_in_slot(self, request: CompileRequest) -> CompileResult:
        held_slots = self._slots

        async def acquire_slow_slot() -> None:
            nonlocal held_slots
            await asyncio.sleep(SLOW_COMPILE_SECONDS)
            await self._slow_slots.acquire()
            self._slots.release()
            held_slots = self._slow_slots

        move_task = asyncio.create_task(acquire_slow_slot())
        try:
            return await self._compile_request_with_timeout(request)
        finally:
            move_task.cancel()
            held_slots.release()

    async def _compile_request_with_timeout(self, request: CompileRequest) -> CompileResult:
        compiler = await self._acquire_compiler()
        is_reusable = False
        try:
            async with asyncio.timeout(self._settings.compile_timeout_seconds):
                result = await compiler.compile_sources(request)
            # An overflow inside a static initializer leaves that class of javac unusable.
            is_reusable = result.outcome != "crashed"
            return result
        except TimeoutError:
            return CompileResult("timed_out")
        finally:
            if is_reusable:
                await self._release_compiler(compiler)
            else:
                logger.warning("compiler discarded")
                await compiler.process.release_resources()

    async def _acquire_compiler(self) -> Compiler:
        while self._idle_compilers:
            compiler = self._idle_compilers.pop()
            if compiler.process.is_alive:
                return compiler
            await compiler.process.release_resources()
        return self._start_compiler()

    async def _release_compiler(self, compiler: Compiler) -> None:
        # The highest compile_count is acquired first; past compiler_count, the lowest is stopped.
        self._idle_compilers.append(compiler)
        self._idle_compilers.sort(key=lambda idle_compiler: idle_compiler.compile_count)
        if len(self._idle_compilers) > self._settings.compiler_count:
            await self._idle_compilers.pop(0).process.release_resources()
