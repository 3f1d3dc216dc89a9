from io import BytesIO

from PIL import Image


def encode_image(size=(400, 300), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def request_upload_url(client, byte_size, content_type="image/jpeg", **fields):
    return client.post("/media/upload-url", json={"contentType": content_type, "byteSize": byte_size, **fields})


def upload_photo(client, content=None):
    """Upload `content`, declared as JPEG, and return its media key."""
    return upload_file(client, content or encode_image(), "image/jpeg")


def upload_file(client, content, content_type, **fields):
    upload = request_upload_url(client, len(content), content_type, **fields).json
    client.put(upload["uploadUrl"], data=content, content_type=content_type)
    return upload["key"]


def read_object(storage, key):
    output = BytesIO()
    storage.download_object(key, output)
    return output.getvalue()


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))
