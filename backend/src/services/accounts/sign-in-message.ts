import { SIGN_IN_CODE, type Language } from '@platazo/contract';

const { lifetimeMinutes } = SIGN_IN_CODE;

export function buildSignInMessage(code: string, language: Language): { subject: string; text: string } {
  return {
    en: {
      subject: `${code} is your Platazo code`,
      text: `Your Platazo code is ${code}.\n\nIt works once and expires in ${lifetimeMinutes} minutes. If you did not ask for it, ignore this message.`,
    },
    es: {
      subject: `${code} es tu código de Platazo`,
      text: `Tu código de Platazo es ${code}.\n\nSirve una sola vez y caduca en ${lifetimeMinutes} minutos. Si no lo has pedido, ignora este mensaje.`,
    },
  }[language];
}
