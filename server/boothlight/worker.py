"""The Celery application. `PERIODIC_TASKS` of a tasks module maps task names to seconds."""

from boothlight.core.discovery import import_domain_modules
from boothlight.core.jobs import get_celery_app

import_domain_modules("models")

app = get_celery_app()
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": interval, "options": {"expires": interval}}
    for module in import_domain_modules("tasks")
    for task_name, interval in module.PERIODIC_TASKS.items()
}
