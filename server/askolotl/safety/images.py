"""Bounded decoding and re-encoding of untrusted images."""

import asyncio
import base64
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from askolotl.errors import InvalidRequestError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
# A JPEG is decoded at a reduced scale, so it can be larger for the same memory.
MAX_JPEG_PIXELS = 4096 * 4096
MAX_OTHER_PIXELS = 2048 * 2048
OUTPUT_SIZE = (1024, 1024)
OUTPUT_QUALITY = 80

# An image file, or its base64 text. A queued photo takes less memory if it is not yet decoded.
ImageData = bytes | str

# The thread count bounds the memory that decoded images take.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


class InvalidImageError(InvalidRequestError):
    pass


def encode_data_url(jpeg: bytes) -> str:
    return f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"


async def sanitize_image(data: ImageData) -> bytes:
    """Returns `data` as an upright JPEG within `OUTPUT_SIZE`, without metadata."""
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, _reencode_image, data)
    except InvalidImageError:
        raise
    except Exception as error:
        # Pillow's decoders report malformed data with many unrelated exception types.
        raise InvalidImageError(
            f"the image is not a decodable {', '.join(ACCEPTED_FORMATS)} file"
        ) from error


def _decode_base64_image(image_base64: str) -> bytes:
    try:
        return base64.b64decode(image_base64)
    except ValueError as error:
        raise InvalidImageError("imageBase64 is not valid base64") from error


def _reencode_image(data: ImageData) -> bytes:
    file = BytesIO(_decode_base64_image(data) if isinstance(data, str) else data)
    # Opening reads only the header, so an oversized image is refused before it is decoded.
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        max_pixels = MAX_JPEG_PIXELS if isinstance(image, JpegImageFile) else MAX_OTHER_PIXELS
        if image.width * image.height > max_pixels:
            raise InvalidImageError(f"the image has more than {max_pixels} pixels")
        image.thumbnail(OUTPUT_SIZE, Image.Resampling.BILINEAR, reducing_gap=1.0)
        upright_image = ImageOps.exif_transpose(image)

    # A new canvas inherits no metadata, and gives transparent areas a white background.
    canvas = Image.new("RGB", upright_image.size, "white")
    mask = upright_image.convert("RGBA") if upright_image.has_transparency_data else None
    canvas.paste(upright_image, mask=mask)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=OUTPUT_QUALITY)
    return output.getvalue()
