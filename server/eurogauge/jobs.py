"""Background jobs. Each one runs at start, then at its interval."""

from collections.abc import Callable, Coroutine
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from eurogauge.context import AppContext
from eurogauge.search.indexing_job import refresh_index
from eurogauge.series.jobs import expire_histories, prefetch_baskets

Job = Callable[[AppContext], Coroutine[None, None, None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    prefetch_baskets: timedelta(hours=1),
    expire_histories: timedelta(days=1),
    refresh_index: timedelta(minutes=15),
}


async def start_job(context: AppContext, job: Job) -> None:
    """As a shared task, a job never overlaps itself and is cancelled before the database is closed."""
    context.tasks.start_task(job.__name__, lambda: job(context))


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    # With the default grace time of 1 s, a job is skipped if the event loop is busy when it is due.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            start_job,
            "interval",
            args=[context, job],
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler
