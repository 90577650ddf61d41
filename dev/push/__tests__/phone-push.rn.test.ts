import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startClient } from '@halaqa/client';
import { HalaqaApp } from '@halaqa/screens';
import { createClass, createUser, DAY_MS, MINUTE_MS, PASSWORD } from '@halaqa/test/builders';
import { createScreenDevice, fillField, pressButton } from '@halaqa/test/native-app';
import { sendAlert, waitForRegistration } from '@halaqa/test/notifications';
import { startTcpProxy } from '@halaqa/test/tcp-proxy';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { createLocalPushService } from '../local-push-service';
import { phonePresenter } from '../phone-presenter';
import { resetSystem, system } from './fake-notifee';

vi.mock('@notifee/react-native', async () => (await import('./fake-notifee')).notifeeModule);

const server = await startServerForFile();
beforeEach(resetSystem);

const listBodies = () => [...system.displayed.values()].map(({ body }) => body);
const waitForSize = (map, size) => waitFor(() => expect(map.size).toBe(size));
// `userEvent` would start the tab's Android ripple, which needs native code.
const openProfile = async () => fireEvent.press(await screen.findByText('Profile'));

function launchApp(device, pushService = createLocalPushService(phonePresenter)) {
  const { unmount } = render(createElement(HalaqaApp, { device, pushService }));
  server.addCleanup(unmount);
  return unmount;
}

/** Resolves once the app is connected, registered, and has scheduled the assignment's reminder. */
async function startStudentApp() {
  const group = await createClass(server, { students: [{}] });
  const deadline = new Date(Date.now() + DAY_MS + 5 * MINUTE_MS).toISOString();
  const assignment = await group.createAssignment({ deadline });
  const network = await startTcpProxy(() => server.url);
  server.addCleanup(() => network.close());
  const device = createScreenDevice(network);
  const client = await startClient({ serverUrl: network.url, device });
  await client.signIn(group.student.tokens);
  client.stop();
  const closeApp = launchApp(device);
  await waitForSize(system.scheduled, 1);
  await act(() => waitForRegistration(server, group.student));
  return { ...group, assignment, network, device, closeApp };
}

describe('scheduled reminders', () => {
  it('are due 24 hours before the deadline, and outlive the app', async () => {
    const { assignment, closeApp } = await startStudentApp();
    closeApp();
    expect([...system.scheduled.values()]).toMatchObject([
      { title: 'Statistics', timestamp: Date.parse(assignment.deadline) - DAY_MS },
    ]);
  });

  it.each([
    ['submitting', ({ student, assignment }) => student.submit(assignment.id)],
    ['leaving', ({ student, room }) => student.post(`/rooms/${room.id}/leave`)],
    ['deleting the room', ({ teacher, room }) => teacher.delete(`/rooms/${room.id}`)],
  ])('are cancelled by %s', async (_name, perform) => {
    const group = await startStudentApp();
    await act(() => perform(group));
    await waitForSize(system.scheduled, 0);
  });

  it("suppress the server's reminder for the same deadline", async () => {
    const { teacher, room } = await startStudentApp();
    server.clock.advance(5 * MINUTE_MS);
    await act(() => server.runJob('send_deadline_reminders'));
    await act(() => sendAlert(teacher, room.id, { preset: 'session_ended' }));
    await waitFor(() => expect(listBodies()).toEqual(['Session ended']));
  });

  it('leave nothing for the next account after an offline sign-out', async () => {
    const { teacher, room, network } = await startStudentApp();
    const nextUser = await createUser(server);
    await act(() => sendAlert(teacher, room.id));
    await waitForSize(system.displayed, 1);
    network.goOffline();
    await openProfile();
    await pressButton(/Sign out/);
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await pressButton('Sign in');
    network.goOnline();
    await fillField('E-mail address', nextUser.email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
    await screen.findByText(/No rooms yet/);
    expect([...system.displayed, ...system.scheduled]).toEqual([]);
  });
});

describe('displayed notifications', () => {
  it("keep a user's markup as text", async () => {
    const { teacher, room } = await startStudentApp();
    await act(() => sendAlert(teacher, room.id, { note: 'a <b> c' }));
    const expectedBody = Platform.select({
      android: 'Deadline reminder<br>a &lt;b&gt; c',
      ios: 'Deadline reminder\na <b> c',
    });
    await waitFor(() => expect(listBodies()).toEqual([expectedBody]));
  });

  it('have one channel for chat, and one for alerts and deadlines', async () => {
    await startStudentApp();
    expect(system.channels).toMatchObject([
      { id: 'chat', name: 'Chat messages' },
      { id: 'important', name: 'Alerts and deadlines' },
    ]);
  });

  it('continue after a native call fails', async () => {
    const { teacher, room } = await startStudentApp();
    vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
    vi.spyOn(notifee, 'displayNotification').mockRejectedValueOnce(new Error('Native failure'));
    await act(() => sendAlert(teacher, room.id));
    await act(() => sendAlert(teacher, room.id, { preset: 'session_ended' }));
    await waitFor(() => expect(listBodies()).toEqual(['Session ended']));
  });

  it('open their room when pressed in the background', async () => {
    const { teacher, room } = await startStudentApp();
    await act(() => sendAlert(teacher, room.id));
    await waitForSize(system.displayed, 1);
    const [notification] = system.displayed.values();
    await act(() =>
      system.emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } })
    );
    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });

  it('open their assignment from a cold start', async () => {
    const { device, closeApp } = await startStudentApp();
    closeApp();
    const [notification] = system.scheduled.values();
    system.initialNotification = { notification, pressAction: { id: 'default' } };
    const pushService = createLocalPushService(phonePresenter);
    if (Platform.OS === 'ios') {
      system.emitForegroundEvent({ type: EventType.PRESS, detail: { notification } });
    }
    launchApp(device, pushService);
    expect(await screen.findByText(/Solve every problem/)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  it('shows the hint in Profile', async () => {
    const { device, closeApp } = await startStudentApp();
    closeApp();
    system.authorizationStatus = AuthorizationStatus.DENIED;
    launchApp(device);
    await openProfile();
    expect(await screen.findByText(/blocked on this phone/)).toBeOnTheScreen();
  });
});
