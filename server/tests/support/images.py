import base64
from io import BytesIO

from PIL import Image


def encode_image(image_format, size=(64, 48), mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(data):
    return Image.open(BytesIO(data))


def encode_base64(data):
    return base64.b64encode(data).decode()
