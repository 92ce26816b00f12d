import { t } from '@errand/messages';
import { createTransport } from 'nodemailer';
import type { CodeSender } from './code-sender';

/** Someone is waiting at the sign-in screen, and nodemailer's own limits are minutes long. */
const TIMEOUT_MS = 8000;

export function smtpSender(url: string, from: string): CodeSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    kinds: ['email'],
    async send(to, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: to.value },
        subject: t('mail.codeSubject'),
        text: t('mail.codeBody', { code }),
      });
      return { showOnScreen: false };
    },
  };
}
