/** The journey fixtures, with a server that is connected to the Moodle stand-in. */
import { startMoodleStandIn } from '../moodle-stand-in';
import { BROWSER_APP_DIRECTORY } from './build-browser-app';
import { test as base } from './journey';
import { startTestServer } from './test-server';

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const { site, close } = await startMoodleStandIn();
      const server = await startTestServer({
        browserAppDirectory: BROWSER_APP_DIRECTORY,
        settings: { MOODLE_URL: site.url },
      });
      await provide({ ...server, site });
      await server.close();
      close();
    },
    { scope: 'worker' },
  ],
});
