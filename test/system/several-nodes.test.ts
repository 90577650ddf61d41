import { describe, expect, onTestFinished, test } from 'vitest';
import { selectUnavailableReason } from '@halaqa/client';
import { createClass, signInAgain } from '../support/builders';
import { createHttpCaller } from '../support/http-caller';
import { startTestClient } from '../support/test-client';
import { connectSocket } from '../support/test-socket';
import { LARGE_FILE, startPausedDownload } from '../support/transfers';
import { buildTexts, queueTexts } from './support/chat';
import { createInstallation } from './support/installation';
import { startRedis } from './support/services';

/** Starts two nodes at once on an empty database. The class's users call `nodeA`. */
async function startCluster() {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const { startNode } = await createInstallation(redis.settings);
  const [nodeA, nodeB] = await Promise.all([startNode(), startNode()]);
  return { redis, nodeA, nodeB, ...(await createClass(nodeA, { students: [{}] })) };
}

describe('two nodes', () => {
  test('deliver sends in order to a member who joined through the other node', async () => {
    const { nodeB, teacher, student } = await startCluster();
    const reader = await connectSocket(nodeB, student.tokens.accessToken);
    const room = await teacher.post('/rooms', { title: 'Algebra', visibility: 'open' });
    await student.post(`/rooms/${room.id}/join`);
    const sender = await teacher.connect();
    const texts = buildTexts(120);

    await Promise.all(texts.map(text => sender.sendMessage(room.id, { text })));

    await expect
      .poll(() => reader.listPayloads('message:new').map(({ text }) => text))
      .toEqual(texts);
  });

  test('refuse a member who was suspended through the other node', async () => {
    const { nodeB, student, room, setMemberStatus } = await startCluster();
    const { sendMessage, waitForEvent } = await connectSocket(nodeB, student.tokens.accessToken);
    await sendMessage(room.id);

    await setMemberStatus(student, 'suspended');

    expect(await sendMessage(room.id)).toMatchObject({ error: { code: 'suspended' } });
    expect(await waitForEvent('member:updated')).toMatchObject({ status: 'suspended' });
  });

  test("cut off a removed member's events and download", async () => {
    const { nodeB, teacher, student, room, setMemberStatus } = await startCluster();
    const { id: attachmentId } = await teacher.upload(LARGE_FILE);
    await teacher.sendMessage(room.id, { type: 'file', attachmentId });
    const removed = await connectSocket(nodeB, student.tokens.accessToken);
    const owner = await connectSocket(nodeB, teacher.tokens.accessToken);
    const download = await startPausedDownload(nodeB.url, student, `/attachments/${attachmentId}`);

    await setMemberStatus(student, 'removed');
    await teacher.sendMessage(room.id);

    await owner.waitForEvent('message:new');
    await expect.poll(nodeB.listOpenStoredFiles).toEqual([]);
    expect(await download.finish()).toBe(false);
    expect(removed.listPayloads('message:new')).toEqual([]);
  });

  test('disconnect a session that signed out through the other node', async () => {
    const { nodeB, student } = await startCluster();
    const { socket } = await connectSocket(nodeB, student.tokens.accessToken);

    await student.post('/auth/logout', { refreshToken: student.tokens.refreshToken });

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('notify a device on the other node, unless it is viewing the room', async () => {
    const { nodeB, teacher, student, room } = await startCluster();
    const device = await connectSocket(nodeB, student.tokens.accessToken);
    await student.post('/push/register', { deviceId: 'phone', platform: 'android' });

    await device.socket.emitWithAck('room:join', { roomId: room.id });
    await teacher.sendMessage(room.id, { text: 'Seen' });
    await teacher.patch(`/rooms/${room.id}`, { title: 'Renamed' });
    await device.waitForEvent('room:updated');
    expect(device.listPayloads('notification:new')).toEqual([]);

    await device.socket.emitWithAck('room:leave', { roomId: room.id });
    await teacher.sendMessage(room.id, { text: 'Unseen' });
    expect(await device.waitForEvent('notification:new')).toMatchObject({ kind: 'message' });
  });

  test('count wrong passwords together', async () => {
    const { nodeA, nodeB, student } = await startCluster();
    const credentials = { email: student.email, password: 'a wrong password' };
    const signIn = node => createHttpCaller(node).request('POST', '/auth/login', credentials);
    for (let round = 0; round < 5; round++) await Promise.all([signIn(nodeA), signIn(nodeB)]);

    const refusal = await signIn(nodeB);

    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('let a device continue on the survivor when its node dies', async () => {
    const { nodeA, nodeB, teacher, student, room } = await startCluster();
    const loadBalancer = { ...nodeB };
    const sender = await startTestClient(loadBalancer, student);
    const reader = await startTestClient(nodeA, teacher);
    const texts = buildTexts(40);
    await queueTexts(sender, room.id, texts.slice(0, 20));

    await nodeB.kill();
    loadBalancer.url = nodeA.url;
    await queueTexts(sender, room.id, texts.slice(20));

    await expect.poll(() => reader.listTexts(room.id)).toEqual(texts);
    await expect.poll(() => sender.listTexts(room.id)).toEqual(texts);
  });
});

describe('when Redis', () => {
  test('restarts, a device catches up and live events resume', async () => {
    const { redis, nodeB, teacher, student, room } = await startCluster();
    const device = await startTestClient(nodeB, student);
    const listener = await (await signInAgain(nodeB, student)).connect();

    await redis.stop();
    await teacher.sendMessage(room.id, { text: 'Missed' });
    await redis.start();

    await expect.poll(() => device.listTexts(room.id)).toEqual(['Missed']);
    async function sendAndListEvents() {
      await teacher.sendMessage(room.id);
      return listener.listPayloads('message:new');
    }
    await expect.poll(sendAndListEvents, { interval: 500 }).not.toEqual([]);
  });

  test("stays down, the other node's devices still learn of messages and removal", async () => {
    const { redis, nodeB, teacher, student, room, setMemberStatus } = await startCluster();
    const device = await startTestClient(nodeB, student);
    await redis.stop();

    await teacher.sendMessage(room.id, { text: 'Delayed' });
    await expect.poll(() => device.listTexts(room.id)).toEqual(['Delayed']);

    await setMemberStatus(student, 'removed');
    await expect.poll(() => selectUnavailableReason(device.getState(), room.id)).toBe('removed');
  });

  test('stays down, a removal takes effect at once on the same node', async () => {
    const { redis, teacher, student, room, setMemberStatus } = await startCluster();
    const removed = await student.connect();
    await redis.stop();

    await setMemberStatus(student, 'removed');
    await teacher.sendMessage(room.id);

    await student.post('/auth/logout', { refreshToken: student.tokens.refreshToken });
    await expect.poll(() => removed.socket.connected).toBe(false);
    expect(removed.listPayloads('message:new')).toEqual([]);
  });

  test("stops answering, one socket's sends are accepted in order", async () => {
    const { redis, nodeA, teacher, room } = await startCluster();
    const { sendMessage } = await teacher.connect();
    const sendTexts = texts => texts.map(text => sendMessage(room.id, { text }));
    const texts = buildTexts(100);

    redis.suspend();
    const earlierAcks = sendTexts(texts.slice(0, 50));
    await expect.poll(nodeA.getOutput).toContain('Redis connection failed');
    await Promise.all([...earlierAcks, ...sendTexts(texts.slice(50))]);

    const { items } = await teacher.get(`/rooms/${room.id}/messages?limit=100`);
    expect(items.map(({ text }) => text)).toEqual(texts);
    expect(nodeA.getOutput()).not.toContain('Unhandled rejection');
  });

  test('is up or down, SIGTERM exits with 0', async () => {
    const { redis, nodeA, nodeB } = await startCluster();

    expect(await nodeA.kill('SIGTERM')).toBe(0);
    await redis.stop();
    expect(await nodeB.kill('SIGTERM')).toBe(0);
  });
});
