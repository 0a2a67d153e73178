/** From now on, closes each badge or level celebration that opens in front of the next action. */
export async function dismissCelebrations(page, t) {
  const name = t('progress.celebration.dismiss');
  await page.addLocatorHandler(page.getByRole('button', { name, exact: true }), (button) =>
    button.click()
  );
}
