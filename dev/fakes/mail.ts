import type {Mailer, MailMessage} from '../../server/src/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  /** While true, sending fails. */
  isDown: boolean;
  /** Returns the code in the latest email to `address`, or null if that email holds none. */
  getLastCode(address: string): string | null;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const mailer: FakeMailer = {
    messages: [],
    isDown: false,
    async sendMail(message) {
      if (mailer.isDown) {
        throw new Error('The fake mail server is down');
      }
      mailer.messages.push(message);
      onMessage?.(message);
    },
    getLastCode: address => mailer.messages.findLast(({to}) => to === address)?.text.match(/\b\d{6}\b/)?.[0] ?? null,
  };
  return mailer;
}
