export const SEARCH = 'Search the map';

/** Reloads as a browser that has not asked for location yet, a state that Playwright cannot set. */
export async function leaveLocationUnasked(page) {
  await page.addInitScript(() => {
    const { geolocation, permissions } = navigator;
    const [locate, query] = [
      geolocation.getCurrentPosition.bind(geolocation),
      permissions.query.bind(permissions),
    ];
    window.prompts = 0;
    permissions.query = async (what) => (window.prompts > 0 ? query(what) : { state: 'prompt' });
    geolocation.getCurrentPosition = (...request) => {
      window.prompts += 1;
      locate(...request);
    };
  });
  await page.reload();
}
