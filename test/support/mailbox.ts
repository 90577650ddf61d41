/** A real SMTP server that keeps what it receives. */
import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export async function startMailbox() {
  const unreadMails: Email[] = [];
  const deliveries = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      unreadMails.push(await PostalMime.parse(await buffer(stream)));
      deliveries.emit('mail');
      callback();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const listMails = (address: string) => unreadMails.filter(mail => mail.to[0].address === address);

  /** Waits for the oldest unread mail to `address`, and marks it as read. */
  async function takeMail(address: string) {
    while (listMails(address).length === 0) await once(deliveries, 'mail');
    const [mail] = listMails(address);
    unreadMails.splice(unreadMails.indexOf(mail), 1);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    listMails,
    takeMail,
    takeCode: async (address: string) => /\d{6}/.exec((await takeMail(address)).text)[0],
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
