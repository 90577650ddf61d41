/**
 * Real clients act at random against the real server while their networks fail. A seed fixes the
 * actions; their interleaving with network traffic still varies between runs.
 */
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { it, onTestFailed } from 'vitest';
import { startTestClient } from '../../support/test-client';
import { startServerForFile } from '../../support/vitest-server';
import { ACTIONS } from '../actions';
import { createClassroom } from '../classroom';
import { assertAgreement, assertDelivery, assertReferences, waitForOutbox } from '../invariants';

const STEP_COUNT = 75;
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 5);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name)
);

const server = await startServerForFile();

async function runSteps(classroom) {
  const { random, members } = classroom;
  const trace = [];
  onTestFailed(() => console.error(trace.join('\n')));
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const actionName = random.pickItem(WEIGHTED_ACTION_NAMES);
    const member = random.pickItem(members);
    const label = `Step ${stepIndex}`;
    trace.push(`${label}: member ${members.indexOf(member)} ${actionName}`);
    await ACTIONS[actionName].run({ ...classroom, member, label });
    // Lets a varying part of the resulting traffic through before the next step.
    await waitForTimeout(random.drawInteger(3));
  }
}

async function endFaults({ roomId, members, teacher, students }) {
  for (const { app } of members) {
    app.network.goOnline();
    if (app.getStatus() !== 'online') app.account.connection.reconnect();
  }
  await Promise.all(members.map(waitForOutbox));
  const { items } = await teacher.user.get(`/rooms/${roomId}/members`);
  for (const { user } of students) {
    if (items.find(member => member.userId === user.id).status !== 'removed') continue;
    await teacher.user.patch(`/rooms/${roomId}/members/${user.id}`, { status: 'active' });
  }
}

it.each(SEEDS)('loses nothing, and all devices agree, with seed %i', async seed => {
  const classroom = await createClassroom(server, seed);
  const observedMember = classroom.random.pickItem(classroom.members);
  const startDevice = () => startTestClient(server, observedMember.user);
  const [onlineDevice, absentDevice] = await Promise.all([startDevice(), startDevice()]);
  absentDevice.network.goOffline();

  await runSteps(classroom);
  await endFaults(classroom);

  await assertReferences(classroom);
  absentDevice.goOnline();
  const observers = [onlineDevice, absentDevice, await startDevice()];
  for (const member of classroom.members) {
    await assertDelivery(classroom, member);
    const apps = member === observedMember ? [member.app, ...observers] : [member.app];
    await assertAgreement(classroom, member.user, apps);
  }
});
