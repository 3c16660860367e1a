import type { Language } from '../languages';
import { createPresetSpecies, type ChoiceRow, type Preset, type SpeciesRow } from './preset';
import { createPresetFields } from './preset-fields';

const languages: Language[] = ['en', 'sw'];
const currency = 'KES';

// prettier-ignore
const gears: ChoiceRow[] = [
  ['basket_trap', 'basket-trap', { en: 'Basket trap', sw: 'Malema' }, '08.2'],
  ['handline', 'handline', { en: 'Handline', sw: 'Mshipi' }, '09.1'],
  ['gillnet', 'gillnet', { en: 'Gillnet', sw: 'Jarife' }, '07.1'],
  ['speargun', 'speargun', { en: 'Speargun', sw: 'Bunduki' }, '10.2'],
  ['ring_net', 'ring-net', { en: 'Ring net', sw: 'Nyavu ya kufunga' }, '01.1'],
  ['beach_seine', 'beach-seine', { en: 'Beach seine', sw: 'Juya' }, '02.1'],
  ['longline', 'longline', { en: 'Longline', sw: 'Mshipi mrefu' }, '09.39'],
  ['troll_line', 'troll-line', { en: 'Trolling line', sw: 'Mshipi wa kurambaza' }, '09.5'],
  ['cast_net', 'cast-net', { en: 'Cast net', sw: 'Kimia' }, '06.1'],
  ['fence_trap', 'fence-trap', { en: 'Fence trap', sw: 'Uzio' }, '08.5'],
  ['hook_stick', 'hook-stick', { en: 'Hooked stick', sw: 'Mkonjo' }, '10.2'],
];

// prettier-ignore
const boats: ChoiceRow[] = [
  ['on_foot', 'on-foot', { en: 'On foot', sw: 'Kwa miguu' }],
  ['dugout', 'dugout', { en: 'Dugout canoe', sw: 'Mtumbwi' }],
  ['outrigger', 'sailing-outrigger', { en: 'Outrigger canoe', sw: 'Ngalawa' }],
  ['dhow', 'dhow', { en: 'Dhow', sw: 'Mashua' }],
  ['motorboat', 'motorboat', { en: 'Motorboat', sw: 'Motaboti' }],
];

// prettier-ignore
const habitats: ChoiceRow[] = [
  ['reef', 'reef', { en: 'Reef', sw: 'Mwamba' }],
  ['lagoon', 'lagoon', { en: 'Lagoon', sw: 'Ndani ya mwamba' }],
  ['seagrass', 'seagrass', { en: 'Seagrass', sw: 'Nyasi bahari' }],
  ['mangrove', 'mangrove', { en: 'Mangrove', sw: 'Mikoko' }],
  ['open_sea', 'open-sea', { en: 'Open sea', sw: 'Bahari kuu' }],
];

const sites = [
  { name: 'Gazi', lat: -4.4286, lon: 39.5116 },
  { name: 'Kanamai', lat: -3.9286, lon: 39.7803 },
  { name: 'Kipini', lat: -2.5281, lon: 40.5243 },
  { name: 'Kiunga', lat: -1.7457, lon: 41.4915 },
  { name: 'Kuruwitu', lat: -3.7927, lon: 39.8368 },
  { name: 'Mayungu', lat: -3.2924, lon: 40.1166 },
  { name: 'Mkwiro', lat: -4.6622, lon: 39.3952 },
  { name: 'Mtwapa', lat: -3.9555, lon: 39.7569 },
  { name: 'Ngomeni', lat: -2.995, lon: 40.1964 },
  { name: 'Nyali', lat: -4.0525, lon: 39.7061 },
  { name: 'Shimoni', lat: -4.6476, lon: 39.3807 },
  { name: 'Vanga', lat: -4.6622, lon: 39.2284 },
];

