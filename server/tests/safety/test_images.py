import threading

import pytest
from PIL import ExifTags, Image, ImageFile

from askolotl.safety.images import InvalidImageError, sanitize_image
from tests.support.images import decode_image, encode_image


@pytest.fixture
def decoding_threads(monkeypatch):
    """Records the thread of every call that decodes pixels."""
    threads = []
    load = ImageFile.ImageFile.load

    def record_load(image):
        threads.append(threading.current_thread())
        return load(image)

    monkeypatch.setattr(ImageFile.ImageFile, "load", record_load)
    return threads


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "LA"), ("WEBP", "RGBA"), ("GIF", "P")],
)
async def test_converts_to_an_rgb_jpeg(image_format, mode):
    image = decode_image(await sanitize_image(encode_image(image_format, mode=mode, color=0)))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (64, 48))


async def test_shrinks_a_camera_sized_photo():
    image = decode_image(await sanitize_image(encode_image("JPEG", size=(4032, 3024))))

    assert image.size == (1024, 768)


async def test_drops_metadata():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    photo = encode_image("JPEG", exif=exif, comment="private", xmp=b"private")
    assert photo.count(b"private") == 3

    assert b"private" not in await sanitize_image(photo)


async def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_image(await sanitize_image(encode_image("JPEG", exif=exif))).size == (48, 64)


async def test_transparent_pixels_become_white():
    jpeg = await sanitize_image(encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert decode_image(jpeg).getpixel((0, 0)) == (255, 255, 255)


async def test_decodes_off_the_event_loop(decoding_threads):
    await sanitize_image(encode_image("PNG"))

    assert decoding_threads
    assert threading.current_thread() not in decoding_threads


@pytest.mark.parametrize(("image_format", "mode"), [("PNG", "1"), ("JPEG", "L")])
async def test_refuses_a_decompression_bomb_before_decoding(decoding_threads, image_format, mode):
    bomb = encode_image(image_format, size=(5000, 5000), mode=mode, color=0)

    with pytest.raises(InvalidImageError, match="pixels"):
        await sanitize_image(bomb)

    assert decoding_threads == []


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", encode_image("TIFF"), encode_image("JPEG")[:-30], encode_image("PNG")[:60]],
    ids=["empty", "SVG", "TIFF", "truncated JPEG", "truncated PNG"],
)
async def test_refuses_other_data(data):
    with pytest.raises(InvalidImageError):
        await sanitize_image(data)
