import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '@/i18n/resources';

/** Runs in the page. Headless Chromium has no voices, so this supplies silent ones. */
function installFakeSpeechSynthesis() {
  const voices = ['en-US', 'es-MX', 'zh-CN'].map((lang) => ({ lang, name: lang, voiceURI: lang }));
  let currentUtterance = null;
  window.spokenTexts = [];
  window.SpeechSynthesisUtterance = class {};
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => voices,
      speak(utterance) {
        currentUtterance = utterance;
        window.spokenTexts.push(utterance.text);
      },
      cancel() {
        currentUtterance?.onend?.({});
        currentUtterance = null;
      },
    },
  });
}

function createAppDriver(page, t, projectName) {
  // Screens under the top one stay in the DOM, so every locator takes visible elements only.
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });

  async function runDevAction(label) {
    await getByRole('button', 'Dev menu').click();
    const button = getByRole('button', label);
    await button.click();
    await expect(button).toBeHidden({ timeout: 60_000 });
  }

  return {
    getByRole,
    getByText: (text) => page.getByText(text).filter({ visible: true }),
    getButton: (name) => getByRole('button', name),
    pressButton: (name) => getByRole('button', name).last().click(),
    openTab: (tabKey) =>
      getByRole('tab', t(`common.tabs.${tabKey}`))
        .last()
        .click(),
    runDevAction,
    getSpokenTexts: () => page.evaluate(() => window.spokenTexts),

    /** Opens the app, then runs dev menu actions by label, such as "Sample profile". */
    async open(...devActionLabels) {
      await page.goto('/');
      for (const label of devActionLabels) {
        await runDevAction(label);
      }
    },

    /** Writes screenshots/<project>/<name>.png once the animations have ended. */
    async captureScreenshot(name, { isXpGainVisible = false } = {}) {
      await page.waitForTimeout(500);
      await page.screenshot({
        path: `screenshots/${projectName}/${name}.png`,
        style: `[aria-label="Dev menu"] { visibility: hidden }
          [data-testid="xp-gain"] { visibility: ${isXpGainVisible ? 'visible' : 'hidden'} }`,
      });
    },
  };
}

export const test = base.extend({
  language: ({ locale }, provide) => provide(locale.slice(0, 2)),

  /** Translates a key into the project's language. */
  async t({ language }, provide) {
    const options = { resources, lng: language, interpolation: { escapeValue: false } };
    await provide(await createInstance().init(options));
  },

  async app({ page, t }, provide, testInfo) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.addInitScript(installFakeSpeechSynthesis);
    await provide(createAppDriver(page, t, testInfo.project.name));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
