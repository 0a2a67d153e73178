"""A picture source that draws its pictures, and a screener that rejects only black images."""

import asyncio
from io import BytesIO

from PIL import Image, ImageStat

from askolotl.pictures.interface import SourcePicture
from askolotl.schemas import AgeBracket, Language
from dev.drawings import animals, scenery
from dev.fixtures import MESSAGES

# Out of 255. A photo taken with the lens covered is darker.
MIN_MEAN_BRIGHTNESS = 16

DRAWINGS = {
    "axolotl": animals.draw_axolotl,
    "bee": animals.draw_bee,
    "octopus": animals.draw_octopus,
    "penguins": animals.draw_penguins,
    "black_hole": scenery.draw_black_hole,
    "moon": scenery.draw_moon,
    "pyramids": scenery.draw_pyramids,
    "rainbow": scenery.draw_rainbow,
    "saturn": scenery.draw_saturn,
    "volcano": scenery.draw_volcano,
}


class FakePictureSource:
    async def find_picture(self, title: str, language: Language) -> SourcePicture | None:
        draw = DRAWINGS.get(title)
        if draw is None:
            return None
        image = await asyncio.to_thread(lambda: draw().encode_png())
        return SourcePicture(image=image, credit=MESSAGES.picture_credit[language])


class FakeImageScreener:
    async def screen_image(self, jpeg: bytes, age_bracket: AgeBracket) -> bool:
        mean_brightness = ImageStat.Stat(Image.open(BytesIO(jpeg)).convert("L")).mean[0]
        return mean_brightness >= MIN_MEAN_BRIGHTNESS
