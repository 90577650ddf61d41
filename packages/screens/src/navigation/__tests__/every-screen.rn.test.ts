import { format } from 'node:util';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator, Platform } from 'react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { LANGUAGES } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { startActiveClassForFile } from '@halaqa/test/active-class';
import { renderApp } from '@halaqa/test/native-app';
import { ACCOUNT_SCREENS } from '../account-screens';
import { TAB_PATHS } from '../home-tabs';
import { setPendingUrl } from '../pending-url';

const ACCOUNT_ROUTES = [
  ...Object.entries(TAB_PATHS),
  ...Object.entries(ACCOUNT_SCREENS).map(([name, { path }]) => [name, path]),
];
const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

const { server, users, routeParameters } = await startActiveClassForFile();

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

/** With one of these on show, the screen's own content never mounted. */
function listFailureTexts() {
  return LANGUAGES.map(getTranslator)
    .flatMap(t => [t('common.loadFailed'), t('errors.room_deleted'), t('errors.not_found')])
    .filter(text => screen.queryAllByText(text, { exact: false }).length > 0);
}

/** Events from the real server arrive outside act(), which is not a fault of the screen. */
function listConsoleProblems() {
  return [...console.error.mock.calls, ...console.warn.mock.calls]
    .map(parts => format(...parts))
    .filter(message => !message.includes('not wrapped in act'));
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
  it.each(ACCOUNT_ROUTES)('mounts and unmounts %s', async (routeName, path) => {
    setPendingUrl(buildLink(path));
    await renderApp(server, users[role]);
    await findScreen(routeName);
    await waitForContent();
    expect(listFailureTexts()).toEqual([]);
    screen.unmount();
    expect(listConsoleProblems()).toEqual([]);
  });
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
    screen.unmount();
    expect(listConsoleProblems()).toEqual([]);
  });
});
