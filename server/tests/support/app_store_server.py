"""A local server that follows the App Store Server API, with a certificate chain of its own."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, request

from bobbin.integrations.app_store import AppStoreSettings

BUNDLE_ID = "example.bobbin"


def build_transaction(transaction_id, user_id):
    return {
        "transactionId": transaction_id,
        "productId": "tokens_100",
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "type": "Consumable",
        "quantity": 1,
        "appAccountToken": str(user_id),
    }


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def build_name(common_name):
    return x509.Name.from_rfc4514_string(f"CN={common_name}")


class CertificateChain:
    def __init__(self, intermediate_oid="1.2.840.113635.100.6.2.1", leaf_oid="1.2.840.113635.100.6.11.1", valid_days=1):
        self.key, self.certificates = None, []
        self._issue_certificate("Root", "Root", "1.2.3", valid_days)
        self._issue_certificate("Intermediate", "Root", intermediate_oid, valid_days)
        self._issue_certificate("Leaf", "Intermediate", leaf_oid, valid_days)

    def sign_payload(self, payload):
        x5c = [b64encode(certificate).decode() for certificate in self.certificates]
        return jwt.encode(payload, jwt.Key.load(self.key, "ES256"), headers={"x5c": x5c})

    def _issue_certificate(self, subject, issuer, oid, valid_days):
        key = generate_key()
        certificate = (
            x509.CertificateBuilder()
            .subject_name(build_name(subject))
            .issuer_name(build_name(issuer))
            .public_key(key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime.now(UTC) - timedelta(days=10))
            .not_valid_after(datetime.now(UTC) + timedelta(days=valid_days))
            .add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), critical=False)
            .sign(self.key or key, SHA256())
        )
        self.key = key
        self.certificates.insert(0, certificate.public_bytes(Encoding.DER))


class AppStoreServer:
    def __init__(self):
        self.chain = CertificateChain()
        self.signed_transactions = {}
        self.error_by_environment = {}
        self.wsgi_app = Flask(__name__)
        self.wsgi_app.get("/<environment>/inApps/v1/transactions/<transaction_id>")(self._get_transaction)
        self._api_key = generate_key()

    def create_settings(self, base_url, key_directory):
        key_path, root_path = key_directory / "key.p8", key_directory / "root.cer"
        key_path.write_bytes(self._api_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))
        root_path.write_bytes(self.chain.certificates[-1])
        return AppStoreSettings(
            app_store_bundle_id=BUNDLE_ID,
            app_store_issuer_id="issuer",
            app_store_key_id="key",
            app_store_private_key_path=key_path,
            app_store_root_certificate_path=root_path,
            app_store_production_url=f"{base_url}/Production",
            app_store_sandbox_url=f"{base_url}/Sandbox",
        )

    def add_transaction(self, transaction):
        key = (transaction["environment"], transaction["transactionId"])
        self.signed_transactions[key] = self.chain.sign_payload(transaction)

    def _get_transaction(self, environment, transaction_id):
        token = jwt.decode_complete(
            request.authorization.token,
            jwt.Key.load(self._api_key.public_key(), "ES256"),
            options={"require": ["iat", "exp"]},
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        if (token["header"]["kid"], token["payload"]["bid"]) != ("key", BUNDLE_ID):
            return "", 401
        if environment in self.error_by_environment:
            return self.error_by_environment[environment]
        if not transaction_id.isdigit():
            return {"errorCode": 4000006}, 400
        signed_transaction = self.signed_transactions.get((environment, transaction_id))
        return {"signedTransactionInfo": signed_transaction} if signed_transaction else ({"errorCode": 4040010}, 404)
