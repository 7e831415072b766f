"""The real Celery worker and scheduler with dev settings."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dewbook.core.resources import create_resources
from dewbook.worker import create_worker
from dewbook_dev.databases import create_dev_settings

if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        schedule_path = Path(directory) / "schedule"
        create_worker(create_resources(create_dev_settings())).worker_main(
            ["--quiet", "worker", "--beat", f"--schedule={schedule_path}", "--concurrency=2"]
        )
