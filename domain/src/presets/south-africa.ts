import type { Language } from '../languages';
import { createPresetSpecies, type ChoiceRow, type Preset, type SpeciesRow } from './preset';
import { createPresetFields } from './preset-fields';

const languages: Language[] = ['en', 'af', 'xh', 'zu'];
const currency = 'ZAR';

// prettier-ignore
const gears: ChoiceRow[] = [
  ['handline', 'handline', { en: 'Handline', af: 'Handlyn', xh: 'Umtya wesandla', zu: 'Intambo yesandla' }, '09.1'],
  ['rod', 'rod', { en: 'Rod and reel', af: 'Visstok', xh: 'Intonga yokuloba', zu: 'Induku yokudoba' }, '09.1'],
  ['hoop_net', 'hoop-net', { en: 'Lobster ring net', af: 'Kreefnet', xh: 'Umnatha wekolofishi', zu: 'Inethi lesikhuphashe' }, '05.1'],
  ['beach_seine', 'beach-seine', { en: 'Trek net', af: 'Treknet', xh: 'Umnatha otsalwayo', zu: 'Inethi elidonswayo' }, '02.1'],
  ['gillnet', 'gillnet', { en: 'Gillnet', af: 'Kiefnet', xh: 'Umnatha obekwayo', zu: 'Inethi elibekwayo' }, '07.1'],
  ['gleaning', 'gleaning', { en: 'Gathering by hand', af: 'Met die hand', xh: 'Ngezandla', zu: 'Ngezandla' }, '10.9'],
  ['diving', 'diving', { en: 'Diving', af: 'Duik', xh: 'Ukuntywila', zu: 'Ukutshuza' }, '10.8'],
  ['cast_net', 'cast-net', { en: 'Cast net', af: 'Gooinet', xh: 'Umnatha ophoswayo', zu: 'Inethi eliphonswayo' }, '06.1'],
  ['fence_trap', 'fence-trap', { en: 'Fish kraal', af: 'Viskraal', xh: 'Ubuhlanti beentlanzi', zu: 'Isibaya sezinhlanzi' }, '08.5'],
];

// prettier-ignore
const boats: ChoiceRow[] = [
  ['on_foot', 'on-foot', { en: 'From the shore', af: 'Van die kant af', xh: 'Elunxwemeni', zu: 'Ogwini' }],
  ['rowboat', 'rowboat', { en: 'Bakkie or rowing boat', af: 'Bakkie', xh: 'Iphenyane', zu: 'Isikebhe esigwedlwayo' }],
  ['ski_boat', 'motorboat', { en: 'Ski-boat', af: 'Skiboot', xh: 'Isikhephe senjini', zu: 'Isikebhe esinenjini' }],
  ['deck_boat', 'deck-boat', { en: 'Chuckie', af: 'Tjakkie', xh: 'Isikhephe esikhulu', zu: 'Isikebhe esikhulu' }],
];

// prettier-ignore
const habitats: ChoiceRow[] = [
  ['open_sea', 'open-sea', { en: 'Open sea', af: 'Oop see', xh: 'Ulwandle oluvulekileyo', zu: 'Ulwandle oluvulekile' }],
  ['reef', 'reef', { en: 'Reef', af: 'Rif', xh: 'Amatye aphantsi kolwandle', zu: 'Amadwala asolwandle' }],
  ['kelp', 'kelp', { en: 'Kelp bed', af: 'Bamboes', xh: 'Ukhula lolwandle', zu: 'Ukhula lwasolwandle' }],
  ['rocky_shore', 'rocky-shore', { en: 'Rocky shore', af: 'Rotskus', xh: 'Unxweme olunamatye', zu: 'Ugu olunamatshe' }],
  ['sandy_shore', 'sandy-shore', { en: 'Sandy beach', af: 'Sandstrand', xh: 'Unxweme olunesanti', zu: 'Ugu olunesihlabathi' }],
  ['estuary', 'estuary', { en: 'Estuary', af: 'Riviermond', xh: 'Ichweba', zu: 'Isizalo somfula' }],
];

const sites = [
  { name: 'Arniston', lat: -34.679, lon: 20.2402 },
  { name: 'Coffee Bay', lat: -31.9892, lon: 29.1501 },
  { name: 'Doring Bay', lat: -31.826, lon: 18.2313 },
  { name: 'Elands Bay', lat: -32.3076, lon: 18.3285 },
  { name: 'Hout Bay', lat: -34.0541, lon: 18.3476 },
  { name: 'Kalk Bay', lat: -34.1291, lon: 18.4491 },
  { name: 'Kleinmond', lat: -34.3482, lon: 19.0098 },
  { name: 'Lamberts Bay', lat: -32.0899, lon: 18.2982 },
  { name: 'Paternoster', lat: -32.8052, lon: 17.8916 },
  { name: 'Port Nolloth', lat: -29.2582, lon: 16.8574 },
  { name: 'Richards Bay', lat: -28.783, lon: 32.0377 },
  { name: 'Struis Bay', lat: -34.7996, lon: 20.0588 },
];

