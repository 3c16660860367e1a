/** The values of `icon` that the app has a drawing for, by category. */

// prettier-ignore
export const PICTURE_NAMES = {
  question: [
    'site', 'date', 'gps', 'gear', 'boat', 'habitat', 'fishers', 'hours', 'species', 'count',
    'weight', 'price', 'length', 'note', 'number', 'question', 'yes', 'no', 'other',
    'nothing-caught', 'woman', 'man', 'female', 'male', 'sold', 'eaten', 'weather', 'tide',
  ],
  gear: [
    'handline', 'longline', 'troll-line', 'rod', 'gillnet', 'driftnet', 'beach-seine', 'ring-net',
    'cast-net', 'scoop-net', 'hoop-net', 'basket-trap', 'fence-trap', 'spear', 'speargun',
    'hook-stick', 'gleaning', 'diving',
  ],
  boat: ['on-foot', 'dugout', 'planked-canoe', 'outrigger', 'sailing-outrigger', 'dhow', 'rowboat', 'motorboat', 'deck-boat'],
  habitat: ['reef', 'reef-flat', 'lagoon', 'seagrass', 'mangrove', 'estuary', 'open-sea', 'sandy-shore', 'rocky-shore', 'kelp'],
  species: [
    'rabbitfish', 'emperor', 'parrotfish', 'grouper', 'snapper', 'goatfish', 'tuna', 'kingfish',
    'mackerel', 'sardine', 'anchovy', 'barracuda', 'trevally', 'mullet', 'surgeonfish', 'wrasse',
    'sweetlips', 'seabream', 'kob', 'needlefish', 'halfbeak', 'billfish', 'dolphinfish', 'catfish',
    'triggerfish', 'mojarra', 'snoek', 'eel', 'flatfish', 'shark', 'ray', 'octopus', 'squid',
    'cuttlefish', 'lobster', 'crab', 'prawn', 'sea-cucumber', 'urchin', 'bivalve', 'gastropod',
    'turtle', 'dolphin', 'fish', 'mixed',
  ],
} as const;

export type PictureCategory = keyof typeof PICTURE_NAMES;
export type PictureName<Category extends PictureCategory = PictureCategory> =
  (typeof PICTURE_NAMES)[Category][number];
