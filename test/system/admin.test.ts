import { expect, onTestFinished, test } from 'vitest';
import { selectRoomContent, selectUser } from '@halaqa/client';
import { createClass, createUser } from '../support/builders';
import { startTestClient } from '../support/test-client';
import { createInstallation } from './support/installation';
import { startRedis } from './support/services';

function findFullName(device, roomId, userId) {
  return selectRoomContent(device.getState(), roomId)?.membersById[userId]?.fullName;
}

test("set-name reaches the person's and the teacher's devices through Redis", async () => {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const { startNode, runAdmin } = await createInstallation(redis.settings);
  const node = await startNode();
  const { teacher, student } = await createClass(node, { students: [{}] });
  const teacherSocket = await teacher.connect();
  const studentDevice = await startTestClient(node, student);

  await runAdmin('set-name', student.email.toUpperCase(), 'ليلى', 'حسن');

  expect(await teacherSocket.waitForEvent('member:updated')).toMatchObject({
    fullName: 'ليلى حسن',
  });
  await expect.poll(() => selectUser(studentDevice.getState()).fullName).toBe('ليلى حسن');
});

test('transfer-room moves the real names between open devices, also without Redis', async () => {
  const { startNode, runAdmin } = await createInstallation();
  const node = await startNode();
  const { teacher, student, room } = await createClass(node, { students: [{}] });
  const successor = await createUser(node, { role: 'teacher' });
  await successor.post('/rooms/join', { code: room.joinCode });
  const teacherDevice = await startTestClient(node, teacher);
  const successorDevice = await startTestClient(node, successor);

  const [roomId] = (await runAdmin('list-rooms', teacher.email)).split(' ');
  await runAdmin('transfer-room', roomId, successor.email);

  await expect
    .poll(() => findFullName(successorDevice, room.id, student.id))
    .toBe(student.fullName);
  await expect.poll(() => findFullName(teacherDevice, room.id, student.id)).toBeUndefined();
});

test('a command for an unknown address exits with 1 and names it', async () => {
  const { startNode, runAdmin } = await createInstallation();
  await startNode();

  await expect(runAdmin('disable', 'nobody@university.test')).rejects.toMatchObject({
    code: 1,
    stderr: 'error: No account has the address nobody@university.test\n',
  });
});

test('a command before the first start says to start the server', async () => {
  const { runAdmin } = await createInstallation();

  await expect(runAdmin('list-tickets')).rejects.toMatchObject({
    stderr: expect.stringContaining('Start the server once'),
  });
});
