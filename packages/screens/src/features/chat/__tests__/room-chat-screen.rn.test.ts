import { fireEvent, screen } from '@testing-library/react-native';
import { describe, expect, it, vi } from 'vitest';
import { createClass, insertMessages } from '@halaqa/test/builders';
import { fillField, pressButton, renderApp } from '@halaqa/test/native-app';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { MessageCard } from '../message-card';

vi.mock('../message-card', { spy: true });

const server = await startServerForFile();

async function renderChat() {
  const { teacher, student, room } = await createClass(server, { students: [{}] });
  await insertMessages(server, room.id, teacher.id, 5);
  await renderApp(server, teacher);
  await pressButton(/Statistics/);
  // The list mounts no row until it knows its size.
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  fireEvent(await screen.findByTestId('message-list'), 'layout', { nativeEvent });
  await screen.findByText(/Message 1/);
  return { teacher, student, room };
}

const listRenderedTexts = () =>
  new Set(MessageCard.mock.calls.map(([{ item }]) => item.message.text));

describe('the chat on React Native', () => {
  it('renders no message for a keystroke', async () => {
    await renderChat();
    MessageCard.mockClear();
    await fillField('Write a message', 'H');
    expect(listRenderedTexts()).toEqual(new Set());
  });

  it('renders only the new message when one arrives', async () => {
    const { student, room } = await renderChat();
    MessageCard.mockClear();
    await student.sendMessage(room.id, { text: 'Hello' });
    await screen.findByText(/Hello/);
    expect(listRenderedTexts()).toEqual(new Set(['Hello']));
  });

  it('shows a pinned question with its quote and its link', async () => {
    const { teacher, student, room } = await renderChat();
    const [original] = (await student.get(`/rooms/${room.id}/messages`)).items;
    const text = 'Is it on https://example.edu?';
    const { id } = await student.sendMessage(room.id, { text, replyToId: original.id });
    await student.put(`/messages/${id}/question`);
    await teacher.put(`/messages/${id}/pin`);
    expect(await screen.findByLabelText(/^Pinned: Is it on .example\.edu/)).toBeOnTheScreen();
    expect(screen.getByTestId('reply-quote')).toHaveTextContent(/Message 1/);
    expect(screen.UNSAFE_getByProps({ role: 'link' }).props.children).toBe('https://example.edu');
    expect(screen.getByText('Question')).toBeOnTheScreen();
  });
});
