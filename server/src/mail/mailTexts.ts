import type {Language} from '@trajin/domain';
import type {MailMessage} from './mailer.ts';

type MailText = Omit<MailMessage, 'to'>;

interface ChallengeTexts {
  formatCode(code: string, lifetimeMinutes: number): MailText;
  ineligible: MailText;
}

interface MailTexts {
  signUp: ChallengeTexts;
  reset: ChallengeTexts;
  formatInvitation(values: {companyName: string; inviterName: string; email: string; lifetimeDays: number}): MailText;
}

function composeMail(subject: string, ...paragraphs: string[]): MailText {
  return {subject, text: paragraphs.join('\n\n')};
}

export const MAIL_TEXTS: Record<Language, MailTexts> = {
  es: {
    signUp: {
      formatCode: (code, lifetimeMinutes) =>
        composeMail(
          'Confirma tu correo en Trajín',
          `Tu código para crear la cuenta es ${code}.`,
          `Caduca en ${lifetimeMinutes} minutos. No se lo des a nadie. Si no lo has pedido tú, ignora este mensaje.`,
        ),
      ineligible: composeMail(
        'Ya tienes una cuenta en Trajín',
        'Esta dirección ya tiene una cuenta. Inicia sesión con ella o, si no recuerdas la contraseña, elige «¿Has olvidado la contraseña?».',
        'Si no has intentado crear una cuenta, ignora este mensaje. La tuya no ha cambiado.',
      ),
    },
    reset: {
      formatCode: (code, lifetimeMinutes) =>
        composeMail(
          'Cambia tu contraseña de Trajín',
          `Tu código para cambiar la contraseña es ${code}.`,
          `Caduca en ${lifetimeMinutes} minutos. No se lo des a nadie. Si no lo has pedido tú, ignora este mensaje.`,
        ),
      ineligible: composeMail(
        'No tienes cuenta en Trajín',
        'Has pedido cambiar la contraseña, pero esta dirección no tiene cuenta. Prueba con otra dirección o elige «Crear cuenta».',
        'Si no lo has pedido tú, ignora este mensaje.',
      ),
    },
    formatInvitation: ({companyName, inviterName, email, lifetimeDays}) =>
      composeMail(
        `${companyName} te invita a Trajín`,
        `${inviterName} te ha invitado a trabajar con ${companyName} en Trajín, la aplicación de ventas y facturación en ruta.`,
        `Abre Trajín en tu tableta o tu móvil e inicia sesión, o crea una cuenta, con ${email}. Después podrás aceptar la invitación.`,
        `Caduca en ${lifetimeDays} días. Si no conoces esta empresa, ignora este mensaje.`,
      ),
  },
  en: {
    signUp: {
      formatCode: (code, lifetimeMinutes) =>
        composeMail(
          'Confirm your email for Trajín',
          `Your code to create the account is ${code}.`,
          `It expires in ${lifetimeMinutes} minutes. Do not share it. If you did not ask for it, ignore this message.`,
        ),
      ineligible: composeMail(
        'You already have a Trajín account',
        'This address already has an account. Sign in with it or, if you do not remember the password, choose "Forgot your password?".',
        'If you did not try to create an account, ignore this message. Yours has not changed.',
      ),
    },
    reset: {
      formatCode: (code, lifetimeMinutes) =>
        composeMail(
          'Reset your Trajín password',
          `Your code to reset the password is ${code}.`,
          `It expires in ${lifetimeMinutes} minutes. Do not share it. If you did not ask for it, ignore this message.`,
        ),
      ineligible: composeMail(
        'You have no Trajín account',
        'You asked to reset your password, but this address has no account. Try another address or choose "Create account".',
        'If you did not ask for it, ignore this message.',
      ),
    },
    formatInvitation: ({companyName, inviterName, email, lifetimeDays}) =>
      composeMail(
        `${companyName} invites you to Trajín`,
        `${inviterName} has invited you to work with ${companyName} in Trajín, the field sales and invoicing app.`,
        `Open Trajín on your tablet or phone and sign in, or create an account, with ${email}. You can then accept the invitation.`,
        `It expires in ${lifetimeDays} days. If you do not know this company, ignore this message.`,
      ),
  },
};
