import type { Language } from '../languages';
import { createPresetSpecies, type ChoiceRow, type Preset, type SpeciesRow } from './preset';
import { createPresetFields } from './preset-fields';

const languages: Language[] = ['sw', 'en'];
const currency = 'TZS';

// prettier-ignore
const gears: ChoiceRow[] = [
  ['handline', 'handline', { en: 'Handline', sw: 'Mshipi' }, '09.1'],
  ['basket_trap', 'basket-trap', { en: 'Basket trap', sw: 'Dema' }, '08.2'],
  ['gillnet', 'gillnet', { en: 'Gillnet', sw: 'Nyavu ya makila' }, '07.1'],
  ['ring_net', 'ring-net', { en: 'Ring net', sw: 'Mtando' }, '01.1'],
  ['driftnet', 'driftnet', { en: 'Shark net', sw: 'Jarife' }, '07.2'],
  ['longline', 'longline', { en: 'Longline', sw: 'Kaputi' }, '09.39'],
  ['spear', 'spear', { en: 'Spear or stick', sw: 'Mkuki au mchokoo' }, '10.2'],
  ['troll_line', 'troll-line', { en: 'Trolling line', sw: 'Mshipi wa kurambaza' }, '09.5'],
  ['beach_seine', 'beach-seine', { en: 'Beach seine', sw: 'Juya' }, '02.1'],
  ['cast_net', 'cast-net', { en: 'Cast net', sw: 'Kimia' }, '06.1'],
  ['fence_trap', 'fence-trap', { en: 'Fence trap', sw: 'Uzio' }, '08.5'],
];

// prettier-ignore
const boats: ChoiceRow[] = [
  ['on_foot', 'on-foot', { en: 'On foot', sw: 'Kwa miguu' }],
  ['dugout', 'dugout', { en: 'Dugout canoe', sw: 'Mtumbwi' }],
  ['outrigger', 'sailing-outrigger', { en: 'Outrigger canoe', sw: 'Ngalawa' }],
  ['dhow', 'dhow', { en: 'Dhow', sw: 'Mashua' }],
  ['motorboat', 'motorboat', { en: 'Motorboat', sw: 'Boti ya injini' }],
];

// prettier-ignore
const habitats: ChoiceRow[] = [
  ['reef', 'reef', { en: 'Reef', sw: 'Mwamba' }],
  ['reef_flat', 'reef-flat', { en: 'Reef flat', sw: 'Maji kupwa' }],
  ['seagrass', 'seagrass', { en: 'Seagrass', sw: 'Nyasi bahari' }],
  ['mangrove', 'mangrove', { en: 'Mangrove', sw: 'Mikoko' }],
  ['estuary', 'estuary', { en: 'Estuary', sw: 'Mlango wa mto' }],
  ['open_sea', 'open-sea', { en: 'Open sea', sw: 'Bahari kuu' }],
];

const sites = [
  { name: 'Bagamoyo', lat: -6.4422, lon: 38.9042 },
  { name: 'Chwaka', lat: -6.1667, lon: 39.4333 },
  { name: 'Kilindoni', lat: -7.9145, lon: 39.662 },
  { name: 'Kilwa Kivinje', lat: -8.7472, lon: 39.4125 },
  { name: 'Kipumbwi', lat: -5.6333, lon: 38.9 },
  { name: 'Kizimkazi', lat: -6.45, lon: 39.4667 },
  { name: 'Kunduchi', lat: -6.6696, lon: 39.216 },
  { name: 'Mkokotoni', lat: -5.8751, lon: 39.2552 },
  { name: 'Msimbati', lat: -10.3432, lon: 40.4314 },
  { name: 'Nungwi', lat: -5.7265, lon: 39.2987 },
  { name: 'Somanga', lat: -8.3815, lon: 39.2812 },
  { name: 'Wete', lat: -5.0559, lon: 39.7294 },
];

