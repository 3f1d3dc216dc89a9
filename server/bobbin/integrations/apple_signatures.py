"""Verification of the JWS values that the App Store signs."""

from base64 import b64decode
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from bobbin.core.clock import get_current_time
from bobbin.integrations.stores import InvalidReceiptError

# The root issues certificates for many purposes. These extensions mark the chain that signs App Store data.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


def decode_signed_data(signed_data: str, root: x509.Certificate) -> dict[str, Any]:
    try:
        leaf = _verify_chain(jwt.get_unverified_header(signed_data)["x5c"], root)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"))
    except (jwt.PyJWTError, InvalidSignature, x509.ExtensionNotFound, KeyError, TypeError, ValueError) as error:
        raise InvalidReceiptError(f"Invalid App Store signature: {error!r}") from error


def _verify_chain(encoded_certificates: list[str], root: x509.Certificate) -> x509.Certificate:
    """Return the leaf. The chain's own copy of the root is ignored."""
    encoded_leaf, encoded_intermediate, _ = encoded_certificates
    leaf = x509.load_der_x509_certificate(b64decode(encoded_leaf))
    intermediate = x509.load_der_x509_certificate(b64decode(encoded_intermediate))

    for certificate, issuer, oid in ((intermediate, root, INTERMEDIATE_OID), (leaf, intermediate, LEAF_OID)):
        certificate.verify_directly_issued_by(issuer)
        certificate.extensions.get_extension_for_oid(oid)
        if not certificate.not_valid_before_utc <= get_current_time() <= certificate.not_valid_after_utc:
            raise ValueError(f"Certificate serial_number={certificate.serial_number} is outside its validity period")
    return leaf
