/** The translations are model-made and not yet reviewed by native speakers. */
import type { Language } from '@catch/domain/languages';

type JoinStrings = Record<'title' | 'phoneApp' | 'browserApp' | 'code' | 'brokenLink', string>;

export const JOIN_STRINGS: Record<Language, JoinStrings> = {
  en: {
    title: 'Welcome',
    phoneApp: 'Open the app',
    browserApp: 'No app? Continue here',
    code: 'Your code',
    brokenLink: 'This link is incomplete. Type your code in the app.',
  },
  sw: {
    title: 'Karibu',
    phoneApp: 'Fungua programu',
    browserApp: 'Huna programu? Endelea hapa',
    code: 'Msimbo wako',
    brokenLink: 'Kiungo hiki hakijakamilika. Andika msimbo wako kwenye programu.',
  },
  mg: {
    title: 'Tongasoa',
    phoneApp: 'Sokafy ny rindranasa',
    browserApp: 'Tsy manana rindranasa? Tohizo eto',
    code: 'Ny kaodinao',
    brokenLink: "Tsy feno ity rohy ity. Soraty ao amin'ny rindranasa ny kaodinao.",
  },
  pt: {
    title: 'Boas-vindas',
    phoneApp: 'Abrir a aplicação',
    browserApp: 'Sem aplicação? Continue aqui',
    code: 'O seu código',
    brokenLink: 'Esta ligação está incompleta. Escreva o seu código na aplicação.',
  },
  fr: {
    title: 'Bienvenue',
    phoneApp: "Ouvrir l'application",
    browserApp: "Pas d'application ? Continuez ici",
    code: 'Votre code',
    brokenLink: "Ce lien est incomplet. Saisissez votre code dans l'application.",
  },
  af: {
    title: 'Welkom',
    phoneApp: 'Maak die toep oop',
    browserApp: 'Geen toep nie? Gaan hier voort',
    code: 'Jou kode',
    brokenLink: 'Hierdie skakel is onvolledig. Tik jou kode in die toep in.',
  },
  xh: {
    title: 'Wamkelekile',
    phoneApp: 'Vula i-app',
    browserApp: 'Awunayo i-app? Qhubeka apha',
    code: 'Ikhowudi yakho',
    brokenLink: 'Eli khonkco aliphelelanga. Chwetheza ikhowudi yakho kwi-app.',
  },
  zu: {
    title: 'Siyakwamukela',
    phoneApp: 'Vula i-app',
    browserApp: 'Awunayo i-app? Qhubeka lapha',
    code: 'Ikhodi yakho',
    brokenLink: 'Lesi sixhumanisi asiphelele. Thayipha ikhodi yakho ku-app.',
  },
};
