import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { en: 'en-US', es: 'es-MX', zh: 'zh-CN' };
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig(baseConfig, {
  testDir: '.',
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: Object.entries(VIEWPORTS).flatMap(([device, viewport]) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${language}-${device}`,
      use: { locale, viewport },
    }))
  ),
});
