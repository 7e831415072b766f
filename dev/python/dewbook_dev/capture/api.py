from fastapi import FastAPI

from dewbook.app import create_app
from dewbook.core.resources import create_resources
from dewbook.core.settings import Settings
from dewbook_dev.capture.sms_gateway import CapturingSmsGateway
from dewbook_dev.capture.store import CaptureStore


def create_capturing_app(settings: Settings) -> FastAPI:
    """Return the real API with the SMS stand-in, so that it accepts texts."""
    return create_app(settings, CapturingSmsGateway(CaptureStore(create_resources(settings))))