// prettier-ignore
const species: SpeciesRow[] = [
  [219697, 'Thyrsites atun', 'snoek', { en: 'Snoek', af: 'Snoek' }],
  [246322, 'Jasus lalandii', 'lobster', { en: 'West Coast rock lobster', af: 'Weskuskreef' }],
  [218436, 'Seriola lalandi', 'trevally', { en: 'Yellowtail', af: 'Geelstert' }],
  [218607, 'Pachymetopon blochii', 'seabream', { en: 'Cape bream', af: 'Kaapse seebrasem' }],
  [126052, 'Argyrosomus', 'kob', { en: 'Kob', af: 'Kabeljou' }],
  [1042831, 'Chelon richardsonii', 'mullet', { en: 'Harder', af: 'Harder' }],
  [220316, 'Loligo reynaudii', 'squid', { en: 'Chokka', af: 'Tjokka' }],
  [140483, 'Perna perna', 'bivalve', { en: 'Brown mussel', af: 'Bruinmossel', xh: 'Imbaza', zu: 'Imbaza' }],
  [151482, 'Pomatomus saltatrix', 'fish', { en: 'Elf or shad', af: 'Elf' }],
  [105822, 'Mustelus mustelus', 'shark', { en: 'Smooth-hound shark', af: 'Hondhaai' }],
  [140605, 'Octopus vulgaris', 'octopus', { en: 'Octopus', af: 'Seekat', xh: 'Ingwane', zu: 'I-okthophasi' }],
  [413374, 'Turbo sarmaticus', 'gastropod', { en: 'Alikreukel', af: 'Alikreukel' }],
  [218592, 'Argyrozona argyrozona', 'seabream', { en: 'Carpenter', af: 'Silwervis' }],
  [218634, 'Atractoscion aequidens', 'kob', { en: 'Geelbek', af: 'Geelbek' }],
  [218633, 'Argyrosomus japonicus', 'kob', { en: 'Dusky kob', af: 'Boerkabeljou' }],
  [218599, 'Chrysoblephus laticeps', 'seabream', { en: 'Roman', af: 'Roman' }],
  [218600, 'Chrysoblephus puniceus', 'seabream', { en: 'Slinger', af: 'Slinger' }],
  [218598, 'Chrysoblephus gibbiceps', 'seabream', { en: 'Red stumpnose', af: 'Rooistompneus' }],
  [218624, 'Rhabdosargus globiceps', 'seabream', { en: 'White stumpnose', af: 'Witstompneus' }],
  [218625, 'Rhabdosargus holubi', 'seabream', { en: 'Cape stumpnose', af: 'Kaapse stompneus' }],
  [218619, 'Pterogymnus laniarius', 'seabream', { en: 'Panga', af: 'Panga' }],
  [218594, 'Cheimerius nufar', 'seabream', { en: 'Santer', af: 'Santer' }],
  [218608, 'Pachymetopon grande', 'seabream', { en: 'Bronze bream', af: 'Bronsbrasem' }],
  [273970, 'Diplodus capensis', 'seabream', { en: 'Blacktail', af: 'Kolstert' }],
  [127064, 'Sarpa salpa', 'seabream', { en: 'Strepie', af: 'Strepie' }],
  [218604, 'Lithognathus lithognathus', 'seabream', { en: 'White steenbras', af: 'Witsteenbras' }],
  [218627, 'Sparodon durbanensis', 'seabream', { en: 'White musselcracker', af: 'Witmosselkraker' }],
  [221426, 'Dichistius capensis', 'seabream', { en: 'Galjoen', af: 'Galjoen' }],
  [218563, 'Pomadasys commersonnii', 'sweetlips', { en: 'Spotted grunter', af: 'Knorhaan' }],
  [126810, 'Lichia amia', 'trevally', { en: 'Garrick', af: 'Leervis' }],
  [127036, 'Epinephelus marginatus', 'grouper', { en: 'Yellow-belly rockcod', af: 'Geelpensklipkabeljou' }],
  [126983, 'Mugil cephalus', 'mullet', { en: 'Flathead mullet', af: 'Platkopharder' }],
  [217746, 'Merluccius capensis', 'fish', { en: 'Hake', af: 'Stokvis' }],
  [127026, 'Thunnus alalunga', 'tuna', { en: 'Longfin tuna', af: 'Langvintuna' }],
  [127024, 'Scomberomorus commerson', 'kingfish', { en: 'King mackerel', af: 'Katonkel' }],
  [218444, 'Trachurus capensis', 'mackerel', { en: 'Maasbanker', af: 'Maasbanker' }],
  [217452, 'Sardinops sagax', 'sardine', { en: 'Sardine', af: 'Sardyn' }],
  [217654, 'Galeichthys feliceps', 'catfish', { en: 'White sea catfish', af: 'Wit seebaber' }],
  [105820, 'Galeorhinus galeus', 'shark', { en: 'Soupfin shark', af: 'Vaalhaai' }],
  [221460, 'Callorhinchus capensis', 'shark', { en: 'St Joseph', af: 'Josef' }],
  [210355, 'Panulirus homarus', 'lobster', { en: 'East Coast rock lobster', af: 'Ooskuskreef', xh: 'Ikolofishi', zu: 'Isikhuphashe' }],
  [208814, 'Scylla serrata', 'crab', { en: 'Mud crab', af: 'Modderkrap', xh: 'Unonkala', zu: 'Inkalankala' }],
  [107079, 'Upogebia', 'prawn', { en: 'Mud prawn', af: 'Moddergarnaal' }],
  [236, 'Donacidae', 'bivalve', { en: 'White mussel', af: 'Witmossel' }],
  [224641, 'Striostrea margaritacea', 'bivalve', { en: 'Cape oyster', af: 'Kaapse oester' }],
  [113, 'Patellidae', 'gastropod', { en: 'Limpet', af: 'Klipmossel' }],
  [207660, 'Haliotis midae', 'gastropod', { en: 'Abalone', af: 'Perlemoen' }],
  [215927, 'Pyura stolonifera', 'other', { en: 'Red bait', af: 'Rooiaas' }],
];

export const SOUTH_AFRICA: Preset = {
  timeZone: 'Africa/Johannesburg',
  utcOffsetMinutes: 120,
  currency,
  languages,
  fields: createPresetFields({ languages, currency, gears, boats, habitats }),
  sites,
  species: createPresetSpecies(species, languages),
};
