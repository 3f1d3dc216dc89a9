from datetime import timedelta

from flask import Flask
from flask_mail import Mail

from bobbin.accounts.challenges import delete_expired_challenges
from bobbin.accounts.commands import set_role
from bobbin.accounts.routes import blueprint as accounts_blueprint
from bobbin.addresses.routes import blueprint as addresses_blueprint
from bobbin.analytics.routes import blueprint as analytics_blueprint
from bobbin.analytics.visits import delete_expired_visits
from bobbin.authentication import get_client_key, init_authentication
from bobbin.cart.routes import blueprint as cart_blueprint
from bobbin.channels.routes import blueprint as channels_blueprint
from bobbin.comments.routes import blueprint as comments_blueprint
from bobbin.core.api import StrictJsonProvider
from bobbin.core.database import init_database
from bobbin.core.errors import init_error_handlers
from bobbin.core.headers import init_headers
from bobbin.core.logs import init_request_logs
from bobbin.core.openapi import print_openapi_document
from bobbin.core.pages import init_templates
from bobbin.core.rate_limits import init_rate_limits
from bobbin.core.settings import Settings
from bobbin.core.tasks import AnyTask, init_celery
from bobbin.curation.routes import blueprint as curation_blueprint
from bobbin.feed.routes import blueprint as feed_blueprint
from bobbin.health import blueprint as health_blueprint
from bobbin.hobbies.routes import blueprint as hobbies_blueprint
from bobbin.integrations.registry import Integrations
from bobbin.key_rotation import rotate_encryption_keys
from bobbin.legal.routes import blueprint as legal_blueprint
from bobbin.library.routes import blueprint as library_blueprint
from bobbin.media.relocation import requeue_relocations
from bobbin.media.routes import blueprint as media_blueprint
from bobbin.media.tasks import enqueue_due_media_cleanups, requeue_overdue_media
from bobbin.messaging.routes import blueprint as messaging_blueprint
from bobbin.moderation.automatic_reports import connect_automatic_reports
from bobbin.moderation.routes import blueprint as moderation_blueprint
from bobbin.notifications.routes import blueprint as notifications_blueprint
from bobbin.orders.deadlines import enqueue_due_orders
from bobbin.orders.refunds import requeue_overdue_refunds
from bobbin.orders.routes import blueprint as orders_blueprint
from bobbin.outbox import requeue_outbox_tasks
from bobbin.payments.commands import bank_commands
from bobbin.payments.routes import blueprint as payments_blueprint
from bobbin.payouts.commands import reconcile_ledgers, resolve_payout
from bobbin.payouts.routes import blueprint as payouts_blueprint
from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.payouts.sending import requeue_overdue_payouts
from bobbin.posts.routes import blueprint as posts_blueprint
from bobbin.privacy.deletion import enqueue_due_deletions
from bobbin.privacy.exports import enqueue_due_exports
from bobbin.privacy.routes import blueprint as privacy_blueprint
from bobbin.product_import.routes import blueprint as product_import_blueprint
from bobbin.products.commands import refresh_exchange_rates_now
from bobbin.products.price_ranking import refresh_exchange_rates
from bobbin.products.routes import blueprint as products_blueprint
from bobbin.projects.routes import blueprint as projects_blueprint
from bobbin.public_pages.routes import blueprint as public_pages_blueprint
from bobbin.realtime.server import init_realtime
from bobbin.regions.routes import blueprint as regions_blueprint
from bobbin.relationships.routes import blueprint as relationships_blueprint
from bobbin.reviews.routes import blueprint as reviews_blueprint
from bobbin.search.routes import blueprint as search_blueprint
from bobbin.shops.routes import blueprint as shops_blueprint
from bobbin.threads.routes import blueprint as threads_blueprint
from bobbin.tokens.routes import blueprint as tokens_blueprint
from bobbin.tokens.tasks import poll_google_play_refunds, requeue_unconsumed_purchases
from bobbin.trending.commands import refresh_trends_now
from bobbin.trending.routes import blueprint as trending_blueprint
from bobbin.trending.tasks import refresh_trends

# Files go directly to object storage, so request bodies are small JSON documents.
MAX_REQUEST_BYTES = 512 * 1024

BLUEPRINTS = (
    accounts_blueprint,
    addresses_blueprint,
    analytics_blueprint,
    cart_blueprint,
    channels_blueprint,
    comments_blueprint,
    curation_blueprint,
    feed_blueprint,
    health_blueprint,
    hobbies_blueprint,
    legal_blueprint,
    library_blueprint,
    media_blueprint,
    messaging_blueprint,
    moderation_blueprint,
    notifications_blueprint,
    orders_blueprint,
    payments_blueprint,
    payouts_blueprint,
    posts_blueprint,
    privacy_blueprint,
    product_import_blueprint,
    products_blueprint,
    projects_blueprint,
    public_pages_blueprint,
    regions_blueprint,
    relationships_blueprint,
    reviews_blueprint,
    search_blueprint,
    shops_blueprint,
    threads_blueprint,
    tokens_blueprint,
    trending_blueprint,
)

COMMANDS = (
    bank_commands,
    print_openapi_document,
    reconcile_ledgers,
    refresh_exchange_rates_now,
    refresh_trends_now,
    resolve_payout,
    rotate_encryption_keys,
    set_role,
)

PERIODIC_TASK_INTERVALS: dict[AnyTask, timedelta] = {
    delete_expired_challenges: timedelta(hours=1),
    delete_expired_visits: timedelta(hours=6),
    enqueue_due_deletions: timedelta(minutes=15),
    enqueue_due_exports: timedelta(minutes=15),
    enqueue_due_media_cleanups: timedelta(minutes=15),
    enqueue_due_orders: timedelta(minutes=1),
    enqueue_due_payouts: timedelta(hours=1),
    poll_google_play_refunds: timedelta(hours=1),
    refresh_exchange_rates: timedelta(hours=1),
    refresh_trends: timedelta(minutes=5),
    requeue_outbox_tasks: timedelta(minutes=1),
    requeue_overdue_media: timedelta(minutes=1),
    requeue_overdue_payouts: timedelta(minutes=5),
    requeue_overdue_refunds: timedelta(minutes=5),
    requeue_relocations: timedelta(minutes=1),
    requeue_unconsumed_purchases: timedelta(minutes=15),
}


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    app = Flask("bobbin", static_folder=None)
    app.json = StrictJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations

    init_request_logs(app)
    init_headers(app, settings)
    Mail(app)
    init_templates(app)
    init_error_handlers(app)
    init_database(app, settings.database_url)
    init_celery(app, integrations.broker_url, PERIODIC_TASK_INTERVALS)
    init_realtime(app, integrations)
    # Request hooks run in registration order, and the rate limit is keyed by the authenticated user.
    init_authentication(app, settings)
    init_rate_limits(app, integrations.rate_limit_storage_url, get_client_key).exempt(health_blueprint)

    connect_automatic_reports()
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    return app
