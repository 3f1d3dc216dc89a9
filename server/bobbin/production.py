"""The settings and integrations of a real deployment."""

from collections.abc import Callable
from typing import Literal

from gevent.monkey import is_module_patched
from pydantic import FilePath, ImportString, PositiveInt, SecretStr

from bobbin.core.settings import Settings, load_settings
from bobbin.integrations.bank_transfer import BankTransferGateway
from bobbin.integrations.exchange_rates import EcbFormatRateSource
from bobbin.integrations.image_classifier import OnnxImageClassifier
from bobbin.integrations.mailer import SmtpMailer, SmtpSecurity
from bobbin.integrations.object_storage import S3Storage
from bobbin.integrations.payment_gateway import PaymentGateway
from bobbin.integrations.registry import Integrations
from bobbin.integrations.stores import AppStore, GooglePlay


class ProductionSettings(Settings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    redis_url: str

    s3_bucket: str
    s3_region: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_endpoint_url: str | None = None
    media_base_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str

    s3_timeout_seconds: PositiveInt = 60
    smtp_timeout_seconds: PositiveInt = 20
    image_classifier_model_path: FilePath

    payment_gateway: ImportString[Callable[[], PaymentGateway]] = BankTransferGateway
    exchange_rates_url: str | None = None
    # Each enables its store, whose other settings are then required.
    app_store_bundle_id: str | None = None
    google_play_package_name: str | None = None


def create_production_integrations(settings: ProductionSettings) -> Integrations:
    return Integrations(
        storage=S3Storage(
            bucket=settings.s3_bucket,
            public_base_url=settings.media_base_url,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            endpoint_url=settings.s3_endpoint_url,
            timeout_seconds=settings.s3_timeout_seconds,
        ),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            sender=settings.mail_sender,
            timeout_seconds=settings.smtp_timeout_seconds,
        ),
        image_classifier=OnnxImageClassifier(settings.image_classifier_model_path),
        push_sender=None,
        payment_gateway=settings.payment_gateway(),
        exchange_rate_source=EcbFormatRateSource(settings.exchange_rates_url) if settings.exchange_rates_url else None,
        app_store=_create_app_store() if settings.app_store_bundle_id else None,
        google_play=_create_google_play() if settings.google_play_package_name else None,
        broker_url=settings.redis_url,
        rate_limit_storage_url=settings.redis_url,
        socket_queue_url=settings.redis_url,
        # gunicorn's gevent worker has patched the standard library; Celery and `flask` commands have not.
        socket_async_mode="gevent" if is_module_patched("socket") else "threading",
    )


def _create_app_store() -> AppStore:
    """A store's libraries are imported only if it is configured, which saves memory."""
    from bobbin.integrations.app_store import AppStoreClient, AppStoreSettings

    return AppStoreClient(load_settings(AppStoreSettings))


def _create_google_play() -> GooglePlay:
    from bobbin.integrations.google_play import GooglePlayClient, GooglePlaySettings

    return GooglePlayClient(load_settings(GooglePlaySettings))