// prettier-ignore
const species: SpeciesRow[] = [
  [219688, 'Siganus sutor', 'rabbitfish', { en: 'Rabbitfish', sw: 'Tafi' }],
  [212061, 'Lethrinus lentjan', 'emperor', { en: 'Pink ear emperor', sw: 'Changu' }],
  [219091, 'Leptoscarus vaigiensis', 'parrotfish', { en: 'Marbled parrotfish', sw: 'Pono mwani' }],
  [210788, 'Octopus cyanea', 'octopus', { en: 'Octopus', sw: 'Pweza' }],
  [218490, 'Lutjanus fulviflamma', 'snapper', { en: 'Dory snapper', sw: 'Tembo' }],
  [125547, 'Mullidae', 'goatfish', { en: 'Goatfish', sw: 'Mkundaji' }],
  [126068, 'Epinephelus', 'grouper', { en: 'Grouper', sw: 'Tewa' }],
  [125523, 'Carangidae', 'trevally', { en: 'Trevally', sw: 'Kolekole' }],
  [127027, 'Thunnus albacares', 'tuna', { en: 'Yellowfin tuna', sw: 'Jodari' }],
  [127024, 'Scomberomorus commerson', 'kingfish', { en: 'Kingfish', sw: 'Nguru' }],
  [126010, 'Plectorhinchus', 'sweetlips', { en: 'Sweetlips', sw: 'Fute' }],
  [11734, 'Loliginidae', 'squid', { en: 'Squid', sw: 'Ngisi' }],
  [212063, 'Lethrinus harak', 'emperor', { en: 'Thumbprint emperor', sw: 'Mchakufa' }],
  [212075, 'Lethrinus mahsena', 'emperor', { en: 'Sky emperor', sw: 'Tukwana' }],
  [151458, 'Lethrinidae', 'emperor', { en: 'Other emperors', sw: 'Changu wengine' }],
  [219692, 'Siganus stellatus', 'rabbitfish', { en: 'Brown-spotted spinefoot', sw: 'Tafi maenge' }],
  [125562, 'Siganidae', 'rabbitfish', { en: 'Other spinefoots', sw: 'Tafi wengine' }],
  [219090, 'Hipposcarus harid', 'parrotfish', { en: 'Candelamoa parrotfish', sw: 'Pono sungura' }],
  [125557, 'Scaridae', 'parrotfish', { en: 'Other parrotfish', sw: 'Pono wengine' }],
  [218499, 'Lutjanus sebae', 'snapper', { en: 'Emperor red snapper', sw: 'Fwatundu' }],
  [151453, 'Lutjanidae', 'snapper', { en: 'Other snappers', sw: 'Tembo wengine' }],
  [125721, 'Sardinella', 'sardine', { en: 'Sardine', sw: 'Simu' }],
  [125465, 'Engraulidae', 'anchovy', { en: 'Anchovy', sw: 'Dagaa' }],
  [127020, 'Rastrelliger kanagurta', 'mackerel', { en: 'Indian mackerel', sw: 'Kibua' }],
  [219708, 'Euthynnus affinis', 'tuna', { en: 'Kawakawa', sw: 'Sehewa' }],
  [126084, 'Sphyraena', 'barracuda', { en: 'Barracuda', sw: 'Mzia' }],
  [125546, 'Mugilidae', 'mullet', { en: 'Mullet', sw: 'Mkizi' }],
  [126389, 'Hemiramphus far', 'halfbeak', { en: 'Halfbeak', sw: 'Chuchunge' }],
  [125451, 'Belonidae', 'needlefish', { en: 'Needlefish', sw: 'Mtumbuu' }],
  [218535, 'Gerres oyena', 'mojarra', { en: 'Silver-biddy', sw: 'Chaa' }],
  [125908, 'Acanthurus', 'surgeonfish', { en: 'Surgeonfish', sw: 'Kangaja' }],
  [205230, 'Naso', 'surgeonfish', { en: 'Unicornfish', sw: 'Puju' }],
  [218944, 'Cheilinus trilobatus', 'wrasse', { en: 'Tripletail wrasse', sw: 'Stefue' }],
  [218948, 'Cheilio inermis', 'wrasse', { en: 'Cigar wrasse', sw: 'Bua' }],
  [218563, 'Pomadasys commersonnii', 'sweetlips', { en: 'Spotted grunter', sw: 'Paa mamba' }],
  [205824, 'Caesio', 'snapper', { en: 'Fusilier', sw: 'Unua' }],
  [125607, 'Balistidae', 'triggerfish', { en: 'Triggerfish', sw: 'Kikande' }],
  [159383, 'Myripristis', 'fish', { en: 'Soldierfish', sw: 'Kijame' }],
  [154425, 'Plotosidae', 'catfish', { en: 'Eel catfish', sw: 'Mtonzi' }],
  [125431, 'Muraenidae', 'eel', { en: 'Moray', sw: 'Mkunga' }],
  [127089, 'Trichiurus lepturus', 'snoek', { en: 'Hairtail', sw: 'Panga' }],
  [126846, 'Coryphaena hippurus', 'dolphinfish', { en: 'Dolphinfish', sw: 'Fulusi' }],
  [158812, 'Istiophorus platypterus', 'billfish', { en: 'Sailfish', sw: 'Sulisuli' }],
  [105689, 'Carcharhinidae', 'shark', { en: 'Shark', sw: 'Papa' }],
  [105708, 'Dasyatidae', 'ray', { en: 'Stingray', sw: 'Taa' }],
  [11723, 'Sepiidae', 'cuttlefish', { en: 'Cuttlefish', sw: 'Dome' }],
  [106794, 'Palinuridae', 'lobster', { en: 'Spiny lobster', sw: 'Kamba mawe' }],
  [106727, 'Penaeidae', 'prawn', { en: 'Prawn', sw: 'Kamba' }],
  [208814, 'Scylla serrata', 'crab', { en: 'Mud crab', sw: 'Kaa' }],
  [123083, 'Holothuroidea', 'sea-cucumber', { en: 'Sea cucumber', sw: 'Jongoo bahari' }],
];

export const KENYA: Preset = {
  timeZone: 'Africa/Nairobi',
  utcOffsetMinutes: 180,
  currency,
  languages,
  fields: createPresetFields({ languages, currency, gears, boats, habitats }),
  sites,
  species: createPresetSpecies(species, languages),
};
