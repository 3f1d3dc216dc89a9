from io import BytesIO

from PIL import Image


def encode_image(size=(400, 300), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def request_upload_url(client, byte_size):
    return client.post("/media/upload-url", json={"contentType": "image/jpeg", "byteSize": byte_size})


def upload_photo(client, content=None):
    """Upload `content`, declared as JPEG, and return its media key."""
    content = content or encode_image()
    upload = request_upload_url(client, len(content)).json
    client.put(upload["uploadUrl"], data=content, content_type="image/jpeg")
    return upload["key"]


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))
