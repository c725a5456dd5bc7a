"""The production API with fakes for its external services, and the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.api import create_app
from app.integrations.container import Integrations
from app.routers.response_headers import SERVER_TIME_HEADER
from dev.config import DevSettings
from dev.fakes.apple_identity import FakeAppleIdentityVerifier
from dev.fakes.clock import ShiftableClock
from dev.fakes.mail import ConsoleMailSender
from dev.fakes.purchases import create_fake_purchase_verifiers
from dev.language_model import choose_language_model
from dev.logs import configure_dev_logging
from dev.routes import build_dev_router

BROWSER_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    configure_dev_logging()
    settings = DevSettings()
    clock = ShiftableClock()
    mail_sender = ConsoleMailSender()
    app = create_app(
        settings,
        Integrations(
            clock=clock,
            language_model=choose_language_model(settings),
            mail_sender=mail_sender,
            apple_identity_verifier=FakeAppleIdentityVerifier(),
            purchase_verifiers=create_fake_purchase_verifiers(clock),
        ),
    )
    app.include_router(build_dev_router(clock, mail_sender))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    return app
