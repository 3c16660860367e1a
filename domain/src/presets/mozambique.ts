import type { Language } from '../languages';
import { createPresetSpecies, type ChoiceRow, type Preset, type SpeciesRow } from './preset';
import { createPresetFields } from './preset-fields';

const languages: Language[] = ['pt', 'en'];
const currency = 'MZN';

// prettier-ignore
const gears: ChoiceRow[] = [
  ['beach_seine', 'beach-seine', { en: 'Beach seine', pt: 'Rede de arrasto' }, '02.1'],
  ['gillnet', 'gillnet', { en: 'Bottom gillnet', pt: 'Emalhe de fundo' }, '07.1'],
  ['driftnet', 'driftnet', { en: 'Surface gillnet', pt: 'Emalhe de superfície' }, '07.2'],
  ['handline', 'handline', { en: 'Handline', pt: 'Linha de mão' }, '09.1'],
  ['ring_net', 'ring-net', { en: 'Surrounding net', pt: 'Rede de cerco' }, '01.9'],
  ['basket_trap', 'basket-trap', { en: 'Basket trap', pt: 'Gaiola' }, '08.2'],
  ['longline', 'longline', { en: 'Longline', pt: 'Palangre' }, '09.39'],
  ['spear', 'spear', { en: 'Spear', pt: 'Arpão' }, '10.1'],
  ['fence_trap', 'fence-trap', { en: 'Fence trap', pt: 'Gamboa' }, '08.5'],
  ['cast_net', 'cast-net', { en: 'Cast net', pt: 'Tarrafa' }, '06.1'],
  ['gleaning', 'gleaning', { en: 'Gathering by hand', pt: 'Recolha à mão' }, '10.9'],
];

// prettier-ignore
const boats: ChoiceRow[] = [
  ['on_foot', 'on-foot', { en: 'On foot', pt: 'A pé' }],
  ['dugout', 'dugout', { en: 'Dugout canoe', pt: 'Canoa de tronco' }],
  ['planked_canoe', 'planked-canoe', { en: 'Planked canoe', pt: 'Canoa de tábuas' }],
  ['flat_boat', 'rowboat', { en: 'Flat boat', pt: 'Chata' }],
  ['dhow', 'dhow', { en: 'Sailing boat', pt: 'Lancha à vela' }],
  ['motorboat', 'motorboat', { en: 'Motorboat', pt: 'Barco a motor' }],
];

// prettier-ignore
const habitats: ChoiceRow[] = [
  ['sandy_shore', 'sandy-shore', { en: 'Beach', pt: 'Praia' }],
  ['estuary', 'estuary', { en: 'Estuary', pt: 'Estuário' }],
  ['mangrove', 'mangrove', { en: 'Mangrove', pt: 'Mangal' }],
  ['seagrass', 'seagrass', { en: 'Seagrass', pt: 'Ervas marinhas' }],
  ['reef', 'reef', { en: 'Reef', pt: 'Recife' }],
  ['open_sea', 'open-sea', { en: 'Open sea', pt: 'Mar aberto' }],
];

const sites = [
  { name: 'Angoche', lat: -16.2325, lon: 39.9086 },
  { name: 'Beira', lat: -19.8436, lon: 34.8389 },
  { name: 'Inhaca', lat: -26.0076, lon: 32.9328 },
  { name: 'Inhambane', lat: -23.865, lon: 35.3833 },
  { name: 'Memba', lat: -14.1901, lon: 40.5343 },
  { name: 'Moma', lat: -16.7594, lon: 39.2222 },
  { name: 'Nacala', lat: -14.5626, lon: 40.6854 },
  { name: 'Palma', lat: -10.7822, lon: 40.4811 },
  { name: 'Pebane', lat: -17.2642, lon: 38.135 },
  { name: 'Pemba', lat: -12.974, lon: 40.5177 },
  { name: 'Pomene', lat: -22.9067, lon: 35.5569 },
  { name: 'Vilankulo', lat: -22.0, lon: 35.3167 },
];

