import { format } from 'node:util';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator, Modal, Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { LANGUAGES } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { startActiveClassForFile } from '@halaqa/test/active-class';
import { createScreenDevice, renderApp } from '@halaqa/test/native-app';
import { ACCOUNT_SCREENS } from '../account-screens';
import { TAB_PATHS } from '../home-tabs';
import { setPendingUrl } from '../pending-url';

const PATHS = {
  ...TAB_PATHS,
  ...Object.fromEntries(Object.entries(ACCOUNT_SCREENS).map(([name, { path }]) => [name, path])),
};
const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

const { server, users, routeParameters } = await startActiveClassForFile();

const [en, ar] = [getTranslator('en'), getTranslator('ar')];
const { fullName, alias } = users.student;
/** Each row has a sheet's title, the route that holds it, and the buttons that open it. */
const SHEETS = {
  teacher: [
    [en('alerts.send'), 'RoomChat', [en('chat.roomMenu'), en('alerts.send')]],
    [en('composer.sendFiles'), 'RoomChat', [en('composer.attach'), en('composer.documents')]],
    [en('media.photo'), 'RoomChat', [en('media.viewPhoto')]],
    [en('chat.deleteTitle'), 'Reports', [en('chat.delete')]],
    [
      en('members.actions.suspend.title', { name: fullName }),
      'Members',
      [fullName, en('members.actions.suspend.label')],
    ],
    [en('rooms.regeneration.title'), 'RoomInfo', [en('rooms.regeneration.label')]],
    [en('rooms.archive.archiving.title'), 'RoomInfo', [en('rooms.archive.archiving.label')]],
    [en('rooms.deletion.title', { title: 'Statistics' }), 'RoomInfo', [en('rooms.deletion.label')]],
    [en('moodle.unlinkTitle'), 'RoomInfo', [en('moodle.unlink')]],
    [en('assignments.deleteTitle'), 'AssignmentDetail', [en('assignments.delete')]],
    [en('roster.extend'), 'Marking', [en('roster.extend')]],
  ],
  student: [
    [ar('rooms.leaving.title'), 'RoomInfo', [ar('rooms.leaving.label')]],
    [ar('profile.changeAlias'), 'Profile', [alias]],
    [ar('moodle.disconnectTitle'), 'Profile', [ar('moodle.disconnect')]],
    [ar('profile.signOutTitle'), 'Profile', [ar('profile.signOut')]],
  ],
};

function buildLink(path) {
  const filledPath = path.replace(/:(\w+)/g, (_match, name) => {
    expect(routeParameters).toHaveProperty(name);
    return routeParameters[name];
  });
  return `halaqa://app/${filledPath}`;
}

function findScreen(routeName) {
  const isScreen = ({ props }) => props.route?.name === routeName && props.navigation?.isFocused();
  return waitFor(() => {
    const [element] = screen.UNSAFE_root.findAll(isScreen);
    expect(element, `the ${routeName} screen`).toBeDefined();
    return element;
  });
}

async function waitForContent() {
  await waitFor(() => {
    // The chat's list mounts no row until it knows its size.
    for (const list of screen.queryAllByTestId('message-list')) {
      fireEvent(list, 'layout', { nativeEvent: { layout: PHONE_LAYOUT } });
    }
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
  });
}

async function renderRoute(role, routeName, device?) {
  setPendingUrl(buildLink(PATHS[routeName]));
  await renderApp(server, users[role], device);
  await findScreen(routeName);
  await waitForContent();
}

async function pressButtonContaining(text) {
  const [button] = await screen.findAllByRole('button', { name: new RegExp(text) });
  // As a screen reader does. The chat's list takes no touches until its rows are measured.
  fireEvent(button, 'click');
}

function listOpenSheetTitles() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible !== false)
    .map(({ props }) => props['aria-label']);
}

/** With one of these on show, the screen's own content never mounted. */
function listFailureTexts() {
  return LANGUAGES.map(getTranslator)
    .flatMap(t => [t('common.loadFailed'), t('errors.room_deleted'), t('errors.not_found')])
    .filter(text => screen.queryAllByText(text, { exact: false }).length > 0);
}

/** Here the real server's events arrive outside act(), and the chat's list cannot scroll. */
function listConsoleProblems() {
  return [...console.error.mock.calls, ...console.warn.mock.calls]
    .map(parts => format(...parts))
    .filter(message => !/not wrapped in act|LegendList bootstrap initial scroll/.test(message));
}

beforeEach(() => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => vi.restoreAllMocks());

it('runs as the platform that the test project names', ({ task }) => {
  expect(Platform.OS).toBe(task.file.projectName);
  expect(Platform.select({ android: 'android', ios: 'ios' })).toBe(task.file.projectName);
});

describe.each(['teacher', 'student'])('a %s', role => {
  it.each(Object.keys(PATHS))('mounts and unmounts %s', async routeName => {
    await renderRoute(role, routeName);
    expect(listFailureTexts()).toEqual([]);
    screen.unmount();
    expect(listConsoleProblems()).toEqual([]);
  });

  it.each(SHEETS[role])(
    'opens "%s" and closes it with Back',
    async (title, routeName, buttonTexts) => {
      const device = createScreenDevice(server);
      device.pickDocuments = async () => [device.createFile('notes.pdf', 'notes')];
      await renderRoute(role, routeName, device);
      for (const text of buttonTexts) await pressButtonContaining(text);
      await waitFor(() => expect(listOpenSheetTitles()).toEqual([title]));
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
      expect(listOpenSheetTitles()).toEqual([]);
      expect(listConsoleProblems()).toEqual([]);
    }
  );
});

describe('a signed-out user', () => {
  it('mounts and unmounts every screen', async () => {
    setPendingUrl(null);
    await renderApp(server);
    const { navigation } = (await findScreen('Welcome')).props;
    for (const routeName of navigation.getState().routeNames) {
      act(() => navigation.navigate(routeName, { email: '' }));
      await findScreen(routeName);
    }
    // The last screen loads lazily.
    await screen.findByText(en('accounts.resetIntro'));
    screen.unmount();
    expect(listConsoleProblems()).toEqual([]);
  });
});
