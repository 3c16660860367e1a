import type { Language } from '../languages';
import { createPresetSpecies, type ChoiceRow, type Preset, type SpeciesRow } from './preset';
import { createPresetFields } from './preset-fields';

const languages: Language[] = ['mg', 'fr', 'en'];
const currency = 'MGA';

// prettier-ignore
const gears: ChoiceRow[] = [
  ['spear', 'hook-stick', { en: 'Octopus spear', mg: 'Voloso', fr: 'Harpon à poulpe' }, '10.2'],
  ['gleaning', 'gleaning', { en: 'Gleaning by hand', mg: 'Mihaka', fr: 'Ramassage à la main' }, '10.9'],
  ['diving', 'diving', { en: 'Free diving', mg: 'Manirike', fr: 'Plongée en apnée' }, '10.8'],
  ['handline', 'handline', { en: 'Handline', mg: 'Fintana', fr: 'Ligne à main' }, '09.1'],
  ['gillnet', 'gillnet', { en: 'Gillnet', mg: 'Harato', fr: 'Filet maillant' }, '07.9'],
  ['shark_net', 'driftnet', { en: 'Shark net', mg: 'Jarifa', fr: 'Filet à requins' }, '07.1'],
  ['beach_seine', 'beach-seine', { en: 'Beach seine', mg: 'Tarikaky', fr: 'Senne de plage' }, '02.1'],
  ['speargun', 'speargun', { en: 'Speargun', mg: 'Basim-pia', fr: 'Fusil sous-marin' }, '10.2'],
  ['crab_hook', 'crab', { en: 'Crab hook', mg: 'Fingavitra', fr: 'Crochet à crabe' }, '10.2'],
  ['hoop_net', 'hoop-net', { en: 'Crab hoop net', mg: 'Garigary', fr: 'Balance à crabe' }, '05.1'],
  ['scoop_net', 'scoop-net', { en: 'Crab scoop', mg: 'Kipaoky', fr: 'Raquette' }, '10.6'],
];

// prettier-ignore
const boats: ChoiceRow[] = [
  ['on_foot', 'on-foot', { en: 'On foot', mg: 'An-tongotra', fr: 'À pied' }],
  ['dugout', 'dugout', { en: 'Dugout canoe', mg: 'Lakana', fr: 'Pirogue simple' }],
  ['outrigger', 'outrigger', { en: 'Paddled outrigger', mg: 'Lakana misy fanary', fr: 'Pirogue à balancier' }],
  ['sailing_outrigger', 'sailing-outrigger', { en: 'Sailing outrigger', mg: 'Lakana fiara', fr: 'Pirogue à voile' }],
  ['motorboat', 'motorboat', { en: 'Motorboat', mg: 'Lakana misy motera', fr: 'Bateau à moteur' }],
];

// prettier-ignore
const habitats: ChoiceRow[] = [
  ['reef_flat', 'reef-flat', { en: 'Reef flat', mg: 'Ambony riaky', fr: 'Platier' }],
  ['reef', 'reef', { en: 'Reef slope', mg: 'Haran-dranomasina', fr: 'Tombant du récif' }],
  ['lagoon', 'lagoon', { en: 'Lagoon', mg: 'Anaty lagôna', fr: 'Lagon' }],
  ['seagrass', 'seagrass', { en: 'Seagrass', mg: 'Ahi-dranomasina', fr: 'Herbier' }],
  ['mangrove', 'mangrove', { en: 'Mangrove', mg: 'Ala honko', fr: 'Mangrove' }],
  ['open_sea', 'open-sea', { en: 'Open sea', mg: 'Ranomasina lalina', fr: 'Large' }],
];

