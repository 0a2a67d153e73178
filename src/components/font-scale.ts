import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;

/** For a bar that does not scroll, whose height is taken from the content. */
export const BAR_MAX_FONT_SCALE = 1.4;

/** The largest font scale of every `AppText` and `TextField` below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
