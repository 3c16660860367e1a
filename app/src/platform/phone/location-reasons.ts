import type { Language } from '@catch/domain/languages';

/** Why the app asks for the location. iOS reads the same text from its InfoPlist.strings files. */
export const LOCATION_REASONS: Record<Language, string> = {
  en: 'Your location is saved with each catch record, to show where it was recorded.',
  sw: 'Mahali ulipo huhifadhiwa pamoja na kila rekodi ya samaki, ili kuonyesha iliporekodiwa.',
  mg: 'Tehirizina miaraka amin’ny firaketana vokatra tsirairay ny toerana misy anao, mba hampisehoana izay nandraketana azy.',
  pt: 'A sua localização é guardada com cada registo de captura, para mostrar onde foi feito.',
  fr: 'Votre position est enregistrée avec chaque relevé de capture, pour indiquer où il a été fait.',
  af: 'Jou ligging word saam met elke vangsrekord gestoor, om te wys waar dit aangeteken is.',
  xh: 'Indawo okuyo igcinwa nerekhodi nganye yokubanjisiweyo, ukubonisa apho ibhalwe khona.',
  zu: 'Indawo okuyo igcinwa nerekhodi ngalinye lokubanjiwe, ukukhombisa lapho libhalwe khona.',
};
