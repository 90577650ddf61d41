import type { Tour } from '../tour';

function buildHandIn(state: string, reason: string, otherFileNames = []) {
  return { myHandIn: { state, reason, otherFileNames } };
}

/** The fields that each scene overrides in the server's response, by scene name. */
function buildOverrides(texts) {
  return {
    waiting: buildHandIn('waiting', 'unreachable'),
    draft: buildHandIn('not_in_moodle', 'draft'),
    'other-files': buildHandIn('not_in_moodle', 'other_files', [texts.appendixName]),
    'past-cutoff': buildHandIn('not_in_moodle', 'past_cutoff'),
    'moodle-only': buildHandIn('not_in_moodle', 'moodle_only'),
    statement: {
      ...buildHandIn('not_in_moodle', 'statement_required'),
      pendingStatement: 'This submission is my own work.',
    },
  };
}

export const HAND_IN_TOURS: Tour[] = [
  {
    name: 'moodle-hand-in',
    person: 'student',
    async run({ page, t, openPath, showScene, network }, { moodleAssignment, texts }) {
      let currentOverrides = {};
      await page.route(`${network.url}/assignments/*/moodle`, async route => {
        const { assignment } = await (await route.fetch()).json();
        await route.fulfill({ json: { assignment: { ...assignment, ...currentOverrides } } });
      });
      await openPath(moodleAssignment.path);
      for (const [sceneName, overrides] of Object.entries(buildOverrides(texts))) {
        currentOverrides = overrides;
        await page.reload();
        await showScene(sceneName, t(`moodleHandIn.reasons.${overrides.myHandIn.reason}`));
      }
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    },
  },
];
