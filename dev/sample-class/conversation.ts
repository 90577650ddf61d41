/** Posts a sample room's messages and its alert. */
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import {
  attachmentEndpoints,
  messageEndpoints,
  questionEndpoints,
  type Ack,
  type Message,
} from '@halaqa/contract';
import type { PersonName } from './people';
import type { SampleMessage, SampleRoom } from './rooms';
import { authorizeAs, type SeedContext } from './seed-context';
import { drawWhiteboardPhoto } from './whiteboard-photo';

async function uploadPhoto(context: SeedContext, sender: PersonName): Promise<string> {
  const data = new FormData();
  data.append('purpose', 'chat_image');
  data.append('file', new File([new Uint8Array(await drawWhiteboardPhoto())], 'whiteboard.jpg'));
  const { id } = await context.api.call(attachmentEndpoints.uploadAttachment, undefined, {
    ...authorizeAs(context, sender),
    data,
  });
  return id;
}

async function sendMessage(
  context: SeedContext,
  roomId: string,
  [sender, text, kind]: SampleMessage
): Promise<Message> {
  const content =
    kind === 'photo'
      ? { type: 'image', attachmentId: await uploadPhoto(context, sender) }
      : { type: 'text' };
  const auth = { token: context.accessTokens[sender] };
  const socket = io(context.serverUrl, { transports: ['websocket'], forceNew: true, auth });
  const payload = { roomId, clientId: randomUUID(), text, ...content };
  const ack = (await socket.emitWithAck('message:send', payload)) as Ack<{ message: Message }>;
  socket.disconnect();
  if (!ack.ok) throw new Error(`message:send failed with ${ack.error.code}`);
  return ack.message;
}

export async function postConversation(
  context: SeedContext,
  roomId: string,
  { owner, messages, alert }: SampleRoom
): Promise<void> {
  const { api } = context;
  for (const message of messages) {
    const [sender, , kind] = message;
    const asSender = authorizeAs(context, sender);
    const params = { messageId: (await sendMessage(context, roomId, message)).id };
    if (kind === 'pinned') {
      await api.call(messageEndpoints.pinMessage, { params, body: {} }, asSender);
    }
    if (kind === 'question') await api.call(questionEndpoints.markQuestion, { params }, asSender);
  }
  if (!alert) return;
  const request = { params: { roomId }, body: { ...alert, clientId: randomUUID() } };
  await api.call(messageEndpoints.sendAlert, request, authorizeAs(context, owner));
}
