import { SIGN_IN_CODE } from '@platazo/contract';

const { digitCount, lifetimeMinutes } = SIGN_IN_CODE;

const en = {
  title: 'Delete your account',
  introduction:
    'You do not need the app for this. We will send you a code to check that the account is yours.',
  emailLabel: 'The email address of your account',
  emailOrPhoneLabel: 'The email address or phone number of your account',
  sendCode: 'Send me a code',
  codeLabel: `${digitCount}-digit code`,
  checkCode: 'Continue',
  resendCode: 'Send a new code',
  changeAddress: 'Use another address',
  consequences: [
    'Your profile, reviews and photos are erased.',
    'So are your lists, Podium, likes and follows.',
    'Anyone can take your handle.',
    'This cannot be undone.',
  ],
  confirm: 'Delete it for good',
  cancel: 'Keep my account',
  doneTitle: 'All done',
  formatStep: (step: number) => `Step ${step} of 3`,
  formatCodeSent: (recipient: string) =>
    `Enter the code that we sent to ${recipient}. It lasts ${lifetimeMinutes} minutes.`,
  formatQuestion: (recipient: string) => `Delete the account of ${recipient}?`,
  formatDone: (recipient: string) =>
    `There is now no Platazo account for ${recipient}. If you also signed up with another address, repeat these steps with that one.`,
};

const es: typeof en = {
  title: 'Elimina tu cuenta',
  introduction:
    'No necesitas la app para hacerlo. Te enviaremos un código para comprobar que la cuenta es tuya.',
  emailLabel: 'El correo de tu cuenta',
  emailOrPhoneLabel: 'El correo o el teléfono de tu cuenta',
  sendCode: 'Enviarme un código',
  codeLabel: `Código de ${digitCount} dígitos`,
  checkCode: 'Continuar',
  resendCode: 'Enviar otro código',
  changeAddress: 'Usar otra dirección',
  consequences: [
    'Se borran tu perfil, tus reseñas y tus fotos.',
    'También tus listas, tu Podio, tus «me gusta» y tus seguimientos.',
    'Tu nombre de usuario queda libre.',
    'No se puede deshacer.',
  ],
  confirm: 'Eliminarla para siempre',
  cancel: 'Conservar mi cuenta',
  doneTitle: 'Hecho',
  formatStep: (step) => `Paso ${step} de 3`,
  formatCodeSent: (recipient) =>
    `Escribe el código que hemos enviado a ${recipient}. Dura ${lifetimeMinutes} minutos.`,
  formatQuestion: (recipient) => `¿Eliminar la cuenta de ${recipient}?`,
  formatDone: (recipient) =>
    `Ya no hay ninguna cuenta de Platazo con ${recipient}. Si también te registraste con otra dirección, repite estos pasos con ella.`,
};

export const DELETION_TEXT = { en, es };
