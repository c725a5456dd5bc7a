"""Dev entry of the API: `python -m dev`."""

import argparse
import os
import sys
from uuid import uuid4

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.config import DevSettings
from dev.database import drop_database, prepare_database, replace_database_name
from dev.demo.products import load_demo_products


def main() -> None:
    arguments = _parse_arguments()
    if arguments.temporary_database:
        name = f"haru_temporary_{uuid4().hex}"
        os.environ["DATABASE_URL"] = replace_database_name(DevSettings().database_url, name)
    settings = DevSettings()
    try:
        prepare_database(settings.database_url)
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to {make_url(settings.database_url)}: "
            "start PostgreSQL, or set DATABASE_URL in backend/.env."
        )
    load_demo_products(settings.database_url)
    model_name = settings.llm_base_url or "keyword matcher (set LLM_BASE_URL for a real one)"
    print(f"API: http://{settings.api_host}:{settings.api_port}")
    print(f"Language model: {model_name}", flush=True)
    try:
        uvicorn.run(
            "dev.api:create_dev_app",
            factory=True,
            host=settings.api_host,
            port=settings.api_port,
            reload=arguments.reload,
            reload_dirs=["app", "dev"] if arguments.reload else None,
            log_level="warning",
        )
    finally:
        if arguments.temporary_database:
            drop_database(settings.database_url)


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser()
    parser.add_argument("--reload", action="store_true", help="restart when the source changes")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database, dropped on exit"
    )
    return parser.parse_args()


if __name__ == "__main__":
    main()