const sites = [
  { name: 'Ambatomilo', lat: -22.4, lon: 43.2667 },
  { name: 'Ampasilava', lat: -22.1167, lon: 43.25 },
  { name: 'Anakao', lat: -23.6667, lon: 43.65 },
  { name: 'Andavadoaka', lat: -22.0705, lon: 43.2398 },
  { name: 'Beheloka', lat: -23.9, lon: 43.6667 },
  { name: 'Bevato', lat: -21.9, lon: 43.2833 },
  { name: 'Ifaty', lat: -23.15, lon: 43.6167 },
  { name: 'Maintirano', lat: -18.0635, lon: 44.0295 },
  { name: 'Manafiafy', lat: -24.7667, lon: 47.1833 },
  { name: 'Morombe', lat: -21.745, lon: 43.3606 },
  { name: 'Ramena', lat: -12.2333, lon: 49.35 },
  { name: 'Sarodrano', lat: -23.5, lon: 43.7333 },
];

// prettier-ignore
const species: SpeciesRow[] = [
  [210788, 'Octopus cyanea', 'octopus', { en: 'Octopus', mg: 'Orita', fr: 'Poulpe' }],
  [123083, 'Holothuroidea', 'sea-cucumber', { en: 'Sea cucumber', mg: 'Zanga', fr: 'Holothurie' }],
  [11734, 'Loliginidae', 'squid', { en: 'Squid', mg: 'Angisy', fr: 'Calmar' }],
  [208814, 'Scylla serrata', 'crab', { en: 'Mud crab', mg: 'Drakaka', fr: 'Crabe de mangrove' }],
  [107060, 'Panulirus', 'lobster', { en: 'Spiny lobster', mg: 'Oratsimba', fr: 'Langouste' }],
  [123082, 'Echinoidea', 'urchin', { en: 'Sea urchin', mg: 'Soky', fr: 'Oursin' }],
  [219688, 'Siganus sutor', 'rabbitfish', { en: 'Rabbitfish', mg: 'Henjy', fr: 'Sigan' }],
  [212081, 'Lethrinus nebulosus', 'emperor', { en: 'Spangled emperor', mg: 'Ambitsy', fr: 'Capitaine' }],
  [125557, 'Scaridae', 'parrotfish', { en: 'Parrotfish', mg: 'Tabaka', fr: 'Perroquet' }],
  [126068, 'Epinephelus', 'grouper', { en: 'Grouper', mg: 'Alovo', fr: 'Mérou' }],
  [125936, 'Caranx', 'trevally', { en: 'Trevally', mg: 'Lanora', fr: 'Carangue' }],
  [126389, 'Hemiramphus far', 'halfbeak', { en: 'Halfbeak', mg: 'Antseraka', fr: 'Demi-bec' }],
  [101, 'Gastropoda', 'gastropod', { en: 'Sea snail', mg: 'Akorandriaka', fr: 'Escargot de mer' }],
  [205753, 'Tridacna', 'bivalve', { en: 'Giant clam', mg: 'Hima', fr: 'Bénitier' }],
  [207754, 'Anadara antiquata', 'bivalve', { en: 'Ark clam', mg: 'Saraboka', fr: 'Arche' }],
  [215, 'Ostreidae', 'bivalve', { en: 'Oyster', mg: 'Zoity', fr: 'Huître' }],
  [1776, 'Pinnidae', 'bivalve', { en: 'Pen shell', mg: 'Tsilatsilaka', fr: 'Jambonneau' }],
  [106727, 'Penaeidae', 'prawn', { en: 'Prawn', mg: 'Makamba', fr: 'Crevette' }],
  [212063, 'Lethrinus harak', 'emperor', { en: 'Thumbprint emperor', mg: 'Mandriantohogno', fr: 'Capitaine à tache' }],
  [212061, 'Lethrinus lentjan', 'emperor', { en: 'Pink ear emperor', mg: 'Menaheliky', fr: 'Capitaine lentille' }],
  [212069, 'Lethrinus olivaceus', 'emperor', { en: 'Longface emperor', mg: 'Ambitry lava vava', fr: 'Capitaine gueule longue' }],
  [218490, 'Lutjanus fulviflamma', 'snapper', { en: 'Dory snapper', mg: 'Karangamena', fr: 'Vivaneau gibelot' }],
  [218482, 'Lutjanus kasmira', 'snapper', { en: 'Bluestripe snapper', mg: 'Karangamisoritry', fr: 'Vivaneau à raies bleues' }],
  [276534, 'Lutjanus erythropterus', 'snapper', { en: 'Crimson snapper', mg: 'Tsivarivaragna', fr: 'Vivaneau cramoisi' }],
  [126010, 'Plectorhinchus', 'sweetlips', { en: 'Sweetlips', mg: 'Angarera', fr: 'Gaterin' }],
  [125547, 'Mullidae', 'goatfish', { en: 'Goatfish', mg: 'Mondrazy', fr: 'Rouget-barbet' }],
  [218535, 'Gerres oyena', 'mojarra', { en: 'Silver-biddy', mg: 'Fiampotsy', fr: 'Blanche' }],
  [125546, 'Mugilidae', 'mullet', { en: 'Mullet', mg: 'Zompona', fr: 'Mulet' }],
  [219668, 'Naso unicornis', 'surgeonfish', { en: 'Unicornfish', mg: 'Fiatandroko', fr: 'Nason' }],
  [125515, 'Acanthuridae', 'surgeonfish', { en: 'Surgeonfish', mg: 'Angy', fr: 'Chirurgien' }],
  [125607, 'Balistidae', 'triggerfish', { en: 'Triggerfish', mg: 'Tsontso', fr: 'Baliste' }],
  [218948, 'Cheilio inermis', 'wrasse', { en: 'Cigar wrasse', mg: 'Tsenaby', fr: 'Labre cigare' }],
  [218964, 'Coris formosa', 'wrasse', { en: 'Queen coris', mg: 'Lemeleme', fr: 'Girelle reine' }],
  [345843, 'Sphyraena barracuda', 'barracuda', { en: 'Barracuda', mg: 'Janogno', fr: 'Barracuda' }],
  [125451, 'Belonidae', 'needlefish', { en: 'Needlefish', mg: 'Tsera dava', fr: 'Aiguille' }],
  [217625, 'Chanos chanos', 'fish', { en: 'Milkfish', mg: 'Vango', fr: 'Chanos' }],
  [212264, 'Herklotsichthys quadrimaculatus', 'sardine', { en: 'Bluestripe herring', mg: 'Geba', fr: 'Sardine' }],
  [125465, 'Engraulidae', 'anchovy', { en: 'Anchovy', mg: 'Tovy', fr: 'Anchois' }],
  [127020, 'Rastrelliger kanagurta', 'mackerel', { en: 'Indian mackerel', mg: 'Mahaloky', fr: 'Maquereau' }],
  [127024, 'Scomberomorus commerson', 'kingfish', { en: 'Kingfish', mg: 'Lamatra', fr: 'Thazard' }],
  [127027, 'Thunnus albacares', 'tuna', { en: 'Yellowfin tuna', mg: 'Tôna', fr: 'Thon albacore' }],
  [154659, 'Ariidae', 'catfish', { en: 'Sea catfish', mg: 'Gogo', fr: 'Mâchoiron' }],
  [125427, 'Congridae', 'eel', { en: 'Conger', mg: 'Lamera', fr: 'Congre' }],
  [125576, 'Bothidae', 'flatfish', { en: 'Flounder', mg: 'Lanilany', fr: 'Rombou' }],
  [105689, 'Carcharhinidae', 'shark', { en: 'Shark', mg: 'Akiho', fr: 'Requin' }],
  [105708, 'Dasyatidae', 'ray', { en: 'Stingray', mg: 'Makoba', fr: 'Raie' }],
];

/** Gleaning for octopus on foot is the first choice of every question. */
export const MADAGASCAR: Preset = {
  timeZone: 'Indian/Antananarivo',
  utcOffsetMinutes: 180,
  currency,
  languages,
  fields: createPresetFields({ languages, currency, gears, boats, habitats }),
  sites,
  species: createPresetSpecies(species, languages),
};
