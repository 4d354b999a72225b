import {DomainError} from '@trajin/domain';
import type {Logger} from 'pino';
import type {Mailer, MailMessage} from './mailer.ts';

/** Throws DomainError `mailNotSent` if the mail server is unreachable or refuses `message`. */
export async function sendMail(
  {mailer, logger}: {mailer: Mailer; logger: Logger},
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    logger.error({err: error}, 'Sending an email failed');
    throw new DomainError('mailNotSent', 'the mail server did not accept the message');
  }
}
