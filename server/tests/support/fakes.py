from bobbin.integrations.payment_gateway import PayoutResult
from dev.sandbox_gateway import SandboxGateway


class FakeImageClassifier:
    def __init__(self):
        self.probability = 0.0
        self.error = None

    def classify_image(self, image):
        if self.error:
            raise self.error
        return self.probability


class EagerWorker:
    """Runs each task when it is enqueued. A task that is enqueued while the worker is stopped is lost."""

    def __init__(self, celery):
        self._celery = celery

    def start(self):
        self._celery.conf.task_always_eager = True

    def stop(self):
        self._celery.conf.task_always_eager = False


class RecordingGateway(SandboxGateway):
    def __init__(self):
        super().__init__(webhook_secret="")
        self.refund_requests = []
        self.refund_result = "sent"
        self.payout_requests = []
        self.payout_status = "sent"
        self.error = None

    def refund_payment(self, payment_ref, transfer):
        self.refund_requests.append(transfer)
        if self.error:
            raise self.error
        return self.refund_result

    def send_payout(self, account_ref, transfer):
        self.payout_requests.append(transfer)
        if self.error:
            raise self.error
        return PayoutResult(self.payout_status)

    def list_refunded_amounts(self):
        return [transfer.amount_minor for transfer in self.refund_requests]

    def list_payout_amounts(self):
        return [transfer.amount_minor for transfer in self.payout_requests]
