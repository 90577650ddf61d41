import { fireEvent, screen } from '@testing-library/react-native';
import { describe, expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { fillField, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

describe('marking on React Native', () => {
  it('goes from the Due tab to a returned mark', async () => {
    const { teacher, student, createAssignment } = await createClass(server, {
      students: [{ fullName: 'Omar Ali' }],
    });
    const { id } = await createAssignment({ maxPoints: 10 });
    await student.submit(id);
    await renderApp(server, teacher);

    // userEvent would start the tab's Android ripple, a native command that tests lack.
    fireEvent.press(await screen.findByLabelText('Due'));
    await pressButton(/Exercise 1/);
    await pressButton(/Omar Ali/);
    await fillField('Mark out of 10', '8,5');
    await pressButton('Return to student');
    await screen.findByText('Mark returned');
    expect((await student.get(`/assignments/${id}`)).myMark.points).toBe(8.5);
  });
});
