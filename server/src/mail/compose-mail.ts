import { isLanguage } from '@catch/domain/languages';
import type { Mail } from '../services';
import { MAIL_STRINGS, type MailStrings } from './mail-strings';

interface CodeMail {
  to: string;
  /** BCP 47 tag. A language without a translation gets English. */
  language: string;
  code: string;
  link: string;
}

export function composeInvitation(
  mail: CodeMail & { organisationName: string; lifetimeDays: number },
): Mail {
  const strings = getMailStrings(mail.language);
  const organisationName = mail.organisationName.replace(/\s+/g, ' ');
  return composeCodeMail(
    mail,
    strings.invitation(organisationName),
    strings.validDays(mail.lifetimeDays),
  );
}

export function composePasswordReset(mail: CodeMail & { lifetimeHours: number }): Mail {
  const strings = getMailStrings(mail.language);
  return composeCodeMail(mail, strings.passwordReset, strings.validHours(mail.lifetimeHours));
}

function composeCodeMail(
  { to, language, code, link }: CodeMail,
  subject: string,
  validity: string,
): Mail {
  const { openLink, typeCode, ignore } = getMailStrings(language);
  const paragraphs = [
    subject,
    `${openLink}\n${link}`,
    `${typeCode}\n${code}`,
    `${validity} ${ignore}`,
  ];
  return { to, subject, text: `${paragraphs.join('\n\n')}\n` };
}

function getMailStrings(languageTag: string): MailStrings {
  const [language = ''] = languageTag.split('-');
  return MAIL_STRINGS[isLanguage(language) ? language : 'en'];
}