// prettier-ignore
const species: SpeciesRow[] = [
  [125721, 'Sardinella', 'sardine', { en: 'Sardine', sw: 'Dagaa papa' }],
  [151458, 'Lethrinidae', 'emperor', { en: 'Emperor', sw: 'Changu' }],
  [125562, 'Siganidae', 'rabbitfish', { en: 'Rabbitfish', sw: 'Tasi' }],
  [210788, 'Octopus cyanea', 'octopus', { en: 'Octopus', sw: 'Pweza' }],
  [127020, 'Rastrelliger kanagurta', 'mackerel', { en: 'Indian mackerel', sw: 'Vibua' }],
  [125557, 'Scaridae', 'parrotfish', { en: 'Parrotfish', sw: 'Pono' }],
  [125523, 'Carangidae', 'trevally', { en: 'Trevally', sw: 'Kolekole' }],
  [127027, 'Thunnus albacares', 'tuna', { en: 'Yellowfin tuna', sw: 'Jodari' }],
  [127024, 'Scomberomorus commerson', 'kingfish', { en: 'Kingfish', sw: 'Nguru' }],
  [126068, 'Epinephelus', 'grouper', { en: 'Grouper', sw: 'Chewa' }],
  [105708, 'Dasyatidae', 'ray', { en: 'Stingray', sw: 'Taa' }],
  [11734, 'Loliginidae', 'squid', { en: 'Squid', sw: 'Ngisi' }],
  [125465, 'Engraulidae', 'anchovy', { en: 'Anchovy', sw: 'Dagaa mchele' }],
  [212063, 'Lethrinus harak', 'emperor', { en: 'Thumbprint emperor', sw: 'Changu doa' }],
  [151453, 'Lutjanidae', 'snapper', { en: 'Snapper', sw: 'Tembo' }],
  [125547, 'Mullidae', 'goatfish', { en: 'Goatfish', sw: 'Mkundaji' }],
  [151454, 'Caesionidae', 'snapper', { en: 'Fusilier', sw: 'Mbono' }],
  [218515, 'Nemipterus japonicus', 'snapper', { en: 'Threadfin bream', sw: 'Koana' }],
  [218418, 'Caranx tille', 'trevally', { en: 'Tille trevally', sw: 'Karambizi' }],
  [219708, 'Euthynnus affinis', 'tuna', { en: 'Kawakawa', sw: 'Sehewa' }],
  [127028, 'Thunnus obesus', 'tuna', { en: 'Bigeye tuna', sw: 'Jodari macho makubwa' }],
  [219712, 'Gymnosarda unicolor', 'tuna', { en: 'Dogtooth tuna', sw: 'Jodari meno' }],
  [219719, 'Scomberomorus plurilineatus', 'kingfish', { en: 'Kanadi kingfish', sw: 'Nguru-kanadi' }],
  [125539, 'Istiophoridae', 'billfish', { en: 'Marlin or sailfish', sw: 'Samsuri' }],
  [127094, 'Xiphias gladius', 'billfish', { en: 'Swordfish', sw: 'Nduaro' }],
  [126846, 'Coryphaena hippurus', 'dolphinfish', { en: 'Dolphinfish', sw: 'Fulusi' }],
  [127006, 'Rachycentron canadum', 'fish', { en: 'Cobia', sw: 'Songoro' }],
  [126084, 'Sphyraena', 'barracuda', { en: 'Barracuda', sw: 'Mzia' }],
  [126389, 'Hemiramphus far', 'halfbeak', { en: 'Halfbeak', sw: 'Chuchunge' }],
  [212258, 'Chirocentrus nudus', 'snoek', { en: 'Wolf-herring', sw: 'Mkonge' }],
  [151456, 'Gerreidae', 'mojarra', { en: 'Silver-biddy', sw: 'Chaa' }],
  [125546, 'Mugilidae', 'mullet', { en: 'Mullet', sw: 'Mkizi' }],
  [217625, 'Chanos chanos', 'fish', { en: 'Milkfish', sw: 'Mwatiko' }],
  [281745, 'Netuma thalassina', 'catfish', { en: 'Giant catfish', sw: 'Hongwe' }],
  [401886, 'Pomadasys multimaculatus', 'sweetlips', { en: 'Cock grunter', sw: 'Karamamba' }],
  [126010, 'Plectorhinchus', 'sweetlips', { en: 'Sweetlips', sw: 'Fute' }],
  [205230, 'Naso', 'surgeonfish', { en: 'Unicornfish', sw: 'Puju' }],
  [125908, 'Acanthurus', 'surgeonfish', { en: 'Surgeonfish', sw: 'Kangaja' }],
  [125607, 'Balistidae', 'triggerfish', { en: 'Triggerfish', sw: 'Kikande' }],
  [125431, 'Muraenidae', 'eel', { en: 'Moray', sw: 'Mkunga' }],
  [105689, 'Carcharhinidae', 'shark', { en: 'Shark', sw: 'Papa' }],
  [11723, 'Sepiidae', 'cuttlefish', { en: 'Cuttlefish', sw: 'Dome' }],
  [107060, 'Panulirus', 'lobster', { en: 'Spiny lobster', sw: 'Kamba koche' }],
  [106727, 'Penaeidae', 'prawn', { en: 'Prawn', sw: 'Kamba mti' }],
  [208814, 'Scylla serrata', 'crab', { en: 'Mud crab', sw: 'Kaa' }],
  [123083, 'Holothuroidea', 'sea-cucumber', { en: 'Sea cucumber', sw: 'Jongoo bahari' }],
];

export const TANZANIA: Preset = {
  timeZone: 'Africa/Dar_es_Salaam',
  utcOffsetMinutes: 180,
  currency,
  languages,
  fields: createPresetFields({ languages, currency, gears, boats, habitats }),
  sites,
  species: createPresetSpecies(species, languages),
};
