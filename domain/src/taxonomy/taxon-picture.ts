import { PICTURE_NAMES, type PictureName } from '../pictures';

type SpeciesPicture = PictureName<'species'>;

export interface TaxonClassification {
  scientificName: string;
  family?: string;
  order?: string;
  class?: string;
  /** A broad group named like its picture, such as "crab". */
  group?: string;
}

/** The genera and higher taxa that each drawing stands for. The grouping is model-labelled. */
// prettier-ignore
const TAXA_BY_PICTURE: [SpeciesPicture, string[]][] = [
  ['rabbitfish', ['Siganidae']],
  ['emperor', ['Lethrinidae']],
  ['parrotfish', ['Scaridae', 'Scarus', 'Leptoscarus', 'Calotomus', 'Chlorurus', 'Hipposcarus']],
  ['grouper', ['Epinephelidae', 'Serranidae']],
  ['snapper', ['Lutjanidae', 'Caesionidae', 'Nemipteridae']],
  ['goatfish', ['Mullidae']],
  ['tuna', ['Scombridae']],
  ['kingfish', ['Scomberomorus', 'Acanthocybium']],
  ['mackerel', ['Scomber', 'Rastrelliger', 'Decapterus', 'Trachurus', 'Selar', 'Megalaspis']],
  ['sardine', ['Clupeiformes', 'Clupeidae']],
  ['anchovy', ['Engraulidae', 'Atherinidae']],
  ['barracuda', ['Sphyraenidae']],
  ['trevally', ['Carangidae']],
  ['mullet', ['Mugilidae']],
  ['surgeonfish', ['Acanthuridae']],
  ['wrasse', ['Labridae']],
  ['sweetlips', ['Haemulidae']],
  ['seabream', ['Sparidae', 'Dichistiidae', 'Kyphosidae']],
  ['kob', ['Sciaenidae']],
  ['needlefish', ['Belonidae']],
  ['halfbeak', ['Hemiramphidae']],
  ['billfish', ['Istiophoridae', 'Xiphiidae']],
  ['dolphinfish', ['Coryphaenidae']],
  ['catfish', ['Siluriformes', 'Ariidae', 'Plotosidae']],
  ['triggerfish', ['Balistidae', 'Monacanthidae']],
  ['mojarra', ['Gerreidae', 'Leiognathidae']],
  ['snoek', ['Gempylidae', 'Trichiuridae', 'Chirocentridae']],
  ['eel', ['Anguilliformes']],
  ['flatfish', ['Pleuronectiformes', 'Bothidae', 'Soleidae', 'Cynoglossidae']],
  ['shark', ['Elasmobranchii', 'Holocephali']],
  ['ray', ['Batoidea', 'Myliobatiformes', 'Rajiformes', 'Rhinopristiformes', 'Torpediniformes']],
  ['octopus', ['Octopoda']],
  ['squid', ['Cephalopoda']],
  ['cuttlefish', ['Sepiida', 'Sepiidae']],
  ['lobster', ['Palinuridae', 'Scyllaridae', 'Nephropidae']],
  ['crab', ['Brachyura', 'Portunidae', 'Ovalipidae', 'Ocypodidae', 'Grapsidae', 'Geryonidae']],
  ['prawn', ['Penaeidae', 'Palaemonidae', 'Sergestidae', 'Upogebiidae', 'Callichiridae']],
  ['sea-cucumber', ['Holothuroidea']],
  ['urchin', ['Echinoidea']],
  ['bivalve', ['Bivalvia']],
  ['gastropod', ['Gastropoda']],
  ['turtle', ['Testudines']],
  ['dolphin', ['Mammalia']],
];

const PICTURES_BY_TAXON = new Map<string | undefined, SpeciesPicture>(
  TAXA_BY_PICTURE.flatMap(([picture, names]) => names.map((name) => [name, picture] as const)),
);

/** Returns the picture of the narrowest enclosing taxon or group that has one. */
export function getTaxonPicture(classification: TaxonClassification): PictureName {
  const { scientificName, family, order, group } = classification;
  const [genus] = scientificName.split(' ');
  return (
    PICTURES_BY_TAXON.get(genus) ??
    PICTURES_BY_TAXON.get(family) ??
    PICTURES_BY_TAXON.get(order) ??
    PICTURE_NAMES.species.find((picture) => picture === group) ??
    PICTURES_BY_TAXON.get(classification.class) ??
    (group === 'other' ? 'other' : 'fish')
  );
}
