"""Dev entry of the API: `python -m dev [--reload]`."""

import argparse
import sys

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.config import DevSettings
from dev.database import prepare_database


def main() -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("--reload", action="store_true", help="restart when the source changes")
    arguments = parser.parse_args()
    settings = DevSettings()
    try:
        prepare_database(settings.database_url)
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to {make_url(settings.database_url)}: "
            "start PostgreSQL, or set DATABASE_URL in backend/.env."
        )
    model_name = settings.llm_base_url or "keyword matcher (set LLM_BASE_URL for a real one)"
    print(f"Language model: {model_name}", flush=True)
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        reload=arguments.reload,
        reload_dirs=["app", "dev"] if arguments.reload else None,
        access_log=False,
    )


if __name__ == "__main__":
    main()
