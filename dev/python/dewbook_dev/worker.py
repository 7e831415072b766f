"""The real Celery worker and scheduler with dev settings, an SMTP receiver and the SMS stand-in."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dewbook_dev.capture.worker import create_capturing_worker
from dewbook_dev.databases import create_dev_settings

if __name__ == "__main__":
    with TemporaryDirectory() as directory, create_capturing_worker(create_dev_settings()) as app:
        schedule_path = Path(directory) / "schedule"
        app.worker_main(
            ["--quiet", "worker", "--beat", f"--schedule={schedule_path}", "--pool=threads"]
        )
