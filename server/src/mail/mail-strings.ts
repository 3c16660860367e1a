/** The translations are model-made and not yet reviewed by native speakers. */
import type { Language } from '@catch/domain/languages';

export interface MailStrings {
  invitation: (organisationName: string) => string;
  passwordReset: string;
  openLink: string;
  typeCode: string;
  /** For a `dayCount` of 2 or more. */
  validDays: (dayCount: number) => string;
  /** For an `hourCount` of 2 or more. */
  validHours: (hourCount: number) => string;
  ignore: string;
}

export const MAIL_STRINGS: Record<Language, MailStrings> = {
  en: {
    invitation: (name) => `${name} invites you to record fish catches`,
    passwordReset: 'Choose a new password for your catch records',
    openLink: 'Open this link and choose your password:',
    typeCode: 'Or open the app and type this code:',
    validDays: (count) => `The code works once, within ${count} days.`,
    validHours: (count) => `The code works once, within ${count} hours.`,
    ignore: 'If you did not expect this email, ignore it.',
  },
  sw: {
    invitation: (name) => `${name} inakualika kurekodi samaki waliovuliwa`,
    passwordReset: 'Chagua nenosiri jipya la rekodi zako za uvuvi',
    openLink: 'Fungua kiungo hiki na uchague nenosiri lako:',
    typeCode: 'Au fungua programu na uandike msimbo huu:',
    validDays: (count) => `Msimbo unatumika mara moja tu, ndani ya siku ${count}.`,
    validHours: (count) => `Msimbo unatumika mara moja tu, ndani ya saa ${count}.`,
    ignore: 'Ikiwa hukutarajia barua pepe hii, ipuuze.',
  },
  mg: {
    invitation: (name) => `Manasa anao handrakitra ny vokatry ny jono i ${name}`,
    passwordReset: "Misafidiana teny miafina vaovao ho an'ny firaketanao jono",
    openLink: 'Sokafy ity rohy ity ary safidio ny teny miafinao:',
    typeCode: 'Na sokafy ny rindranasa ary soraty ity kaody ity:',
    validDays: (count) =>
      `Indray mandeha ihany no azo ampiasaina ny kaody, ao anatin'ny ${count} andro.`,
    validHours: (count) =>
      `Indray mandeha ihany no azo ampiasaina ny kaody, ao anatin'ny ${count} ora.`,
    ignore: 'Raha tsy nampoizinao ity mailaka ity dia aza raharahaina.',
  },
  pt: {
    invitation: (name) => `Convite de ${name} para registar capturas de pesca`,
    passwordReset: 'Escolha uma nova palavra-passe para os seus registos de capturas',
    openLink: 'Abra esta ligação e escolha a sua palavra-passe:',
    typeCode: 'Ou abra a aplicação e escreva este código:',
    validDays: (count) => `O código só pode ser usado uma vez, no prazo de ${count} dias.`,
    validHours: (count) => `O código só pode ser usado uma vez, no prazo de ${count} horas.`,
    ignore: 'Se não esperava este email, ignore-o.',
  },
  fr: {
    invitation: (name) => `${name} vous invite à enregistrer les captures de pêche`,
    passwordReset: 'Choisissez un nouveau mot de passe pour vos relevés de captures',
    openLink: 'Ouvrez ce lien et choisissez votre mot de passe :',
    typeCode: "Ou ouvrez l'application et saisissez ce code :",
    validDays: (count) => `Le code ne sert qu'une fois, dans un délai de ${count} jours.`,
    validHours: (count) => `Le code ne sert qu'une fois, dans un délai de ${count} heures.`,
    ignore: "Si vous n'attendiez pas cet e-mail, ignorez-le.",
  },
  af: {
    invitation: (name) => `${name} nooi jou uit om visvangste aan te teken`,
    passwordReset: "Kies 'n nuwe wagwoord vir jou vangsrekords",
    openLink: 'Maak hierdie skakel oop en kies jou wagwoord:',
    typeCode: 'Of maak die toep oop en tik hierdie kode in:',
    validDays: (count) => `Die kode werk net een keer, binne ${count} dae.`,
    validHours: (count) => `Die kode werk net een keer, binne ${count} uur.`,
    ignore: 'As jy nie hierdie e-pos verwag het nie, ignoreer dit.',
  },
  xh: {
    invitation: (name) => `I-${name} iyakumema ukuba urekhode iintlanzi ezibanjisiweyo`,
    passwordReset: 'Khetha iphasiwedi entsha yeerekhodi zakho zokuloba',
    openLink: 'Vula eli khonkco uze ukhethe iphasiwedi yakho:',
    typeCode: 'Okanye vula i-app uze uchwetheze le khowudi:',
    validDays: (count) => `Ikhowudi isebenza kanye kuphela, zingaphelanga iintsuku ezi-${count}.`,
    validHours: (count) => `Ikhowudi isebenza kanye kuphela, zingaphelanga iiyure ezi-${count}.`,
    ignore: 'Ukuba ubungayilindelanga le imeyile, sukuyihoya.',
  },
  zu: {
    invitation: (name) => `I-${name} iyakumema ukuthi urekhode izinhlanzi ezibanjiwe`,
    passwordReset: 'Khetha iphasiwedi entsha yamarekhodi akho okudoba',
    openLink: 'Vula lesi sixhumanisi bese ukhetha iphasiwedi yakho:',
    typeCode: 'Noma vula i-app bese uthayipha le khodi:',
    validDays: (count) => `Ikhodi isebenza kanye kuphela, zingakapheli izinsuku ezingu-${count}.`,
    validHours: (count) => `Ikhodi isebenza kanye kuphela, engakapheli amahora angu-${count}.`,
    ignore: 'Uma ubungayilindele le imeyili, ungayinaki.',
  },
};