// prettier-ignore
const species: SpeciesRow[] = [
  [212268, 'Sardinella albella', 'sardine', { en: 'White sardinella', pt: 'Sardinha branca' }],
  [212290, 'Thryssa vitrirostris', 'anchovy', { en: 'Orangemouth anchovy', pt: 'Ocar de cristal' }],
  [218427, 'Decapterus russelli', 'mackerel', { en: 'Indian scad', pt: 'Carapau' }],
  [106727, 'Penaeidae', 'prawn', { en: 'Prawn', pt: 'Camarão' }],
  [218641, 'Otolithes ruber', 'kob', { en: 'Tigertooth croaker', pt: 'Corvina' }],
  [219688, 'Siganus sutor', 'rabbitfish', { en: 'Rabbitfish', pt: 'Peixe coelho' }],
  [151458, 'Lethrinidae', 'emperor', { en: 'Emperor', pt: 'Ladrão' }],
  [127024, 'Scomberomorus commerson', 'kingfish', { en: 'Kingfish', pt: 'Serra' }],
  [125546, 'Mugilidae', 'mullet', { en: 'Mullet', pt: 'Tainha' }],
  [126068, 'Epinephelus', 'grouper', { en: 'Grouper', pt: 'Garoupa' }],
  [11782, 'Octopodidae', 'octopus', { en: 'Octopus', pt: 'Polvo' }],
  [208814, 'Scylla serrata', 'crab', { en: 'Mud crab', pt: 'Caranguejo do mangal' }],
  [212278, 'Hilsa kelee', 'sardine', { en: 'Kelee shad', pt: 'Magumba' }],
  [217439, 'Amblygaster sirm', 'sardine', { en: 'Spotted sardinella', pt: 'Sardinha' }],
  [219980, 'Encrasicholina heteroloba', 'anchovy', { en: 'Shorthead anchovy', pt: 'Nekhusi' }],
  [127020, 'Rastrelliger kanagurta', 'mackerel', { en: 'Indian mackerel', pt: 'Cavala' }],
  [125523, 'Carangidae', 'trevally', { en: 'Trevally', pt: 'Xaréu' }],
  [204103, 'Scomberoides', 'trevally', { en: 'Queenfish', pt: 'Machope' }],
  [127027, 'Thunnus albacares', 'tuna', { en: 'Yellowfin tuna', pt: 'Atum albacora' }],
  [219708, 'Euthynnus affinis', 'tuna', { en: 'Kawakawa', pt: 'Merma' }],
  [125539, 'Istiophoridae', 'billfish', { en: 'Marlin or sailfish', pt: 'Marlim ou veleiro' }],
  [218566, 'Pomadasys kaakan', 'sweetlips', { en: 'Javelin grunter', pt: 'Peixe pedra' }],
  [126010, 'Plectorhinchus', 'sweetlips', { en: 'Sweetlips', pt: 'Huahua' }],
  [367241, 'Johnius dussumieri', 'kob', { en: 'Sin croaker', pt: 'Macujana' }],
  [212081, 'Lethrinus nebulosus', 'emperor', { en: 'Spangled emperor', pt: 'Namanquela' }],
  [218480, 'Lutjanus gibbus', 'snapper', { en: 'Humpback red snapper', pt: 'Vermelhão' }],
  [151453, 'Lutjanidae', 'snapper', { en: 'Other snappers', pt: 'Pargo' }],
  [218590, 'Argyrops spinifer', 'seabream', { en: 'King soldier bream', pt: 'Peixe vermelho' }],
  [218594, 'Cheimerius nufar', 'seabream', { en: 'Santer seabream', pt: 'Robalo' }],
  [125557, 'Scaridae', 'parrotfish', { en: 'Parrotfish', pt: 'Papagaio' }],
  [125547, 'Mullidae', 'goatfish', { en: 'Goatfish', pt: 'Salmonete' }],
  [151454, 'Caesionidae', 'snapper', { en: 'Fusilier', pt: 'Fuzileiro' }],
  [126084, 'Sphyraena', 'barracuda', { en: 'Barracuda', pt: 'Barracuda' }],
  [126389, 'Hemiramphus far', 'halfbeak', { en: 'Halfbeak', pt: 'Meia agulha' }],
  [127046, 'Sillago sihama', 'fish', { en: 'Silver sillago', pt: 'Pescadinha' }],
  [151456, 'Gerreidae', 'mojarra', { en: 'Silver-biddy', pt: 'Melanúria' }],
  [218451, 'Gazza minuta', 'mojarra', { en: 'Toothpony', pt: 'Sabonete dentuço' }],
  [125571, 'Trichiuridae', 'snoek', { en: 'Hairtail', pt: 'Peixe fita' }],
  [154659, 'Ariidae', 'catfish', { en: 'Sea catfish', pt: 'Bagre' }],
  [105689, 'Carcharhinidae', 'shark', { en: 'Shark', pt: 'Tubarão' }],
  [105708, 'Dasyatidae', 'ray', { en: 'Stingray', pt: 'Raia' }],
  [11734, 'Loliginidae', 'squid', { en: 'Squid', pt: 'Lula' }],
  [11723, 'Sepiidae', 'cuttlefish', { en: 'Cuttlefish', pt: 'Choco' }],
  [106794, 'Palinuridae', 'lobster', { en: 'Spiny lobster', pt: 'Lagosta' }],
  [215, 'Ostreidae', 'bivalve', { en: 'Oyster', pt: 'Ostra' }],
  [123083, 'Holothuroidea', 'sea-cucumber', { en: 'Sea cucumber', pt: 'Holotúria' }],
];

export const MOZAMBIQUE: Preset = {
  timeZone: 'Africa/Maputo',
  utcOffsetMinutes: 120,
  currency,
  languages,
  fields: createPresetFields({ languages, currency, gears, boats, habitats }),
  sites,
  species: createPresetSpecies(species, languages),
};
