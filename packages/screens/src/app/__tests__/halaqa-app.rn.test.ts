import { screen } from '@testing-library/react-native';
import { describe, expect, it } from 'vitest';
import { createClass, createUser, PASSWORD } from '@halaqa/test/builders';
import { createScreenDevice, fillField, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

describe('the app on React Native', () => {
  it("signs in and switches to the account's language", async () => {
    const { email } = await createUser(server, { language: 'ar' });
    await renderApp(server);
    await pressButton('Sign in');
    await fillField('E-mail address', email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
    expect(await screen.findByText(/لا توجد غرف بعد/)).toBeOnTheScreen();
  });

  it('creates a closed room and shows its code', async () => {
    await renderApp(server, await createUser(server, { role: 'teacher' }));
    await pressButton('Create room');
    await fillField('Title', 'Linear algebra');
    await pressButton('Create room');
    expect(await screen.findByTestId('join-code')).toHaveTextContent(/[A-Z2-9]{6}/);
  });

  it('sends a message', async () => {
    const { student, classmate } = await createClass(server);
    const { waitForEvent } = await classmate.connect();
    await renderApp(server, student);
    await pressButton(/Statistics/);
    await fillField('Write a message', 'Is it due today?');
    await pressButton('Send');
    expect((await waitForEvent('message:new')).text).toBe('Is it due today?');
  });

  it('submits a picked file and shows the receipt', async () => {
    const { student, createAssignment } = await createClass(server);
    await createAssignment();
    const device = createScreenDevice(server);
    device.pickDocuments = async () => [device.createFile('report.pdf', 'work')];
    await renderApp(server, student, device);
    for (const name of [/Statistics/, 'Assignments', /Exercise 1/, 'Add files', 'Submit'])
      await pressButton(name);
    expect(await screen.findByText(/Your work was received/)).toBeOnTheScreen();
  });
});
