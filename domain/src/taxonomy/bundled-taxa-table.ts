/**
 * Taxa landed in the five countries, with their genera and families: one accepted taxon a line.
 * It is a single string so that the app pays for parsing it only when the list is needed.
 *
 * Columns: AphiaID | scientific name | rank | picture | FAO code | synonyms as AphiaID:name;… |
 * common names in en | sw | mg | pt | fr | af | xh | zu. Trailing empty columns are left out.
 *
 * Identifiers and scientific names: WoRMS Editorial Board (2025), World Register of Marine Species,
 * https://www.marinespecies.org, doi:10.14284/170, CC BY. Codes and most English and French names:
 * FAO's ASFIS list. `npm run test:real-data` verifies the identifiers, scientific names and codes.
 */
export const BUNDLED_TAXA_TABLE = `
203907|Abalistes|Genus|triggerfish
219873|Abalistes stellatus|Species|triggerfish|AJS||Starry triggerfish|Kikande|||Baliste étoilé
159244|Ablennes|Genus|needlefish
159246|Ablennes hians|Species|needlefish|BAF||Flat needlefish||||Orphie plate|Balk-naaldvis
126044|Abudefduf|Genus|fish
159289|Abudefduf sexfasciatus|Species|fish|DMA||Scissortail sergeant|Tundu
212879|Abudefduf vaigiensis|Species|fish|DDD||Indo-Pacific sergeant|Togoo||||Sersant-majoor
126056|Acanthocybium|Genus|kingfish
127014|Acanthocybium solandri|Species|kingfish|WAH||Wahoo||||Thazard-bâtard|Wahoo
206669|Acanthopagrus|Genus|seabream
218588|Acanthopagrus berda|Species|seabream|MLB||Goldsilk seabream|Chena|||Pagre berda|Slimjannie
218589|Acanthopagrus bifasciatus|Species|seabream|AAB||Twobar seabream||||Pagre double bande|Tweebalk-seebras
1666972|Acanthosepion pharaonis|Species|cuttlefish|IAH|181376:Sepia pharaonis|Pharaoh cuttlefish|Dome|||Seiche pharaon
125515|Acanthuridae|Family|surgeonfish|SUR||Surgeonfishes||Angy||Chirurgiens
125908|Acanthurus|Genus|surgeonfish|AXQ||Surgeonfish|Ngudu
219633|Acanthurus auranticavus|Species|surgeonfish|DZI||Orange-socket surgeonfish
219639|Acanthurus blochii|Species|surgeonfish|DGV||Ringtail surgeonfish|Kangaja
219641|Acanthurus dussumieri|Species|surgeonfish|JDU||Eyestripe surgeonfish|Kangaja|||Chirurgien couronné|Potlood-doktervis
219636|Acanthurus gahhm|Species|surgeonfish|AQQ||Black surgeonfish
219628|Acanthurus leucosternon|Species|surgeonfish|DMB||Powderblue surgeonfish|Togoo|||Chirurgien poudré|Bloudoktervis
159582|Acanthurus lineatus|Species|surgeonfish|AQI||Lined surgeonfish|Kingoe
219651|Acanthurus mata|Species|surgeonfish|DGW||Elongate surgeonfish|Togoo
219626|Acanthurus nigricauda|Species|surgeonfish|QNA||Epaulette surgeonfish|Kangaja|||Chirurgien à virgule noire
219640|Acanthurus nigrofuscus|Species|surgeonfish|AQN||Brown surgeonfish|Kangaja||||Bruin doktervis
219632|Acanthurus tennentii|Species|surgeonfish||||Kangaja
219630|Acanthurus triostegus|Species|surgeonfish|AQT||Convict surgeonfish|Togoo|||Chirurgien bagnard|Bandietdoktervis
219634|Acanthurus xanthopterus|Species|surgeonfish|DZU||Yellowfin surgeonfish|Kangaja|||Chirurgien aile jaune
158343|Acetes|Genus|prawn
210649|Acetes erythraeus|Species|prawn|EKR||Tsivakihini paste shrimp||||Chevrette tsivakihini
871952|Acroteriobatus|Genus|ray
871953|Acroteriobatus annulatus|Species|ray|RBA|213636:Rhinobatos annulatus||||||Kleiner sandkruiper
1022262|Acroteriobatus blochii|Species|ray|RHH|213637:Rhinobatos blochii|Bluntnose guitarfish
1016293|Acroteriobatus leucospilus|Species|ray|RBS|213647:Rhinobatos leucospilus|Grayspottted guitarfish|||||Gryskol-sandkruiper
10194|Actinopterygii|Gigaclass|fish|MZZ||Marine fishes|Samaki||Peixe|Poissons marins|Vis|Intlanzi|Inhlanzi
205662|Actinopyga|Genus|sea-cucumber
208947|Actinopyga echinites|Species|sea-cucumber|KUE||Deep-water redfish
208956|Actinopyga mauritiana|Species|sea-cucumber|KUY||Surf brownfish||||Holothurie brune des brisants
208949|Actinopyga miliaris|Species|sea-cucumber|KUQ||Hairy blackfish
205641|Aethaloperca|Genus|grouper
218168|Aethaloperca rogaa|Species|grouper|EHG||Redmouth grouper|Hira|||Vieille roga|Rooibek-kabeljou
1517438|Aetobatidae|Family|ray|TZU||Pelagic eagle rays
205558|Aetobatus|Genus|ray|AQX
217426|Aetobatus narinari|Species|ray|MAE||Spotted eagle ray||||Aigle de mer léopard|Spikkelarendrog
278243|Aetobatus ocellatus|Species|ray|MAO||Ocellated eagle ray
205777|Aetomylaeus|Genus|ray|RJX
871951|Aetomylaeus bovinus|Species|ray|MPO|105861:Pteromylaeus bovinus|Bull ray||||Aigle vachette|Bulrog
217427|Aetomylaeus vespertilio|Species|ray|RYE||Ornate eagle ray
125933|Alectis|Genus|trevally
159629|Alectis ciliaris|Species|trevally|LIJ||African pompano||||Cordonnier fil|Draadvin-spieëlvis
401562|Alectis indica|Species|trevally|LTD|218382:Alectis indicus|Indian threadfish||||Cordonnier plume|Indiese spieëlvis
125934|Alepes|Genus|trevally|LVX
126800|Alepes djedaba|Species|trevally|LSJ||Shrimp scad|||Xereu|Sélar subari
106776|Alpheidae|Family|prawn
106978|Alpheus|Genus|prawn|FZK||Snapping shrimp
210544|Alpheus lottini|Species|prawn|FES|210515:Alpheus sublucanus|Coral snapping shrimp||||Cardon corail
126235|Aluterus|Genus|triggerfish|ALT||Leatherjacket filefishes
127407|Aluterus monoceros|Species|triggerfish|ALM||Unicorn leatherjacket filefish||||Bourse loulou
159491|Aluterus scriptus|Species|triggerfish|ALN||Scribbled leatherjacket filefish|Sharifu|||Bourse écriture
205846|Amanses|Genus|triggerfish
212242|Amanses scopas|Species|triggerfish|NSK||Broom filefish
206574|Amblygaster|Genus|sardine
217439|Amblygaster sirm|Species|sardine|AGS||Spotted sardinella|||Sardinha|Sardinelle tachetée
218779|Amblyglyphidodon leucogaster|Species|fish
137669|Anadara|Genus|bivalve|BLS||Anadara clams||||Arches Anadara
207754|Anadara antiquata|Species|bivalve|NDQ||Antique ark||Saraboka||Arche antique
206790|Anampses|Genus|wrasse
218920|Anampses caeruleopunctatus|Species|wrasse|JIP||Bluespotted wrasse|Pono|||Labre constellé
218916|Anampses geographicus|Species|wrasse|NAF||Geographic wrasse
218921|Anampses lineatus|Species|wrasse|||Lined wrasse|Pono
218923|Anampses meleagrides|Species|wrasse|NBD||Spotted wrasse
204044|Anchichoerops|Genus|wrasse
218924|Anchichoerops natalensis|Species|wrasse|NCT||Natal wrasse|||||Natalse lipvis
125425|Anguillidae|Family|eel|||||Amalona
10295|Anguilliformes|Order|eel|XAX||Eels, morays, congers||||Anguilles, murènes,congres
204130|Anyperodon|Genus|grouper
212549|Anyperodon leucogrammicus|Species|grouper|AYG||Slender grouper||||Mérou élégant
203937|Aphareus|Genus|snapper|AZX
218470|Aphareus furca|Species|snapper|AYF||Small toothed jobfish|Tembo|||Vivaneau tridents
218468|Aphareus rutilans|Species|snapper|ARQ||Rusty jobfish||||Vivaneau rouillé|Kleintand-jobvis
125518|Apogonidae|Family|fish|APO||Cardinalfishes||Bemaso||Apogonidés
206164|Aprion|Genus|snapper|AVY
212546|Aprion virescens|Species|snapper|AVR||Green jobfish||||Vivaneau job|Groen-jobvis
208|Arcidae|Family|bivalve
137676|Argonauta|Genus|octopus|GAX||Argonauts||||Argonautes
215276|Argonauta hians|Species|octopus|GJH||Lesser argonaut||||Argonaute mineur
11785|Argonautidae|Family|octopus
206644|Argyrops|Genus|seabream
218591|Argyrops filamentosus|Species|seabream|KBK||Soldierbream||||Spare soldat|Soldaatbras
218590|Argyrops spinifer|Species|seabream|KBR||King soldier bream|||Peixe vermelho|Spare royal|Koningsoldaatbras
126052|Argyrosomus|Genus|kob|RXY||Meagres||||Maigres|Kabeljou
218633|Argyrosomus japonicus|Species|kob|RYJ||Japanese meagre|||||Boerkabeljou
218629|Argyrosomus thorpei|Species|kob|RGH||Squaretail kob|||||Stompstert kabeljou
205850|Argyrozona|Genus|seabream
218592|Argyrozona argyrozona|Species|seabream|SLF||Carpenter seabream||||Denté charpentier|Silwervis
154659|Ariidae|Family|catfish|CAX||Sea catfishes||Gogo|Bagre|Mâchoirons
158710|Arius|Genus|catfish|AWX||||Gogo
156706|Arothron|Genus|fish
219925|Arothron hispidus|Species|fish|OHH||White-spotted puffer||||Compère à taches blanches|Witspikkel-blaasop
219931|Arothron immaculatus|Species|fish|OVB||Immaculate puffer|||||Swartrand-blaasop
219930|Arothron mappa|Species|fish|ONM||Map puffer
219921|Arothron nigropunctatus|Species|fish|OTK||Blackspotted puffer|||||Swartspikkel-blaasop
125659|Atherina|Genus|anchovy|AVX||Sand smelts
217877|Atherina breviceps|Species|anchovy|ATQ||Cape silverside||||Athérine du Cap|Kaapse spierinkie
125438|Atherinidae|Family|anchovy|SIL||Silversides||||Athérinidés
125660|Atherinomorus|Genus|anchovy
126331|Atherinomorus lacunosus|Species|anchovy|FCW||Hardyhead silverside||||Athérine têtue|Klipkop-spierinkie
205823|Atractoscion|Genus|kob
218634|Atractoscion aequidens|Species|kob|AWE||Geelbek croaker||||Téraglin|Geelbek
268441|Atropus|Genus|trevally
1802001|Atropus armatus|Species|trevally|NGR|218394:Carangoides armatus|Longfin trevally||||Carangue sap-sap
1803657|Atropus hedlandensis|Species|trevally|NGE|218386:Carangoides hedlandensis|Bumpnose trevally||||Carangue nez bossu
204272|Atule|Genus|trevally
218384|Atule mate|Species|trevally|TUM||Yellowtail scad||||Sélar queue jaune
826667|Aurigequula|Genus|mojarra
1019864|Aurigequula fasciata|Species|mojarra|LGS|218454:Leiognathus fasciatus|Striped ponyfish||||Sapsap rayé
126057|Auxis|Genus|tuna
127015|Auxis rochei|Species|tuna|BLT||Bullet tuna||||Bonitou
127016|Auxis thazard|Species|tuna|FRI||Frigate tuna|Kiboma|||Auxide
206880|Balistapus|Genus|triggerfish
219874|Balistapus undulatus|Species|triggerfish|BID||Orange-lined triggerfish|Gona|Angotra|||Oranjestreep-snellervis
125607|Balistidae|Family|triggerfish|TRI||Triggerfishes, durgons|Kikande|Tsontso||Balistes
205889|Balistoides|Genus|triggerfish
219876|Balistoides conspicillum|Species|triggerfish|BDK||Clown triggerfish|||||Narsnellervis
219875|Balistoides viridescens|Species|triggerfish|BDZ||Titan triggerfish||||Baliste olivâtre
296132|Bathytoshia|Genus|ray
316573|Bathytoshia brevicaudata|Species|ray|RDR|212249:Dasyatis brevicaudata|Short-tail stingray
125451|Belonidae|Family|needlefish|BEN||Needlefishes|Mtumbuu|Tsera dava||Aiguilles, orphies
105|Bivalvia|Class|bivalve|CLX||Clams||Kapila||Palourdes
126017|Bodianus|Genus|wrasse|BDY
218933|Bodianus axillaris|Species|wrasse|BDQ||Axilspot hogfish|Mbono|||Labre à tache pectorale|Weerhaan-varkvis
218932|Bodianus bilunulatus|Species|wrasse|IQU||Tarry hogfish||||Vieille à selle noire|Saalrug-varkvis
218931|Bodianus diana|Species|wrasse|FBC||Diana's hogfish||||Labre Diane|Diana se varkvis
218934|Bodianus perditio|Species|wrasse|BDT||Golden-spot hogfish||||Labre de la perdition|Goudsaal-varkvis
205272|Bolbometopon|Genus|parrotfish
219074|Bolbometopon muricatum|Species|parrotfish|BMK||Green humphead parrotfish||||Perroquet bossu vert
204578|Boopsoidea|Genus|seabream
218593|Boopsoidea inornata|Species|seabream|BOJ||Fransmadam|||||Karel grootoog
125576|Bothidae|Family|flatfish|LEF||Lefteye flounders||Lanilany||Arnoglosses, rombous
106673|Brachyura|Infraorder|crab|CRA||Marine crabs|Kaa|Foza|Caranguejo|Crabes de mer|Krap|Nonkala|Inkalankala
159065|Brotula|Genus|fish
217797|Brotula multibarbata|Species|fish|WBM||Goatsbeard brotula||||Brotule barbe-de-boue
205824|Caesio|Genus|snapper|FUS||Fusiliers Caesio|Unua|Mahalogy||Fusiliers Caesio
219995|Caesio caerulaurea|Species|snapper|CJC||Blue and gold fusilier|Unua|||Caesio azuror|Blou-en-goue piesangvis
219991|Caesio lunaris|Species|snapper|CJZ||Lunar fusilier||||Caesio à croissant
219996|Caesio teres|Species|snapper|IFK||Yellow and blueback fusilier||||Fusilier à dos jaune et bleu|Pragtige piesang
219988|Caesio varilineata|Species|snapper|CJV||Variable-lined fusilier||||Fusilier à bandes variées
219994|Caesio xanthonota|Species|snapper|IHA||Yellowback fusilier|Unua|||Fusilier à dos jaune
151454|Caesionidae|Family|snapper|CJX||Fusiliers|Mbono||Fuzileiro|Fusiliers
1397714|Callichiridae|Family|prawn
148800|Callorhinchidae|Family|shark|CAH||Elephantfishes||||Mascas
205766|Callorhinchus|Genus|shark
221460|Callorhinchus capensis|Species|shark|CHM||Cape elephantfish||||Masca du Cap|Josef
203850|Calotomus|Genus|parrotfish|FKT
219076|Calotomus carolinus|Species|parrotfish|ULG||Carolines parrotfish|Pono|||Perroquet des Carolines
276710|Calotomus japonicus|Species|parrotfish|USJ||Japanese parrotfish
219075|Calotomus spinidens|Species|parrotfish|ULY||Spinytooth parrotfish||||Perroquet dentu
219077|Calotomus viridescens|Species|parrotfish|UNV||Viridescent parrotfish||||Perroquet moiré|Steroog-papegaaivis
159492|Cantherhines|Genus|triggerfish|FLF||Filefishes|Matune|||Bourses
276248|Cantherhines dumerilii|Species|triggerfish|DBS||Whitespotted filefish||||Bourse à taches blanches|Witkolle-vylvis
220057|Cantherhines sandwichiensis|Species|triggerfish|CWH||Sandwich isle filefish
125523|Carangidae|Family|trevally|CGX||Carangids|Kolekole||Xaréu|Carangidés
159473|Carangoides|Genus|trevally|NGX
218401|Carangoides dinema|Species|trevally|NGD|316846:Carangichthys dinema|Shadow trevally||||Carangue crépuscule
218390|Carangoides equula|Species|trevally|NGQ|318687:Kaiwarinus equula|Whitefin trevally
218388|Carangoides oblongus|Species|trevally|NGO|316848:Carangichthys oblongus|Coachwhip trevally||||Carangue oblongue
125936|Caranx|Genus|trevally|TRE||Jacks, crevalles||Lanora||Chinchards, carangues
218403|Caranx heberi|Species|trevally|NXH||Blacktip trevally||Batola||Carangue cocole|Swarttip-koningvis
126803|Caranx hippos|Species|trevally|CVJ||Crevalle jack||||Carangue crevalle
218414|Caranx ignobilis|Species|trevally|NXI||Giant trevally||||Carangue têtue|Reuse-koningvis
126805|Caranx lugubris|Species|trevally|NXU||Black jack|||||Swartkoningvis
218419|Caranx melampygus|Species|trevally|NXM||Bluefin trevally||Lanora||Carangue aîle bleue|Blouvin-koningvis
218411|Caranx papuensis|Species|trevally|NXP||Brassy trevally||||Carangue bronze|Bronskoningvis
218404|Caranx sexfasciatus|Species|trevally|CXS||Bigeye trevally|Kambisi|||Carangue vorace|Grootoog-koningvis
218418|Caranx tille|Species|trevally|NXT||Tille trevally|Karambizi|||Carangue tille|Tille-koningvis
105689|Carcharhinidae|Family|shark|RSK||Requiem sharks|Papa|Akiho|Tubarão|Requins
105719|Carcharhinus|Genus|shark|CWZ||Carcharhinus sharks||||Requins Carcharhinus
217352|Carcharhinus albimarginatus|Species|shark|ALS||Silvertip shark||||Requin pointe blanche
217337|Carcharhinus amblyrhynchos|Species|shark|AML||Grey reef shark||||Requin dagsit|Grys rifhaai
217340|Carcharhinus amboinensis|Species|shark|CCF||Pigeye shark||||Requin balestrine|Javahaai
217341|Carcharhinus brachyurus|Species|shark|BRO||Copper shark||||Requin cuivre|Koperhaai
105788|Carcharhinus brevipinna|Species|shark|CCB||Spinner shark||||Requin tisserand|Spinnerhaai
105789|Carcharhinus falciformis|Species|shark|FAL||Silky shark|Papa|||Requin soyeux
105792|Carcharhinus leucas|Species|shark|CCE||Bull shark||||Requin bouledogue|Zambezihaai
105793|Carcharhinus limbatus|Species|shark|CCL||Blacktip shark||||Requin bordé|Swarttiphaai
105794|Carcharhinus longimanus|Species|shark|OCS||Oceanic whitetip shark||||Requin océanique|Opesee-wittiphaai
217335|Carcharhinus macloti|Species|shark|CCM||Hardnose shark||||Requin à nez rude
105795|Carcharhinus melanopterus|Species|shark|BLR||Blacktip reef shark|Papa|||Requin pointes noires
105796|Carcharhinus obscurus|Species|shark|DUS||Dusky shark||||Requin de sable|Donkerhaai
105797|Carcharhinus plumbeus|Species|shark|CCP||Sandbar shark||||Requin gris|Sandbankhaai
217336|Carcharhinus sealei|Species|shark|CCI||Blackspot shark||||Requin à tache noir
217339|Carcharhinus sorrah|Species|shark|CCQ||Spottail shark||||Requin à queue tachetée
105746|Carcharias|Genus|shark
105843|Carcharias taurus|Species|shark|CCT||Sand tiger shark||||Requin taureau|Skeurtandhaai
229|Cardiidae|Family|bivalve|COZ||Cockles||||Coques
137066|Caretta|Genus|turtle
137205|Caretta caretta|Species|turtle|TTL||Loggerhead turtle||||Caouane
125605|Centriscidae|Family|fish|SNI||Snipefishes||Fia lomotra||Bécasses
105713|Centrophoridae|Family|shark|NBJ||Gulper sharks
105770|Centrophorus|Genus|shark|CWO||Gulper sharks||||Squales-chagrins
105899|Centrophorus granulosus|Species|shark|GUP||Gulper shark||||Squale-chagrin commun
206379|Centropyge|Genus|fish
211774|Centropyge multispinis|Species|fish|ENZ||Dusky angelfish||||Poisson-ange brun|Donker engeltjie
206732|Cephalopholis|Genus|grouper|IIX
218174|Cephalopholis argus|Species|grouper|CFF||Peacock hind|Tewa moshi|||Vieille la prude|Pou-klipkabeljou
218177|Cephalopholis aurantia|Species|grouper|CFZ||Golden hind||||Vieille dorée
218182|Cephalopholis boenak|Species|grouper|CVK||Chocolate hind|Tewa chui|||Vielle chocolat
279146|Cephalopholis cruentata|Species|grouper|CFL||Graysby||||Coné essaim
218185|Cephalopholis leopardus|Species|grouper|UKR||Leopard hind||||Vielle léopard
218184|Cephalopholis miniata|Species|grouper|CFI||Coral hind||||Vieille de corail|Koraalklipkabeljou
313075|Cephalopholis nigripinnis|Species|grouper|CZU||Duskyfin hind||||Vieille coq
218189|Cephalopholis sexmaculata|Species|grouper|CFX||Sixblotch hind||||Vieille six taches
218183|Cephalopholis sonnerati|Species|grouper|EFT||Tomato hind|||Garoupa|Vieille ananas
218180|Cephalopholis spiloparaea|Species|grouper|CWR||Strawberry hind|Tewa kopwe|||Vieille fraise
218181|Cephalopholis urodeta|Species|grouper|CWU||Darkfin hind||||Vieille aile noire
204168|Cephaloscyllium|Genus|shark
217637|Cephaloscyllium sufflans|Species|shark|CPH||Balloon shark||||Holbiche soufflue
206735|Cetoscarus|Genus|parrotfish
219078|Cetoscarus bicolor|Species|parrotfish|USR||Bicolour parrotfish|Pono|||Perroquet à points rouges
125954|Chaetodon|Genus|fish|IHX||Butterflyfishes
218730|Chaetodon auriga|Species|fish|IWP||Threadfin butterflyfish|Kitatange||||Draadvinvlindervis
218726|Chaetodon falcula|Species|fish|||Blackwedged butterflyfish|Kikorokoro
218738|Chaetodon kleinii|Species|fish|||Sunburst butterflyfish|Kitatange||||Klein vlindervis
218734|Chaetodon lineolatus|Species|fish|||Lined butterflyfish|Kikorokoro
218733|Chaetodon lunula|Species|fish|IWZ||Raccoon butterflyfish|Kikorokoro||||Halfmaanvlindervis
218743|Chaetodon melannotus|Species|fish|||Blackback butterflyfish
218752|Chaetodon meyeri|Species|fish|||Scrawled butterflyfish|Kitatange||||Meiboom-vlindervis
273350|Chaetodon nigropunctatus|Species|fish|IWB||Black-spotted butterflyfish|Kitatange
218749|Chaetodon selene|Species|fish
218741|Chaetodon trifasciatus|Species|fish|||Melon butterflyfish|Kitatange|Tatangy
218754|Chaetodon vagabundus|Species|fish|IWC||Vagabond butterflyfish|Kikorokoro|||Papillon vagabond|Swerwer-vlindervis
218721|Chaetodon xanthocephalus|Species|fish|||Yellowhead butterflyfish
125528|Chaetodontidae|Family|fish|BUS||Butterflyfishes||||Papillons
154432|Chanidae|Family|fish||||Mwatiko
206005|Chanos|Genus|fish
217625|Chanos chanos|Species|fish|MIL||Milkfish|Mwatiko|Sandry||Chano|Melkvis
138425|Charonia|Genus|gastropod|KVX
141102|Charonia tritonis|Species|gastropod|KRN||Variegated triton||||Triton émaillé
989514|Charoniidae|Family|gastropod
204502|Cheilinus|Genus|wrasse
218941|Cheilinus chlorourus|Species|wrasse|JBK||Floral wrasse|Stefue|||Vieille tachetée
218940|Cheilinus fasciatus|Species|wrasse|HIF||Redbreasted wrasse
218942|Cheilinus lunulatus|Species|wrasse|HWT||Broomtail wrasse||||Vieille balayette
218947|Cheilinus oxycephalus|Species|wrasse|||Snooty wrasse|Kanga macho
218944|Cheilinus trilobatus|Species|wrasse|HUU||Tripletail wrasse|Stefue|||Vieille triple queue
218945|Cheilinus undulatus|Species|wrasse|HVM||Humphead wrasse||||Napoléon
204902|Cheilio|Genus|wrasse
218948|Cheilio inermis|Species|wrasse|ILN||Cigar wrasse|Bua|Tsenaby||Longue girelle|Sigaar-lipvis
206449|Cheilodipterus|Genus|fish
209377|Cheilodipterus artus|Species|fish|||Wolf cardinalfish
209371|Cheilodipterus quinquelineatus|Species|fish|||Fivelined cardinalfish
125691|Cheilopogon|Genus|fish
217862|Cheilopogon cyanopterus|Species|fish|EFZ||Margined flyingfish||||Exocet codène|Swartvlerk-vlieënde vis
204465|Cheimerius|Genus|seabream
218594|Cheimerius nufar|Species|seabream|SLD||Santer seabream|||Vermelho|Denté nufar|Santer
126030|Chelon|Genus|mullet|LZZ|126031:Liza
1044127|Chelon auratus|Species|mullet|MGA|126978:Liza aurata|Golden grey mullet||||Mulet doré
1042829|Chelon dumerili|Species|mullet|LZD|218885:Liza dumerili|Grooved mullet
1042831|Chelon richardsonii|Species|mullet|LZR|218883:Liza richardsonii|South African mullet|||||Suidelike harder
137067|Chelonia|Genus|turtle
137206|Chelonia mydas|Species|turtle|TUG||Green turtle||||Tortue verte
136999|Cheloniidae|Family|turtle
205487|Chicoreus|Genus|gastropod|NCX
558787|Chicoreus ramosus|Species|gastropod|KCO||Ramose murex||||Murex rameux
152007|Chirocentridae|Family|snoek
204475|Chirocentrus|Genus|snoek|DOS||Wolf-herrings||||Chirocentres
212257|Chirocentrus dorab|Species|snoek|DOB||Dorab wolf-herring||||Chirocentre dorab
212258|Chirocentrus nudus|Species|snoek|CNU||Whitefin wolf-herring|Mkonge|||Chirocentre sabre
204543|Chlorurus|Genus|parrotfish
219087|Chlorurus atrilunula|Species|parrotfish||||Pono||||Bloumaan-papegaaivis
219084|Chlorurus cyanescens|Species|parrotfish|UKC||Blue humphead parrotfish||||Perroquet bossu bleu|Blou ramkop-papegaaivis
219088|Chlorurus gibbus|Species|parrotfish|UUG||Heavybeak parrotfish||||Perroquet mâchoiron
277507|Chlorurus microrhinos|Species|parrotfish|FMD||Steephead parrots
219082|Chlorurus sordidus|Species|parrotfish|UUS||Daisy parrotfish|Kangu pono|||Perroquet marguerite|Koeëlkop-papegaaivis
219086|Chlorurus strongylocephalus|Species|parrotfish|UUY||Steephead parrotfish|Pono
204382|Choerodon|Genus|wrasse|OFW||Tuskfishes||||Maldagues
277262|Choerodon anchorago|Species|wrasse|FMU||Orange-dotted tuskfish||||Maidague défense
224607|Choromytilus|Genus|bivalve
224609|Choromytilus meridionalis|Species|bivalve|YUM||Black mussel|||||Swartmossel
126045|Chromis|Genus|fish
212812|Chromis atripectoralis|Species|fish|||Black-axil chromis
206144|Chrysoblephus|Genus|seabream|RSX||Daggerhead breams||||Spares australs
218595|Chrysoblephus anglicus|Species|seabream|ENG||Englishman seabream||||Spare du Natal|Engelsman
218597|Chrysoblephus cristiceps|Species|seabream|DAR||Daggerhead seabream||||Spare poignard|Dageraad
218598|Chrysoblephus gibbiceps|Species|seabream|RSN||Red stumpnose seabream||||Spare gibbeux|Rooistompneus
218599|Chrysoblephus laticeps|Species|seabream|ROM||Roman seabream||||Spare à selle blanche|Roman
218596|Chrysoblephus lophus|Species|seabream|QUT||False red stumpnose||||Spare à front rayé|Vals Engelsman
218600|Chrysoblephus puniceus|Species|seabream|SLL||Slinger seabream||||Spare élégant|Slinger
206741|Cirrhigaleus|Genus|shark
217366|Cirrhigaleus asper|Species|shark|CHZ||Roughskin spurdog||||Aiguillat à peau rugueuse|Ruwevel-penhaai
204972|Cirrhilabrus|Genus|wrasse
218954|Cirrhilabrus exquisitus|Species|wrasse|CXQ||Exquisite wrasse|||||Fyn lipvis
151475|Cirrhitidae|Family|fish|YZX||Hawkfishes||||Poissons faucons
206761|Cirrhitus|Genus|fish
218862|Cirrhitus pinnulatus|Species|fish|IRO||Stocky hawkfish|Kifudu|||Empervier de corail
125464|Clupeidae|Family|sardine|CLP||Herrings, sardines||||Harengs, sardines
125427|Congridae|Family|eel|COX||Conger eels||Lamera||Congres
126019|Coris|Genus|wrasse||||Timbati
218957|Coris aygula|Species|wrasse|JCZ||Clown coris||||Clarisse clown
218964|Coris formosa|Species|wrasse|JDA||Queen coris|Koris|Lemeleme||Girelle reine
125960|Coryphaena|Genus|dolphinfish
126845|Coryphaena equiselis|Species|dolphinfish|CFW||Pompano dolphinfish|||||Pompano-dorade
126846|Coryphaena hippurus|Species|dolphinfish|DOL||Common dolphinfish|Fulusi|||Coryphène commune|Dorade
125531|Coryphaenidae|Family|dolphinfish|DOX||Dolphinfishes||||Coryphènes
126074|Crenidens|Genus|seabream
127048|Crenidens crenidens|Species|seabream|CWC||Karanteen seabream||||Saupe de mer Rouge|Karanteen
151497|Crenimugil|Genus|mullet|VMX|203838:Moolgarda
1042834|Crenimugil buchanani|Species|mullet
151498|Crenimugil crenilabis|Species|mullet|VCC||Fringelip mullet||||Mulet boxeur|Fraiinglip-harder
1043477|Crenimugil seheli|Species|mullet|VMH||Bluespot mullet||||Mulet à tache bleue
204635|Ctenochaetus|Genus|surgeonfish
219655|Ctenochaetus binotatus|Species|surgeonfish|TKB||Twospot surgeonfish
219659|Ctenochaetus striatus|Species|surgeonfish|TCV||Striated surgeonfish|Togoo|||Chirurgien strié|Gestreepte borseltand
219658|Ctenochaetus strigosus|Species|surgeonfish|UMN||Spotted surgeonfish||||Chirurgien tacheté
206300|Cymatoceps|Genus|seabream
218601|Cymatoceps nasutus|Species|seabream|CYM||Black musselcracker||||Spare nasique|Poenskop
125578|Cynoglossidae|Family|flatfish|TOX||Tonguefishes||Fandemba||Cynoglossidés
126112|Cynoglossus|Genus|flatfish|YOX||Tonguesole||||Sole-langues
219853|Cynoglossus lachneri|Species|flatfish|DVK||Lachner's tonguesole|Wayo|||Langue de Lachner
205736|Dascyllus|Genus|fish
212846|Dascyllus trimaculatus|Species|fish|DCJ||Threespot dascyllus|Kitange||||Domino
105708|Dasyatidae|Family|ray|STT||Stingrays, butterfly rays|Taa|Makoba|Raia|Pastenagues
105751|Dasyatis|Genus|ray|STI||Stingrays||||Pastenagues
125937|Decapterus|Genus|mackerel|SDX||Scads||||Comètes
218428|Decapterus kurroides|Species|mackerel|DCK||Redtail scad|||Carapau|Comète maouane
126807|Decapterus macarellus|Species|mackerel|MSD||Mackerel scad||||Comète maquereau
218426|Decapterus macrosoma|Species|mackerel|DCC||Shortfin scad||||Comète fine
218427|Decapterus russelli|Species|mackerel|RUS||Indian scad|||Carapau|Comète indienne
159484|Decapterus tabl|Species|mackerel|DCT||Roughear scad||||Comète queue rouge
203883|Decodon|Genus|wrasse
218969|Decodon grandisquamis|Species|wrasse|DCN||Largescale wrasse
136980|Delphinidae|Family|dolphin|DLP||Dolphins||||Dauphins
126075|Dentex|Genus|seabream|DEX||Dentex||||Dentés
273964|Dentex gibbosus|Species|seabream|DEP||Pink dentex||||Gros denté rose
204034|Dermatolepis|Genus|grouper
218195|Dermatolepis striolata|Species|grouper|DEV||Smooth grouper||||Mérou lisse
137000|Dermochelyidae|Family|turtle
137070|Dermochelys|Genus|turtle
137209|Dermochelys coriacea|Species|turtle|DKK||Leatherback turtle||||Tortue luth
826660|Deveximentum|Genus|mojarra
1526390|Deveximentum insidiator|Species|mojarra|UTI|218464:Secutor insidiator|Pugnose ponyfish||||Sapsap boxeur|Slank glipvis
206878|Diagramma|Genus|sweetlips
218536|Diagramma pictum|Species|sweetlips|DGP||Painted sweetlips|Beha|||Diagramme voilier
151465|Dichistiidae|Family|seabream|COT||Galjoens||||Galjoins
204808|Dichistius|Genus|seabream
221426|Dichistius capensis|Species|seabream|GAJ||Galjoen||||Galjoin franc|Galjoen
221425|Dichistius multifasciatus|Species|seabream|JCU||Banded galjoen||||Galjoen|Gestreepte galjoen
126231|Diodon|Genus|fish
127402|Diodon holocanthus|Species|fish|DHO||Longspined porcupinefish||||Porc-épic ballon|Ballon-penvis
127403|Diodon hystrix|Species|fish|DIY||Spotted porcupinefish|Bunju miiba|||Porc-épic boubou|Penvis
219970|Diodon liturosus|Species|fish|DKP||Black-blotched porcupinefish|Bunju||||Kortstekel-penvis
125608|Diodontidae|Family|fish|DIO||Globefish, porcupine fish||||Porcs-épics
126076|Diplodus|Genus|seabream|SRG||Sargo breams||||Sars, sparaillons
273970|Diplodus capensis|Species|seabream|||Blacktail|||||Kolstert
127051|Diplodus cervinus|Species|seabream|SBZ||Zebra seabream||||Sar à grosses lèvres
218602|Diplodus noct|Species|seabream|SWJ||Red Sea seabream||||Sar de la Mer Rouge
127053|Diplodus sargus|Species|seabream|SWA||White seabream||||Sar commun|Dassie
206219|Diproctacanthus|Genus|wrasse
218970|Diproctacanthus xanthurus|Species|wrasse|DRX||Yellowtail tubelip
205961|Dipterygonotus|Genus|snapper
219997|Dipterygonotus balteatus|Species|snapper|DTB||Mottled fusilier||||Fusilier marbré
1493093|Doboatherina|Genus|anchovy
1526239|Doboatherina duodecimalis|Species|anchovy|FVC||Tropical silverside
236|Donacidae|Family|bivalve|||White mussel|||||Witmossel
205027|Drepane|Genus|fish|DRZ||Sicklefishes||||Forgerons
220047|Drepane longimana|Species|fish|DRL||Concertina fish|||||Konsertinavis
196072|Drepaneidae|Family|fish
205274|Dugong|Genus|dolphin
220227|Dugong dugon|Species|dolphin|DUG||Dugong||||Dugong|Doegong
196263|Dugongidae|Family|dolphin
125718|Dussumieria|Genus|sardine|RWA||Rainbow sardines||||Sardines arc-en-ciel
126419|Dussumieria acuta|Species|sardine|RAS||Rainbow sardine||||Sardine arc-en-ciel
714646|Dussumieriidae|Family|sardine
125533|Echeneidae|Family|fish|ECN||Suckerfishes, remoras||||Rémoras
206151|Echidna|Genus|eel|EXK||Moray eels
217467|Echidna polyzona|Species|eel|AMY||Barred moray|Mkunga
123082|Echinoidea|Class|urchin|URX||Sea urchins||Soky||Oursins|Ovaalster
125938|Elagatis|Genus|trevally
126809|Elagatis bipinnulata|Species|trevally|RRU||Rainbow runner||||Comète saumon|Reënboog-pylvis
10193|Elasmobranchii|Class|shark|SKX||Sharks, rays, skates|Papa|Akiho|Tubarão|Requins, raies|Haai|Ukrebe|Ushaka
206237|Ellochelon|Genus|mullet
218878|Ellochelon vaigiensis|Species|mullet|LZV|218879:Liza vaigiensis|Squaretail mullet||||Mulet mopiro
153689|Elopidae|Family|fish|LXJ||Tenpounders||||Machètes
157873|Elops|Genus|fish|JZX||Ladyfishes
212252|Elops machnata|Species|fish|CEV||Tenpounder|||||Springer
206943|Encrasicholina|Genus|anchovy
219980|Encrasicholina heteroloba|Species|anchovy|ECT||Shorthead anchovy|||Nekhusi|Anchois douanier
219982|Encrasicholina punctifer|Species|anchovy|STL||Buccaneer anchovy||||Anchois boucanier|Seerower-ansjovis
125465|Engraulidae|Family|anchovy|ANX||Anchovies|Dagaa|Tovy||Anchois
125724|Engraulis|Genus|anchovy|ENR||Anchovies||||Anchois
219984|Engraulis japonicus|Species|anchovy|JAN||Japanese anchovy||||Anchois japonais
106740|Enoplometopidae|Family|lobster
151426|Ephippidae|Family|fish|SPA||Spadefishes||||Chèvres, disques
204143|Epibulus|Genus|wrasse
218972|Epibulus insidiator|Species|wrasse|EBI||Sling-jaw wrasse||||Épibule gourami
126068|Epinephelus|Genus|grouper|GPX||Groupers|Tewa|Alovo|Garoupa|Mérous
398484|Epinephelus albomarginatus|Species|grouper|EFB||White-edged grouper||||Mérou bord blanc|Witrand-klipkabeljou
218254|Epinephelus andersoni|Species|grouper|EFN||Catface grouper||||Mérou chat|Katgesigklipkabeljou
218204|Epinephelus areolatus|Species|grouper|EPR||Areolate grouper||||Mérou aréolé
218199|Epinephelus chlorostigma|Species|grouper|EFH||Brownspotted grouper||||Mérou pintade
218247|Epinephelus coeruleopunctatus|Species|grouper|EWC|218213:Epinephelus caeruleopunctatus|Whitespotted grouper|Kivungwi|||Mérou taches blanches
218200|Epinephelus coioides|Species|grouper|ENI||Orange-spotted grouper|Tewa jeshi|||Mérou taches oranges|Oranjekol-klipkabeljou
218210|Epinephelus epistictus|Species|grouper|EWE||Dotted grouper||||Mérou pâle
218207|Epinephelus fasciatus|Species|grouper|EEA||Blacktip grouper|Khada||Garoupa|Mérou oriflamme
218203|Epinephelus flavocaeruleus|Species|grouper|EEV||Blue-and-yellow grouper||||Mérou faraud|Geelstert-klipkabeljou
218218|Epinephelus fuscoguttatus|Species|grouper|EWF||Brown-marbled grouper|Kivungwi|Alovo||Mérou marron
218232|Epinephelus hexagonatus|Species|grouper|EEX||Starspotted grouper||||Mérou mélifère
273857|Epinephelus irroratus|Species|grouper|EWI||Marquesan grouper||||Mérou Marquises
159353|Epinephelus itajara|Species|grouper|EET||Atlantic goliath grouper||||Mérou géant de l'Atlantique
218224|Epinephelus lanceolatus|Species|grouper|EEN||Giant grouper||||Mérou lancéolé|Briekwabaars
218221|Epinephelus longispinis|Species|grouper|EWW||Longspine grouper|Tewa|||Mérou longues épines
218202|Epinephelus macrospilos|Species|grouper|EEM||Snubnose grouper||||Mérou tapis
218206|Epinephelus malabaricus|Species|grouper|MAR||Malabar grouper|Tewa|||Mérou malabar|Malabar-klipkabeljou
127036|Epinephelus marginatus|Species|grouper|GPD||Dusky grouper||||Mérou noir|Geelpensklipkabeljou
218242|Epinephelus melanostigma|Species|grouper|EZP||One-blotch grouper|Tewa jeshi|||Mérou dossard
218228|Epinephelus merra|Species|grouper|EER||Honeycomb grouper|Tewa||Garoupa|Mérou gâteau de cire
218211|Epinephelus miliaris|Species|grouper|EWM||Netfin grouper||||Mérou abeille
218237|Epinephelus multinotatus|Species|grouper|EWU||White-blotched grouper|Kivungwi|||Mérou plate grise
218250|Epinephelus poecilonotus|Species|grouper|EWP||Dot-dash grouper||||Mérou morse
218197|Epinephelus polyphekadion|Species|grouper|EEK||Camouflage grouper||||Mérou camouflage
218231|Epinephelus posteli|Species|grouper|EWG||Striped-fin grouper
218252|Epinephelus quoyanus|Species|grouper|EFQ||Longfin grouper||||Mérou longues ailes
218222|Epinephelus radiatus|Species|grouper|EZR||Oblique-banded grouper||||Mérou zébré
218253|Epinephelus retouti|Species|grouper|EWR||Red-tipped grouper||||Mérou à bout rouge
218216|Epinephelus rivulatus|Species|grouper|EPV||Halfmoon grouper||||Mérou demi-lune|Halfmaan-klipkabeljou
218244|Epinephelus spilotoceps|Species|grouper|EZO||Foursaddle grouper|Tewa tharafa|||Mérou quatre selles
218205|Epinephelus tauvina|Species|grouper|EPT||Greasy grouper||||Mérou loutre|Slym-klipkabeljou
218246|Epinephelus tukula|Species|grouper|EWL||Potato grouper||||Mérou patate|Aartappel-baars
137068|Eretmochelys|Genus|turtle
137207|Eretmochelys imbricata|Species|turtle|TTH||Hawksbill turtle||||Tortue caret
159788|Etelis|Genus|snapper
212544|Etelis coruscans|Species|snapper|ETC||Deepwater longtail red snapper||||Vivaneau flamme|Robyn-snapper
158692|Etrumeus|Genus|sardine
584793|Etrumeus sadina|Species|sardine|RRH||Red-eye round herring||||Shadine ronde
126058|Euthynnus|Genus|tuna|EHZ
219708|Euthynnus affinis|Species|tuna|KAW||Kawakawa|Sehewa||Merma|Thonine orientale|Oostelike kleintuna
127017|Euthynnus alletteratus|Species|tuna|LTA||Little tunny||||Thonine commune|Atlantiese kleintuna
125452|Exocoetidae|Family|fish|FLY||Flyingfishes||||Exocets
1802000|Ferdauia ferdau|Species|trevally|CRF|218395:Carangoides ferdau|Blue trevally|Kolekole|||Carangue tachetée|Bloukoningvis
1605280|Ferdauia orthogrammus|Species|trevally|NGT|218393:Carangoides orthogrammus|Island trevally||||Carangue des îles
204607|Galeichthys|Genus|catfish|FMX
217654|Galeichthys feliceps|Species|catfish|GAT||White barbel||||Barbillon blanc|Wit seebaber
105720|Galeocerdo|Genus|shark
105799|Galeocerdo cuvier|Species|shark|TIG||Tiger shark||||Requin tigre commun|Tierhaai
105731|Galeorhinus|Genus|shark|GHW
105820|Galeorhinus galeus|Species|shark|GAG||Tope shark||||Requin-hâ|Vaalhaai
101|Gastropoda|Class|gastropod|GAS||Gastropods||Akorandriaka||Gastropodes
205945|Gazza|Genus|mojarra|GZX||Toothponies
218451|Gazza minuta|Species|mojarra|GZM||Toothpony|||Sabonete Dentuço|Sapsap dentu|Getande glipvis
125536|Gempylidae|Family|snoek|GEP||Snake mackerels, escolars||||Escoliers, rouvets
206206|Genypterus|Genus|fish|CEX||Cusk-eels||||Abadèches
217800|Genypterus capensis|Species|fish|KCP||Kingklip||||Abadèche du Cap
151456|Gerreidae|Family|mojarra|GDJ||Mojarras|Chaa||Melanúria|Blanches|Plooibekke
204064|Gerres|Genus|mojarra|MOJ||Mojarras||||Blanches
218524|Gerres filamentosus|Species|mojarra|GEF||Whipfin silver-biddy||||Blanche fil|Sweepvin-plooibek
367242|Gerres longirostris|Species|mojarra|GTV||Longtail silverbiddy||||Blanche armée|Kleinskub-plooibek
218532|Gerres methueni|Species|mojarra|GFF||Striped silver biddy|||||Gelykvin-plooibek
218526|Gerres oblongus|Species|mojarra|GEO||Slender silver-biddy|Chaa|||Blanche élégante|Langwerpige plooibek
218535|Gerres oyena|Species|mojarra|GEJ||Common silver-biddy|Chaa|Fiampotsy||Blanche commune|Slankstekel-plooibek
204294|Gilchristella|Genus|sardine
277204|Gilchristella aestuaria|Species|sardine|CGR|217443:Gilchristella aestuarius|Gilchrist's round herring|||||Rivierrondeharing
105748|Ginglymostoma|Genus|shark|GNG||Nurse sharks||||Requins-nourrices
105846|Ginglymostoma cirratum|Species|shark|GNC||Nurse shark||||Requin-nourrice
105705|Ginglymostomatidae|Family|shark|GXI||Nurse sharks||||Requins-nourrices
203993|Gnathanodon|Genus|trevally
218429|Gnathanodon speciosus|Species|trevally|GLT||Golden trevally||||Carangue royale|Goue koningvis
205244|Gnathodentex|Genus|emperor
218574|Gnathodentex aureolineatus|Species|emperor|GXR||Striped large-eye bream|Chengo|||Empereur strié
205611|Gomphosus|Genus|wrasse
218976|Gomphosus caeruleus|Species|wrasse|GFR||Green birdmouth wrasse||||Poisson oiseau|Voëlvis
218975|Gomphosus varius|Species|wrasse|GFV||Bird wrasse||||Labre-oiseau
205438|Gracila|Genus|grouper
218255|Gracila albomarginata|Species|grouper|GCA||Masked grouper||||Mérou bord rouge
203841|Gymnocaesio|Genus|snapper
219998|Gymnocaesio gymnoptera|Species|snapper|GMY||Slender fusilier||||Fusilier élégant
206416|Gymnocranius|Genus|emperor|LBR||Largeeye breams
218579|Gymnocranius grandoculis|Species|emperor|GMW||Blue-lined large-eye bream|Changu|||Empereur tatoué|Gerimpelde kaalneus
218576|Gymnocranius griseus|Species|emperor|GMR||Grey large-eye bream||||Empereur gris
218603|Gymnocrotaphus curvidens|Species|seabream|GMV||Janbruin|||||Janbruin
204414|Gymnosarda|Genus|tuna
219712|Gymnosarda unicolor|Species|tuna|DOT||Dogtooth tuna|Jodari meno|||Bonite à gros yeux
125636|Gymnothorax|Genus|eel|AXZ
217509|Gymnothorax favagineus|Species|eel|FBB||Laced moray|Mkunga chui|||Murène à taches noires|Heuningkoekbontpaling
217495|Gymnothorax flavimarginatus|Species|eel|AMG||Yellow-edged moray|Mkunga ibrahim|||Murène à bord jaune
271838|Gymnothorax griseus|Species|eel||||Mkunga||||Geometriese bontpaling
217486|Gymnothorax monochrous|Species|eel|||Drab moray|Mkunga samaki
217508|Gymnothorax undulatus|Species|eel|AMZ||Undulated moray||||Murène ondulée
125538|Haemulidae|Family|sweetlips|GRX||Grunts, sweetlips||||Grondeurs, diagrammes
206188|Halaelurus|Genus|shark
217641|Halaelurus lineatus|Species|shark|HAY||Lined catshark||||Holbiche des plages|Band-kathaai
158813|Halichoeres|Genus|wrasse
218985|Halichoeres hortulanus|Species|wrasse|JLD||Checkerboard wrasse|Ngindo|Tabaka lavavava||Lalo damier
218991|Halichoeres marginatus|Species|wrasse|GZY||Dusky wrasse||||Girelle arc-en-ciel
218995|Halichoeres nigrescens|Species|wrasse|GZW||Bubblefin wrasse|Pono
218990|Halichoeres scapularis|Species|wrasse|JLR||Zigzag wrasse
1727|Haliotidae|Family|gastropod
138050|Haliotis|Genus|gastropod|ABX||Abalones||||Ormeaux
207660|Haliotis midae|Species|gastropod|ABP||Perlemoen abalone||||Ormeau de Mida|Perlemoen
105690|Hemigaleidae|Family|shark
205621|Hemigymnus|Genus|wrasse
218999|Hemigymnus fasciatus|Species|wrasse|HGF||Barred thicklip||||Tamarin à bandes noires
218998|Hemigymnus melapterus|Species|wrasse|IBW||Blackeye thicklip||||Tamarin vert
125453|Hemiramphidae|Family|halfbeak|JKX||Halfbeaks||||Demi-becs
125695|Hemiramphus|Genus|halfbeak|HAX
126389|Hemiramphus far|Species|halfbeak|HHF||Black-barred halfbeak|Chuchunge|Antseraka|Meia Agulha|Demi-bec bagnard|Gevlekte halfbek
203886|Heniochus|Genus|fish
218765|Heniochus acuminatus|Species|fish|HNM||Pennant coralfish|Kitatange|||Poisson cocher commun|Koetsier
125719|Herklotsichthys|Genus|sardine
212264|Herklotsichthys quadrimaculatus|Species|sardine|HES||Bluestripe herring||Geba||Hareng à bande bleue
105699|Hexanchidae|Family|shark|XAN||Cow sharks||||Requins grisets et perlons
204491|Hilsa|Genus|sardine
212278|Hilsa kelee|Species|sardine|HIX||Kelee shad|||Magumba|Alose palli
105752|Himantura|Genus|ray
105854|Himantura uarnak|Species|ray|DHV||Honeycomb stingray||||Pastenague indienne|Heuningkoekpylstert
206458|Hipposcarus|Genus|parrotfish
219090|Hipposcarus harid|Species|parrotfish|HJH||Candelamoa parrotfish|Pono sungura|||Perroquet candelamoa
206437|Histiopterus|Genus|fish
218772|Histiopterus typus|Species|fish|HIT||Sailfin armourhead|Kibembere
125458|Holocentridae|Family|fish|HCZ||Squirrelfishes||||Marignans
204631|Hologymnosus|Genus|wrasse
219003|Hologymnosus annulatus|Species|wrasse|HGN||Ring wrasse||||Colombine annelée
123456|Holothuria|Genus|sea-cucumber|WBX
210874|Holothuria (Microthele) fuscogilva|Species|sea-cucumber|HFF|732234:Holothuria fuscogilva|White teatfish||||Holothurie blanche à mamelles
125185|Holothuria (Thymiosycia) impatiens|Species|sea-cucumber|HFI|732340:Holothuria impatiens|Bottleneck sea cucumber||||Holothurie bouteille
1672768|Holothuria atra|Species|sea-cucumber|HFA||Lollyfish
1672772|Holothuria nobilis|Species|sea-cucumber|HFN||Black teatfish||||Holothurie noire à mamelles
1672770|Holothuria scabra|Species|sea-cucumber|HFC||Sandfish
731943|Holothuriidae|Family|sea-cucumber|JEY
123083|Holothuroidea|Class|sea-cucumber|CUX||Sea cucumbers|Jongoo bahari|Zanga|Holotúria|Bèches-de-mer
383045|Hoplometopus holthuisi|Species|lobster|EMH|382836:Enoplometopus holthuisi|Bullseye reef lobster
204637|Hymenocera|Genus|prawn
210554|Hymenocera picta|Species|prawn|YMP||Painted harlequin shrimp
204813|Hypoatherina|Genus|anchovy
217884|Hypoatherina barnesi|Species|anchovy|HYO||Barnes' silverside||||Athérine de Barnes
217883|Hypoatherina temminckii|Species|anchovy|FQB||Samoan silverside||||Athérine samoan
206557|Hypogaleus|Genus|shark
220020|Hypogaleus hyugaensis|Species|shark|THH||Blacktipe tope||||Requin-hâ élégant|Kleiner sopvinhaai
125696|Hyporhamphus|Genus|halfbeak|FDP
213170|Hyporhamphus affinis|Species|halfbeak|HHA||Tropical halfbeak||||Demi-bec tropical
213175|Hyporhamphus dussumieri|Species|halfbeak|KXU||Dussumier's halfbeak
296855|Hyporthodus|Genus|grouper
1803577|Hyporthodus chabaudi|Species|grouper|EWZ|218226:Epinephelus chabaudi|Moustache grouper||||Mérou moustache
206311|Iniistius|Genus|wrasse
219004|Iniistius pavo|Species|wrasse|ILG||Peacock wrasse||||Rason paon
312553|Iniistius pentadactylus|Species|wrasse|IHJ||Fivefinger wrasse||||Rason ocellé
203946|Istiompax|Genus|billfish
712905|Istiompax indica|Species|billfish|BLM|219728:Makaira indica|Black marlin|Samsuri|||Makaire noir|Swartmarlyn
125539|Istiophoridae|Family|billfish|BIL||Marlins,sailfishes,etc.|Samsuri||Marlim ou veleiro|Makaires,marlins,voiliers
126012|Istiophorus|Genus|billfish
158812|Istiophorus platypterus|Species|billfish|SFA||Indo-Pacific sailfish|Sulisuli|||Voilier indo-pacifique|Seilvis
105743|Isurus|Genus|shark|MAK||Mako sharks||||Taupes
105839|Isurus oxyrinchus|Species|shark|SMA||Shortfin mako||||Taupe bleue|Kortvin-mako
246321|Jasus|Genus|lobster|JSX||Rock lobsters||||Langoustes Jasus
246322|Jasus lalandii|Species|lobster|LBC||Cape rock lobster||||Langouste du Cap|Weskuskreef
159317|Johnius|Genus|kob|JOX
218638|Johnius amblycephalus|Species|kob|JOA||Bearded croaker
276099|Johnius belangerii|Species|kob|JOB||Belanger's croaker
367241|Johnius dussumieri|Species|kob|JOU||Sin croaker|||Macujana
293678|Kajikia|Genus|billfish
712907|Kajikia audax|Species|billfish|MLS|219733:Tetrapturus audax|Striped marlin||||Marlin rayé|Gestreepte marlyn
126059|Katsuwonus|Genus|tuna
127018|Katsuwonus pelamis|Species|tuna|SKJ||Skipjack tuna||||Listao|Pensstreep-tuna
1398872|Kraussillichirus kraussi|Species|prawn|ISK||Pink ghost shrimp
125540|Kyphosidae|Family|seabream|KYX||Sea chubs||||Calicagères
126015|Kyphosus|Genus|seabream|KYP||Kyphosus sea chubs||||Kyphosus calicagères
218707|Kyphosus bigibbus|Species|seabream|KYB||Brown chub|Kufi safari||||Grys vetsak
218708|Kyphosus cinerascens|Species|seabream|KYC||Blue sea chub||||Calicagère bleue
218706|Kyphosus vaigiensis|Species|seabream|KYV||Brassy chub|Kufi|||Saupe grise à lignes jaunes|Brons vetsak
206228|Labrichthys|Genus|wrasse
219013|Labrichthys unilineatus|Species|wrasse|BJU||Tubelip wrasse
125541|Labridae|Family|wrasse|WRA||Wrasses, hogfishes||||Pourceaux, donzelles
206172|Labroides|Genus|wrasse
219014|Labroides dimidiatus|Species|wrasse|LID||Bluestreak cleaner wrasse|||||Bloustreep-skoonmakertjie
205260|Lactoria|Genus|fish
219902|Lactoria fornasini|Species|fish|||Thornback cowfish
126240|Lagocephalus|Genus|fish|LFX
219955|Lagocephalus inermis|Species|fish|KZQ||Smooth blaasop
205790|Lambis|Genus|gastropod|BPX
211096|Lambis lambis|Species|gastropod|BQA||Common spider conch||||Ptérocère commun
105702|Lamnidae|Family|shark|MSK||Mackerel sharks,porbeagles||||Requins taupe
205486|Latimeria|Genus|fish
217438|Latimeria chalumnae|Species|fish|CLC||Coelacanth|||||Selakant
178651|Latimeriidae|Family|fish
125542|Leiognathidae|Family|mojarra|PON||Ponyfishes||||Sapsap
126026|Leiognathus|Genus|mojarra|POY||Ponyfishes||||Sapsap
303762|Leiognathus equula|Species|mojarra|LGE|218459:Leiognathus equulus|Common ponyfish||||Sapsap commun|Slymvis
220293|Lepidochelys olivacea|Species|turtle|LKV||Olive ridley turtle||||Tortue olivatre
206627|Leptoscarus|Genus|parrotfish
219091|Leptoscarus vaigiensis|Species|parrotfish|LOV||Marbled parrotfish|Pono|||Perroquet marbré|Marmer-papegaaivis
151458|Lethrinidae|Family|emperor|EMP||Emperors|Changu||Ladrão|Empereurs
206059|Lethrinus|Genus|emperor|LZX|||Changu
212064|Lethrinus borbonicus|Species|emperor|LBW||Snubnose emperor|Changu
212073|Lethrinus conchyliatus|Species|emperor|JBO||Redaxil emperor|Changu ndomo|||Empereur gueule de vin
212082|Lethrinus crocineus|Species|emperor|ICZ||Yellowtail emperor||||Empereur à queue jaune|Geelvin-keiser
212072|Lethrinus enigmaticus|Species|emperor|LTE||Blackeye emperor|Changu
212066|Lethrinus erythracanthus|Species|emperor|LXE||Orange-spotted emperor|Changu|||Empereur capitaine
212078|Lethrinus genivittatus|Species|emperor|IDW||Longspine emperor|Changu mstari
212063|Lethrinus harak|Species|emperor|LTK||Thumbprint emperor|Mchakufa|Mandriantohogno|Pedra|Empereur Saint Pierre|Swartkol-keiser
212061|Lethrinus lentjan|Species|emperor|LTS||Pink ear emperor|Changu|Menaheliky||Empereur lentille
212075|Lethrinus mahsena|Species|emperor|LTQ||Sky emperor|Changu|||Empereur mahsena|Hemel-keiser
212071|Lethrinus microdon|Species|emperor|LEN||Smalltooth emperor|Changu domo|||Empereur tridents
212062|Lethrinus miniatus|Species|emperor|LHI||Trumpet emperor||||Gueule rouge
212081|Lethrinus nebulosus|Species|emperor|LHN||Spangled emperor|Changu|Ambitsy|Namanquela|Empereur moris|Bloukeiser
212085|Lethrinus obsoletus|Species|emperor|LWO||Orange-striped emperor|Changu|Ambitsy||Empereur à bandes oranges|Oranjestreep-keiser
212069|Lethrinus olivaceus|Species|emperor|LHO||Longface emperor|Changu|Ambitry lava vava||Capitaine gueule longue
212059|Lethrinus reticulatus|Species|emperor|LHR||Red snout emperor
212077|Lethrinus rubrioperculatus|Species|emperor|LHB||Spotcheek emperor|Changu|||Empereur honteux
212076|Lethrinus variegatus|Species|emperor|LHV||Slender emperor|Changu||||Bont keiser
212079|Lethrinus xanthochilus|Species|emperor|LXN||Yellowlip emperor|Changu|||Empereur bec-de-cane
125939|Lichia|Genus|trevally
126810|Lichia amia|Species|trevally|LEE||Leerfish||||Liche|Leervis
159229|Liopropoma|Genus|grouper
218258|Liopropoma africanum|Species|grouper|LFU||African basslet
126077|Lithognathus|Genus|seabream|STW||Steenbrasses||||Marbrés
218604|Lithognathus lithognathus|Species|seabream|SNW||White steenbras||||Marbré du Cap|Witsteenbras
127055|Lithognathus mormyrus|Species|seabream|SSB||Sand steenbras||||Marbré|Sandsteenbras
126027|Lobotes|Genus|fish
125543|Lobotidae|Family|fish|LXH||Tripletails||||Croupias
11734|Loliginidae|Family|squid|SQZ||Inshore squids|Ngisi|Angisy|Lula|Calmars côtiers|Inkvis||Ingwane
138139|Loligo|Genus|squid|SQC||Common squids||||Calmars Loligo
220316|Loligo reynaudii|Species|squid|CHO||Cape Hope squid||||Calmar du Cap|Tjokka
217355|Loxodon macrorhinus|Species|shark|CLD||Sliteye shark||||Requin sagrin|Sleetooghaai
151453|Lutjanidae|Family|snapper|SNX||Snappers, jobfishes|Tembo||Pargo|Lutianidés
159791|Lutjanus|Genus|snapper|SNA||Snappers||||Vivaneaux
218498|Lutjanus argentimaculatus|Species|snapper|RES||Mangrove red snapper|Kiunga|||Vivaneau des mangroves|Rivier-snapper
218484|Lutjanus bengalensis|Species|snapper|QIT||Bengal snapper|||Pargo de Bengala|Vivaneau du Bengale
218479|Lutjanus bohar|Species|snapper|LJB||Two-spot red snapper|Changu mwekundu||Pargo de manchas|Vivaneau chien rouge|Tweekol-snapper
276527|Lutjanus boutton|Species|snapper
159795|Lutjanus campechanus|Species|snapper|SNR||Northern red snapper||||Vivaneau campèche
276528|Lutjanus carponotatus|Species|snapper
218489|Lutjanus ehrenbergii|Species|snapper|LWE||Blackspot snapper||||Vivaneau encrier
276534|Lutjanus erythropterus|Species|snapper|LJT||Crimson snapper||Tsivarivaragna||Vivaneau cramoisi
218490|Lutjanus fulviflamma|Species|snapper|LJF||Dory snapper|Tembo|Karangamena||Vivaneau gibelot|Dorie-snapper
218475|Lutjanus fulvus|Species|snapper|LJV||Blacktail snapper||||Vivaneau queue noire
218480|Lutjanus gibbus|Species|snapper|LJG||Humpback red snapper|Numba||Vermelhão|Vivaneau pagaie|Boggel-snapper
218496|Lutjanus johnii|Species|snapper|LJH||John's snapper||||Vivaneau ziebelo
218482|Lutjanus kasmira|Species|snapper|LVK||Common bluestripe snapper|Tembo|Karangamisoritry||Vivaneau à raies bleues|Blouband snapper
218485|Lutjanus lemniscatus|Species|snapper|LWL||Yellowstreaked snapper||||Vivaneau à raies jaunes
218495|Lutjanus lutjanus|Species|snapper|LJL||Bigeye snapper|||Pargo|Vivaneau gros yeux
218474|Lutjanus monostigma|Species|snapper|LJK||One-spot snapper||||Vivaneau églefin|Eenkol-snapper
218476|Lutjanus notatus|Species|snapper|QKU||Bluestriped snapper|||||Bloustreep-snapper
218497|Lutjanus quinquelineatus|Species|snapper|LWQ||Five-lined snapper||||Vivaneau à cinq bandes
218494|Lutjanus rivulatus|Species|snapper|LUV||Blubberlip snapper|Changu|||Vivaneau maori|Gespikkelde snapper
218473|Lutjanus russellii|Species|snapper|SNU|218486:Lutjanus russelli|Russell's snapper|Chembeu|||Vivaneau hublot|Russell se snapper
218487|Lutjanus sanguineus|Species|snapper|LZJ||Humphead snapper||||Vivaneau têtu|Bloed-snapper
218499|Lutjanus sebae|Species|snapper|LUB||Emperor red snapper|Fwatundu|||Vivaneau bourgeois|Keiser-snapper
159800|Lutjanus synagris|Species|snapper|SNL||Lane snapper||||Vivaneau gazou
218483|Lutjanus vitta|Species|snapper|LUJ||Brownstripe red snapper||||Vivaneau à bande brune
106992|Lysmata|Genus|prawn
241289|Lysmata amboinensis|Species|prawn|YSN||Common cleaner shrimp
883936|Lysmatidae|Family|prawn
206707|Macolor|Genus|snapper
218501|Macolor niger|Species|snapper|MLN||Black and white snapper|Changu|||Vivaneau plat|Swartnooi
240660|Macropetasma|Genus|prawn
240661|Macropetasma africana|Species|prawn|MPF||Swimming shrimp||||Crevette nageuse
205521|Macropharyngodon|Genus|wrasse
219032|Macropharyngodon bipartitus|Species|wrasse|MFB||Rare wrasse|||||Verdeelde lipvis
1022435|Maculabatis|Genus|ray
1042867|Maculabatis gerrardi|Species|ray|DHG|217412:Himantura gerrardi|Sharpnose stingray|||||Skerpneuspylstert
126013|Makaira|Genus|billfish|BXQ||Marlins||||Makaires
219729|Makaira mazara|Species|billfish|BLZ||Pacific blue marlin||||Makaire bleu pacifique|Pasifiese bloumarlyn
126950|Makaira nigricans|Species|billfish|BUM||Blue marlin||||Makaire bleu|Bloumarlyn
204303|Megalaspis|Genus|mackerel
218430|Megalaspis cordyla|Species|mackerel|HAS||Torpedo scad||||Comète torpille
125467|Megalopidae|Family|fish|MZO||Tarpons||||Tarpons
125726|Megalops|Genus|fish
212253|Megalops cyprinoides|Species|fish|TAI||Indo-Pacific tarpon||||Tarpon indo-pacifique
1042818|Megatrygon|Genus|ray
1042870|Megatrygon microps|Species|ray|RDP|271447:Dasyatis microps|Smalleye stingray
205415|Melichthys|Genus|triggerfish
219882|Melichthys indicus|Species|triggerfish|MLJ||Indian triggerfish
219881|Melichthys niger|Species|triggerfish|MEN||Black triggerfish||||Baliste noir
125473|Merlucciidae|Family|fish|HKZ||Merluccid hakes||||Merlus, grenadiers
125762|Merluccius|Genus|fish|HKX||Hakes||||Merlus
217746|Merluccius capensis|Species|fish|HKK||Shallow-water Cape hake||||Merlu côtier du Cap|Stokvis
217745|Merluccius paradoxus|Species|fish|HKO||Deep-water Cape hake||||Merlu du large du Cap|Diepwater stokvis
106818|Metapenaeus|Genus|prawn|MET||Metapenaeus shrimps||||Crevettes Metapenaeus
107107|Metapenaeus monoceros|Species|prawn|MPN||Speckled shrimp||||Crevette mouchetée
585386|Mierspenaeopsis sculptilis|Species|prawn|NAP|210410:Parapenaeopsis sculptilis|Rainbow shrimp||||Crevette arc-en-ciel
105756|Mobula|Genus|ray|RMV||Mantas, devil rays
1042871|Mobula alfredi|Species|ray|RMA|298794:Manta alfredi
1026118|Mobula birostris|Species|ray|RMB|105857:Manta birostris|Giant manta||||Mante géante|Manta
217436|Mobula kuhlii|Species|ray|RMK||Shortfin devil ray||||Petit diable
105858|Mobula mobular|Species|ray|RMM||Devil fish
196070|Mobulidae|Family|ray|MAN||Mantas, devil rays||||Mantes, diables de mer
125610|Monacanthidae|Family|triggerfish|FFX||Filefishes, leatherjackets||||Poissons-bourses
151469|Monodactylidae|Family|fish
205604|Monodactylus|Genus|fish
218695|Monodactylus argenteus|Species|fish|MOU||Silver moony|Chembeu|||Lune d'argent|Natalse maanskynvis
206935|Monotaxis|Genus|emperor|XIS|||Changu
218584|Monotaxis grandoculis|Species|emperor|MXG||Humpnose big-eye bream|Changu macho|||Empereur bossu
126032|Mugil|Genus|mullet|MGS
126983|Mugil cephalus|Species|mullet|MUF||Flathead grey mullet|Mkizi||Tainha|Mulet à grosse tête|Platkopharder
125546|Mugilidae|Family|mullet|MUL||Mullets|Mkizi|Zompona|Tainha|Mulets
125547|Mullidae|Family|goatfish|MUM||Goatfishes, red mullets|Mkundaji|Mondrazy|Salmonete|Rougets
205210|Mulloidichthys|Genus|goatfish
277990|Mulloidichthys dentatus|Species|goatfish|QIY||Mexican goatfish||||Capucin mexicain
218647|Mulloidichthys flavolineatus|Species|goatfish|MUV||Yellowstripe goatfish|Mkundaji|||Capucin à bande jaune|Geelstreep-bokvis
218648|Mulloidichthys vanicolensis|Species|goatfish|YJG||Yellowfin goatfish|Mkundaji|||Capucin de Vanicolo|Vlam-bokvis
125430|Muraenesocidae|Family|eel|IKX
125633|Muraenesox|Genus|eel|PCX||Pike-congers||||Murénésoces
220037|Muraenesox bagio|Species|eel|DDP||Common pike conger||||Morénésoce commun
125431|Muraenidae|Family|eel|MUI||Morays eels|Mkunga|||Murènes|Bontpalings
148|Muricidae|Family|gastropod|JLX||Murex shells||||Murex
105732|Mustelus|Genus|shark|SDV||Smooth-hounds||||Émissoles
214561|Mustelus manazo|Species|shark|MTZ||Starspotted smooth-hound||||Émissole étoilée
214558|Mustelus mosis|Species|shark|MTM||Arabian smooth-hound||||Émissole d'Arabie|Hardeneus-hondhaai
105822|Mustelus mustelus|Species|shark|SMD||Smooth-hound||||Émissole lisse|Hondhaai
105823|Mustelus punctulatus|Species|shark|MPT||Blackspotted smooth-hound||||Émissole pointilée
126069|Mycteroperca|Genus|grouper|GPB||Brazilian groupers||||Badèches
159231|Mycteroperca bonaci|Species|grouper|MAB||Black grouper||||Badèche bonaci
273878|Mycteroperca interstitialis|Species|grouper|MKN||Yellowmouth grouper||||Badèche gueule jaune
105710|Myliobatidae|Family|ray|EAG||Eagle rays||||Aigles de mer
105757|Myliobatis|Genus|ray|MWX
105860|Myliobatis aquila|Species|ray|MYL||Common eagle ray||||Aigle commun|Arendrog
159383|Myripristis|Genus|fish|YDX||Soldierfishes|Kijame
217927|Myripristis berndti|Species|fish|YJW||Blotcheye soldierfish|Sharifu|||Marignan à oeillères
217922|Myripristis botche|Species|fish|YJR||Blacktip soldierfish|Kijame|||Marignan poklé
217928|Myripristis hexagona|Species|fish|YKB||Doubletooth soldierfish
211|Mytilidae|Family|bivalve|MSX||Sea mussels||||Moules
138228|Mytilus|Genus|bivalve|MYV||Mytilus mussels||||Moules Mytilus
140481|Mytilus galloprovincialis|Species|bivalve|MSM||Mediterranean mussel||||Moule méditerranéenne|Mediterreense mossel
205230|Naso|Genus|surgeonfish|ZNA||Unicornfishes|Puju|||Poissons-licornes
219673|Naso annulatus|Species|surgeonfish|NBH||Whitemargin unicornfish|Puju
219664|Naso brachycentron|Species|surgeonfish|FNA||Humpback unicornfish|Puju|||Nason bossu|Boggel-eenhoringvis
219671|Naso brevirostris|Species|surgeonfish|NAB||Spotted unicornfish|Togoo||||Gespikkelde eenhoringvis
219666|Naso fageni|Species|surgeonfish||||Togoo
219667|Naso hexacanthus|Species|surgeonfish|QJR||Sleek unicornfish|Puju|||Nason lisse
219665|Naso lituratus|Species|surgeonfish|NAI||Orangespine unicornfish|Puju|||Nason à éperons oranges
219670|Naso thynnoides|Species|surgeonfish|||Oneknife unicornfish|Kuranzi
219675|Naso tuberosus|Species|surgeonfish|||Humpnose unicornfish|Sange
219668|Naso unicornis|Species|surgeonfish|NAS||Bluespine unicornfish|Puju|Fiatandroko||Nason à éperons bleus
219672|Naso vlamingii|Species|surgeonfish|NIQ||Bignose unicornfish
204604|Nebrius|Genus|shark
220030|Nebrius ferrugineus|Species|shark|ORZ||Tawny nurse shark|Papa wa usingizi|||Requin nourrice fauve
105721|Negaprion|Genus|shark
217356|Negaprion acutidens|Species|shark|NGA||Sicklefin lemon shark||||Requin limon faucille
105800|Negaprion brevirostris|Species|shark|NGB||Lemon shark||||Requin citron
151459|Nemipteridae|Family|snapper|THD||Threadfin and dwarf breams||||Cohanas, mamilas
205457|Nemipterus|Genus|snapper|THB||Threadfin breams||||Cohanas
218515|Nemipterus japonicus|Species|snapper|NNJ||Japanese threadfin bream|Koana|||Cohana japonaise
206346|Neoglyphidodon|Genus|fish
218833|Neoglyphidodon melas|Species|fish
205511|Neoscorpis|Genus|seabream
218709|Neoscorpis lithophilus|Species|seabream|NSH||Stone-bream|||||Stinkvis
397897|Neotrygon|Genus|ray
398330|Neotrygon kuhlii|Species|ray|RDK|212245:Dasyatis kuhlii|Blue-spotted stingray||||Pastenague à points bleus
270028|Netuma|Genus|catfish
281745|Netuma thalassina|Species|catfish|AUX||Giant catfish|Hongwe|||Mâchoiron titan
204932|Notorynchus|Genus|shark
217628|Notorynchus cepedianus|Species|shark|NTC||Broadnose sevengill shark||||Platnez|Platneus-sewekiefhaai
204252|Novaculichthys|Genus|wrasse
219035|Novaculichthys taeniourus|Species|wrasse|||Rockmover wrasse|Pono kasiki||||Rotsskuiwer-lipvis
593552|Novaculoides|Genus|wrasse
593553|Novaculoides macrolepidotus|Species|wrasse|NVM|219034:Novaculichthys macrolepidotus|Seagrass wrasse
11782|Octopodidae|Family|octopus|OCT||Octopuses|Pweza|Horita|Polvo|Pieuvres, poulpes|Seekat|Ingwane|I-okthophasi
138268|Octopus|Genus|octopus|OCZ||Octopuses||||Poulpes
210788|Octopus cyanea|Species|octopus|OQC||Big blue octopus|Pweza|Orita||Gros poulpe bleu
140605|Octopus vulgaris|Species|octopus|OCC||Common octopus||||Pieuvre|Seekat|Ingwane|I-okthophasi
105704|Odontaspididae|Family|shark|OWW||Sand tiger sharks||||Requins de sable
206560|Odonus|Genus|triggerfish
219883|Odonus niger|Species|triggerfish|ONI||Red-toothed triggerfish||||Baliste dents rouges
125505|Ophidiidae|Family|fish|OPH||Cusk-eels, brotulas||||Abadèches, brotules
151474|Oplegnathidae|Family|fish
205024|Oplegnathus|Genus|fish|OJX
218776|Oplegnathus conwayi|Species|fish|QUP||Cape knifejaw|||||Kaapse kraaibek
1042878|Osteomugil|Genus|mullet
1042879|Osteomugil cunnesius|Species|mullet|VMC|309761:Moolgarda cunnesius;218903:Valamugil cunnesius|Longarm mullet|||||Langarm-harder
1043470|Osteomugil engeli|Species|mullet
1509482|Osteomugil speigleri|Species|mullet|VMP|278820:Valamugil speigleri|Speigler's mullet
125611|Ostraciidae|Family|fish|BXF||Boxfishes||||Coffres
206484|Ostracion|Genus|fish
403462|Ostracion cubicum|Species|fish|OTJ|219911:Ostracion cubicus|Yellow boxfish|Fufu||||Koffervis
219905|Ostracion meleagris|Species|fish|||Whitespotted boxfish|Fute
215|Ostreidae|Family|bivalve|OST||Flat and cupped oysters|Chaza|Zoity|Ostra|Huîtres plates et creuses|Oester
205008|Otolithes|Genus|kob
218641|Otolithes ruber|Species|kob|LKR||Tigertooth croaker|||Corvina|Grande verrue tigre|Snapperkob
158433|Ovalipes|Genus|crab
877516|Ovalipidae|Family|crab
205227|Oxycheilinus|Genus|wrasse
219037|Oxycheilinus arenatus|Species|wrasse|OXE||Speckled maori wrasse
219039|Oxycheilinus bimaculatus|Species|wrasse|||Twospot wrasse|Stefua
277996|Oxycheilinus digramma|Species|wrasse|OVJ||Cheeklined wrasse||||Vieille barbe noire|Streepwang-lipvis
204081|Oxyporhamphus|Genus|halfbeak
217871|Oxyporhamphus micropterus|Species|halfbeak|OXG||Atlantic smallwing flyingfish||||Demi-bec à aile longue
205784|Pachymetopon|Genus|seabream|CPP||||||Hotentots
218606|Pachymetopon aeneum|Species|seabream|HOT
218607|Pachymetopon blochii|Species|seabream|HOB||Cape bream|||||Kaapse seebrasem
218608|Pachymetopon grande|Species|seabream|YTG||Bronze seabream|||||Bronsbrasem
126079|Pagellus|Genus|seabream|PAX||Pandoras||||Pageots
218610|Pagellus natalensis|Species|seabream|QVO||Natal pandora||||Pageot du Natal|Rooitjortjor
107032|Palaemon|Genus|prawn|QPX||Palaemon shrimps||||Bouquets Palaemon
220149|Palaemon concinnus|Species|prawn|MOZ||Mangrove prawn||||Bouquet mangrove
106788|Palaemonidae|Family|prawn|PAL||Palaemonid shrimps||||Crevettes palémonides
106794|Palinuridae|Family|lobster|VLO||Spiny lobsters|Kamba||Lagosta|Langoustes diverses|Kreef
107059|Palinurus|Genus|lobster|CRW||Palinurid spiny lobsters||||Langoustes Palinurus
210074|Palinurus gilchristi|Species|lobster|SLS||Southern spiny lobster||||Langouste du Sud
204971|Palinustus|Genus|lobster
210352|Palinustus unicornutus|Species|lobster|INC||Unicorn blunthorn lobster||||Langouste unicorne
107060|Panulirus|Genus|lobster|SLV||Tropical spiny lobsters|Kamba koche|Oratsimba||Langoustes tropicales
210355|Panulirus homarus|Species|lobster|LOK||Scalloped spiny lobster|Kamba windu|||Langouste festonnée|Ooskuskreef|Ikolofishi|Isikhuphashe
210354|Panulirus longipes|Species|lobster|LOJ||Longlegged spiny lobster||||Langouste diablotin
107706|Panulirus ornatus|Species|lobster|NUR||Ornate spiny lobster|Kamba koche|||Langouste ornée
210358|Panulirus penicillatus|Species|lobster|NUP||Pronghorn spiny lobster|Kamba simba|||Langouste fourchette
210359|Panulirus versicolor|Species|lobster|NUV||Painted spiny lobster|Kamba kololo|||Langouste barriolée
205023|Papilloculiceps|Genus|fish
218145|Papilloculiceps longiceps|Species|fish|PEJ||Tentacled flathead|||||Madagaskar-platkop
206169|Paracaesio|Genus|snapper
218503|Paracaesio sordida|Species|snapper|FKW||Dirty ordure snapper||||Vivanette bleu
205264|Paracanthurus|Genus|surgeonfish
219676|Paracanthurus hepatus|Species|surgeonfish|NUH||Palette surgeonfish|Ngudu||||Palet-doktervis
105724|Paragaleus|Genus|shark
220025|Paragaleus leucolomatus|Species|shark|HEC||Whitetip weasel shark
154168|Paralichthyidae|Family|flatfish
205094|Paraluteres|Genus|triggerfish
220065|Paraluteres prionurus|Species|triggerfish|RRP||False puffer|||||Swartsaal-nabootser
270239|Paranthias|Genus|grouper
282084|Paranthias furcifer|Species|grouper|TIF||Creole-fish||||Badèche créole
204092|Parastromateus|Genus|trevally
218431|Parastromateus niger|Species|trevally|POB||Black pomfret||||Castagnoline noire
204915|Parupeneus|Genus|goatfish|RPX|||Mkundaji
218660|Parupeneus barberinus|Species|goatfish|RFP||Dash-and-dot goatfish|Mkundaji|||Rouget-barbet barberin|Streepkol-bokvis
218661|Parupeneus ciliatus|Species|goatfish|QZI||Whitesaddle goatfish
218665|Parupeneus cyclostomus|Species|goatfish|RPY||Gold-saddle goatfish|Mkundaji|||Rouget-barbet doré
474979|Parupeneus fraserorum|Species|goatfish|||||Mondrazy
218657|Parupeneus heptacanthus|Species|goatfish|RQF||Cinnabar goatfish|Mkundaji|||Rouget-barbet cinnabare|Rooikol-bokvis
218658|Parupeneus indicus|Species|goatfish|RFQ||Indian goatfish|Mkundaji|||Rouget-barbet indien|Indiese bokvis
277817|Parupeneus macronemus|Species|goatfish|RPO|218659:Parupeneus macronema|Long-barbel goatfish|Mkundaji|||Rouget-barbet bandeau
218656|Parupeneus pleurostigma|Species|goatfish|RPL||Sidespot goatfish||||Rouget-barbet pastille
218664|Parupeneus rubescens|Species|goatfish|QZH||Rosy goatfish|Mkundaji|||Rouget-barbet sellé|Swartsaalbokvis
277826|Parupeneus trifasciatus|Species|goatfish|RPB||Doublebar goatfish||||Rouget-barbet double-tache
205568|Pastinachus|Genus|ray
217419|Pastinachus sephen|Species|ray|DYP||Cowtail stingray|Taa usinga|||Pastenague plumetée
113|Patellidae|Family|gastropod|||Limpet|||||Klipmossel
1042821|Pateobatis|Genus|ray
1043416|Pateobatis fai|Species|ray|DHF|271457:Himantura fai|Pink whipray||Makoba||Raie fouet
1043418|Pateobatis jenkinsii|Species|ray|DHJ|217415:Himantura jenkinsii|Jenkins whipray|||||Draak-pylstert
204395|Pellona|Genus|sardine
212279|Pellona ditchela|Species|sardine|PEO||Indian pellona||||Alose-écaille indienne
151460|Pempheridae|Family|fish
204125|Pempheris|Genus|fish|FPH||Sweepers
218704|Pempheris adusta|Species|fish||||Tafi
106727|Penaeidae|Family|prawn|PEZ||Penaeid shrimps|Uduvi|Makamba|Camarão|Crevettes pénéidés|Garnaal|Inqonci|Imfanzi
106821|Penaeopsis|Genus|prawn
210383|Penaeopsis balssi|Species|prawn|NIA||Scythe shrimp||||Crevette fausse
106822|Penaeus|Genus|prawn|PEN||Penaeus shrimps||||Crevettes Penaeus
1809237|Penaeus (Eopenaeus) semisulcatus|Species|prawn|TIP|107112:Penaeus semisulcatus|Green tiger prawn||||Crevette tigrée verte
1809203|Penaeus (Fenneropenaeus) indicus|Species|prawn|PNI|210375:Penaeus indicus|Indian white prawn||||Crevette blanche des Indes
1809214|Penaeus (Marsupenaeus) japonicus|Species|prawn|KUP|210371:Penaeus japonicus|Kuruma prawn||||Crevette kuruma
1809193|Penaeus (Penaeus) monodon|Species|prawn|GIT|210378:Penaeus monodon|Giant tiger prawn|Kamba mti|||Crevette géante tigrée
151472|Pentacerotidae|Family|fish|QPJ||Armorheads
826579|Pentanchidae|Family|shark
138229|Perna|Genus|bivalve|XMS||Perna mussels||||Moules Perna
140483|Perna perna|Species|bivalve|MSL||South American rock mussel||||Moule de roche sudaméricaine|Bruinmossel|Imbaza|Imbaza
206008|Petalichthys|Genus|needlefish
217875|Petalichthys capensis|Species|needlefish|PTW||Cape needlefish|||||Kaapse naaldvis
204524|Petrus|Genus|seabream
218611|Petrus rupestris|Species|seabream|RER||Red steenbras||||Denté du Cap|Rooisteenbras
1776|Pinnidae|Family|bivalve|||Pen shell||Tsilatsilaka||Jambonneau
1043421|Planiliza|Genus|mullet
1043423|Planiliza alata|Species|mullet|IDY|218880:Liza alata|Diamond mullet|Mbinini|||Mulet diamant
1509599|Planiliza haematocheilus|Species|mullet|SOY||So-iny (redlip) mullet||||Mulet so-iny
1043424|Planiliza macrolepis|Species|mullet|LZM||Largescale mullet||||Mulet à grandes écailles
1509596|Planiliza melinoptera|Species|mullet|QPE|303795:Chelon melinopterus|Otomebora mullet||||Mulet otomebora
1509587|Planiliza persica|Species|mullet|MPK|303797:Chelon persicus;273644:Liza persicus|Persian mullet
203909|Platax|Genus|fish|BAT||Batfishes||||Poules d'eau
218711|Platax orbicularis|Species|fish|LXR||Orbicular batfish|Kivigwi|||Poule d'eau
218710|Platax teira|Species|fish|BAO||Longfin batfish|Shana|||Platax à longues nageoires|Langvin-vlermuisvis
125689|Platybelone|Genus|needlefish
126377|Platybelone argalus|Species|needlefish|PTA||Keeltail needlefish||||Orphie carénée
1592404|Platybelone platyura|Species|needlefish||||Mgenda
1802006|Platycaranx chrysophrys|Species|trevally|NGH|218396:Carangoides chrysophrys|Longnose trevally||||Carangue tapir
1802012|Platycaranx malabaricus|Species|trevally|NGS|218397:Carangoides malabaricus|Malabar trevally|||Xereu|Carangue monique
125593|Platycephalidae|Family|fish|FLH||Flatheads||||Platycéphalidés
126166|Platycephalus|Genus|fish
127234|Platycephalus indicus|Species|fish|FLI||Bartail flathead||||Platycéphale indien
126010|Plectorhinchus|Genus|sweetlips|PBX||Sweetlips, rubberlips|Fute|Angarera|Huahua|Gaterin
218548|Plectorhinchus albovittatus|Species|sweetlips|QRI||Two-striped sweetlips
218541|Plectorhinchus chubbi|Species|sweetlips|IJI||Dusky rubberlip|Fute|||Diagramme sombre|Donker rubberlip
273485|Plectorhinchus cinctus|Species|sweetlips|PNH||Crescent sweetlips
218549|Plectorhinchus flavomaculatus|Species|sweetlips|PFV||Lemonfish|Fute|||Diagramme citron|Lemmetjievis
218552|Plectorhinchus gaterinus|Species|sweetlips|GQT||Blackspotted rubberlip|Mlea|Tsimitsao||Diagramme moucheté
218539|Plectorhinchus gibbosus|Species|sweetlips|IEW||Harry hotlips|Fute|Tsimitsao||Diagramme noir
273489|Plectorhinchus lineatus|Species|sweetlips|IEY||Yellowbanded sweetlips|Fute|||Gaterin à bandes diagonales
218555|Plectorhinchus picus|Species|sweetlips|||Painted sweetlip|Shororo
218553|Plectorhinchus plagiodesmus|Species|sweetlips|||Barred rubberlip
218554|Plectorhinchus playfairi|Species|sweetlips|GQW||Whitebarred rubberlip|Fute mraba|||Diagramme rayons de soleil|Witbalk-rubberlip
218551|Plectorhinchus schotaf|Species|sweetlips|PKF||Minstrel sweetlips|Fute|||Diagramme ménestrel
218556|Plectorhinchus sordidus|Species|sweetlips|GQD||Sordid rubberlip|Fute|||Diagramme à lèvres rouges
218545|Plectorhinchus vittatus|Species|sweetlips|GQV|218550:Plectorhinchus orientalis|Oriental sweetlips|Fute mlea|||Diagramme oriental
205015|Plectropomus|Genus|grouper|IWX||Coralgroupers
218263|Plectropomus areolatus|Species|grouper|EME||Squaretail coralgrouper||||Mérou queue carrée
218260|Plectropomus laevis|Species|grouper|EML||Blacksaddled coralgrouper||||Mérou sellé
218261|Plectropomus leopardus|Species|grouper|EMO||Leopard coralgrouper||||Saumonée léopard
218265|Plectropomus pessuliferus|Species|grouper|EMU||Roving coralgrouper||||Mérou-loche vagabonde
218268|Plectropomus punctatus|Species|grouper|EMN||Marbled coralgrouper||||Mérou pointillé|Marmer-luiperdkabeljou
10331|Pleuronectiformes|Order|flatfish|FLX||Flatfishes||||Poissons plats
270460|Plicofollis|Genus|catfish
282297|Plicofollis dussumieri|Species|catfish|AUD|214566:Arius dussumieri|Blacktip sea catfish
205557|Pliotrema|Genus|shark
217372|Pliotrema warreni|Species|shark|PPW||Sixgill sawshark||||Requin scie flutien
154425|Plotosidae|Family|catfish|||Eel catfish|Mtonzi
206186|Plotosus|Genus|catfish|CAE||Eeltail catfishes||||Balibots
278694|Plotosus canius|Species|catfish|PUN||Gray eel-catfish|Mtonzi
217660|Plotosus limbatus|Species|catfish|POJ||Darkfin eel catfish
217659|Plotosus lineatus|Species|catfish|PII||Striped eel catfish|Mtonzi||||Streep-baberpaling
217656|Plotosus nkunga|Species|catfish|PNK||Stinging eel catfish|||||Baberpaling
204692|Polyamblyodon|Genus|seabream
218613|Polyamblyodon germanum|Species|seabream|OYE||German seabream|||||Duitser
218612|Polyamblyodon gibbosum|Species|seabream|QDL||Knife-back seabream||||Sar couteau|Kristie
205959|Polysteganus|Genus|seabream|PLY||Polystegan seabreams||||Dentés polystéganes
218614|Polysteganus coeruleopunctatus|Species|seabream|SBU||Blueskin seabream||||Denté à points bleus|Blouvel
218616|Polysteganus praeorbitalis|Species|seabream|SCM||Scotsman seabream||||Denté du Natal|Skotsman
218617|Polysteganus undulosus|Species|seabream|SEV||Seventyfour seabream||||Denté maculé|Vier-en-Sewentig
151470|Pomacanthidae|Family|fish|ANW||Angelfishes||||Demoiselles|Engelvis
159286|Pomacanthus|Genus|fish
220006|Pomacanthus chrysurus|Species|fish|||Earspot angelfish|Zebra kipepeo
220001|Pomacanthus imperator|Species|fish|OAI||Emperor angelfish|Soya|||Poisson ange impérial|Keiserengelvis
220003|Pomacanthus semicirculatus|Species|fish|QFI||Semicircle angelfish|Jame|||Poisson ange bleu|Halfsirkel-engelvis
125553|Pomacentridae|Family|fish|DSF||Damselfishes||||Chauffets et sergeants
126011|Pomadasys|Genus|sweetlips|BGX
218570|Pomadasys argenteus|Species|sweetlips|GRL||Silver grunt||||Grondeur argenté
218563|Pomadasys commersonnii|Species|sweetlips|HDH||Smallspotted grunter|Paa mamba||||Knorhaan
218558|Pomadasys furcatus|Species|sweetlips|QCY||Banded grunter||||Goret à six bandes|Grys knorder
126947|Pomadasys incisus|Species|sweetlips|BGR||Bastard grunt||||Grondeur métis
218566|Pomadasys kaakan|Species|sweetlips|KAH||Javelin grunter|||Peixe pedra|Grondeur javelot|Spies knorder
218568|Pomadasys maculatus|Species|sweetlips|PKL||Saddle grunt||||Grondeur selle|Saal-knorder
401886|Pomadasys multimaculatus|Species|sweetlips|PKT|218559:Pomadasys multimaculatum|Cock grunter|Karamamba|||Grondeur coq|Haan-knorder
218565|Pomadasys olivaceus|Species|sweetlips|PKV||Olive grunt|||||Varkie
125554|Pomatomidae|Family|fish
126046|Pomatomus|Genus|fish
151482|Pomatomus saltatrix|Species|fish|BLU||Bluefish||||Tassergal|Elf
205675|Porcostoma|Genus|seabream
218618|Porcostoma dentata|Species|seabream|OTA||Dane seabream|||||Deen
206531|Poroderma|Genus|shark
217649|Poroderma africanum|Species|shark|POU||Striped catshark||||Roussette rubanée|Streephaai
217650|Poroderma pantherinum|Species|shark|POH||Leopard catshark||||Roussette panthère|Luiperd-kathaai
106763|Portunidae|Family|crab|SWM||Swimming crabs||||Crabes, étrilles
106930|Portunus|Genus|crab|CRS||Portunus swimcrabs||||Étrilles Portunus
1061754|Portunus pelagicus|Species|crab|SCD||Blue swimming crab||||Étrille bleue
1061758|Portunus sanguinolentus|Species|crab|UNG||Threespot swimming crab
1061760|Portunus segnis|Species|crab|QSO
125555|Priacanthidae|Family|fish|PRI||Bigeyes,glasseyes,bulleyes||||Beauclaires
126049|Priacanthus|Genus|fish|BIG||Bigeyes||||Beauclaires
218360|Priacanthus hamrur|Species|fish|BWH||Moontail bullseye|Batani|||Beauclaire miroir|Sekelstert grootoog
105801|Prionace glauca|Species|shark|BSH||Blue shark||||Peau bleue|Blouhaai
105707|Pristidae|Family|ray|SAW||Sawfishes||||Poissons-scies
267009|Pristigasteridae|Family|sardine
148804|Pristiophoridae|Family|shark
159804|Pristipomoides|Genus|snapper|LWX||Jobfishes||||Colas
218511|Pristipomoides filamentosus|Species|snapper|PFM||Crimson jobfish||||Colas fil|Dagbreek-jobvis
218509|Pristipomoides sieboldii|Species|snapper|LRB||Lavender jobfish||||Colas lavande
218514|Pristipomoides zonatus|Species|snapper|LWZ||Oblique-banded snapper||||Colas bagnard|Skeweband-snapper
105750|Pristis|Genus|ray
105848|Pristis pectinata|Species|ray|RPP||Smalltooth sawfish||||Poisson-scie trident|Kleintandsaagvis
203922|Psettodes|Genus|flatfish
219788|Psettodes erumei|Species|flatfish|HAI||Indian halibut||||Turbot épineux-indien
154167|Psettodidae|Family|flatfish|HPX||Spiny turbots||||Turbots épineux
220074|Pseudalutarius nasicornis|Species|triggerfish|EDI||Rhinoceros leatherjacket|Kunju miba
206762|Pseudobalistes|Genus|triggerfish
219884|Pseudobalistes flavimarginatus|Species|triggerfish|UBV||Yellowmargin triggerfish
125941|Pseudocaranx|Genus|trevally
126812|Pseudocaranx dentex|Species|trevally|TRZ||White trevally||||Carangue dentue|Witkoningvis
205714|Pseudocheilinus|Genus|wrasse
208917|Pseudocheilinus evanidus|Species|wrasse|DCV||Striated wrasse
205670|Pseudodax|Genus|wrasse
219046|Pseudodax moluccanus|Species|wrasse|DXM||Chiseltooth wrasse||||Vieille ciseau|Beiteltand-lipvis
206415|Pseudoginglymostoma|Genus|shark
220031|Pseudoginglymostoma brevicaudatum|Species|shark|ORX|220028:Ginglymostoma brevicaudatum|Short-tail nurse shark||||Requin nourrice à queue courte
204142|Pseudorhombus|Genus|flatfish|UKX
220051|Pseudorhombus arsius|Species|flatfish|UHA||Largetooth flounder|Wayo|||Rite dentu|Groottand-botvis
105692|Pseudotriakidae|Family|shark
105726|Pseudotriakis|Genus|shark
105805|Pseudotriakis microdon|Species|shark|PTM||False catshark||||Requin à longue dorsale
126035|Pseudupeneus|Genus|goatfish
159421|Pseudupeneus maculatus|Species|goatfish|UDU||Spotted goatfish||||Rouget-barbet tacheté
1775|Pteriidae|Family|bivalve|||||Tsilatsilaka
206510|Pterocaesio|Genus|snapper|TZX
213662|Pterocaesio chrysozona|Species|snapper|TEC||Goldband fusilier||||Caesio à ceinture d'or
213658|Pterocaesio pisang|Species|snapper|TEI||Banana fusilier||||Fusilier banane
278945|Pterocaesio tessellata|Species|snapper|TET||One-stripe fusilier||||Fusilier à une bande
213656|Pterocaesio tile|Species|snapper|UDK||Dark-banded fusilier||||Fusilier à ligne olive|Donkerband-piesangvis
204871|Pterogymnus|Genus|seabream
218619|Pterogymnus laniarius|Species|seabream|PGA||Panga seabream||||Spare panga|Panga
204051|Pterois|Genus|fish
218077|Pterois miles|Species|fish|UHQ||Devil firefish|Chale|||Poisson scorpion|Duiwelvuurvis
103524|Pyura|Genus|other
215927|Pyura stolonifera|Species|other|SSR||Red bait|||||Rooiaas
103449|Pyuridae|Family|other
125556|Rachycentridae|Family|fish
126050|Rachycentron|Genus|fish
127006|Rachycentron canadum|Species|fish|CBA||Cobia|Songoro|||Mafou|Kobia
105766|Raja|Genus|ray|SKA||Raja rays||||Pocheteaux et raies raja
105883|Raja clavata|Species|ray|RJC||Thornback ray||||Raie bouclée
105886|Raja miraletus|Species|ray|JAI||Brown ray||||Raie miroir|Tweeoog-rog
217400|Raja straeleni|Species|ray|RFL||Spotted skate|||||Vals doringrug-rog
105711|Rajidae|Family|ray|RAJ||Rays and skates||||Rajidés
126061|Rastrelliger|Genus|mackerel|RAX||Indian mackerels||||Maquereaux indo-pacifique
127020|Rastrelliger kanagurta|Species|mackerel|RAG||Indian mackerel|Pandu|Mahaloky|Carapau|Maquereau des Indes|Indiese makriel
204190|Rhabdosargus|Genus|seabream|UZX||Stumpnoses
218624|Rhabdosargus globiceps|Species|seabream|WSN||White stumpnose||||Sargue australe|Witstompneus
218625|Rhabdosargus holubi|Species|seabream|ROH||Cape stumpnose|||||Kaapse stompneus
218621|Rhabdosargus sarba|Species|seabream|RSS||Goldlined seabream||||Sargue doré|Natalse stompneus
218623|Rhabdosargus thorpei|Species|seabream|RTH||Bigeye stumpnose||||Sargue à gros yeux|Grootoog-stompneus
148844|Rhina|Genus|ray
148846|Rhina ancylostomus|Species|ray|RRY|217377:Rhina ancylostoma|Bowmouth guitarfish||||Angelot|Boogbek-sandkruiper
105749|Rhincodon|Genus|shark
105847|Rhincodon typus|Species|shark|RHN||Whale shark||||Requin baleine|Walvishaai
105706|Rhincodontidae|Family|shark
204275|Rhinecanthus|Genus|triggerfish
219890|Rhinecanthus aculeatus|Species|triggerfish|HJC||White-banded triggerfish|Gona||||Swartbalk-snellervis
219886|Rhinecanthus rectangulus|Species|triggerfish|QYN||Wedge-tail triggerfish|Kikande|||Picasso noir
342462|Rhinidae|Family|ray
105712|Rhinobatidae|Family|ray|GTF||Guitarfishes||||Guitares
105736|Rhinochimaera|Genus|shark|RHC||Knife-nosed chimaeras||||Chimères-couteau
221463|Rhinochimaera africana|Species|shark|RFI||Paddlenose chimaera
105697|Rhinochimaeridae|Family|shark
105759|Rhinoptera|Genus|ray|NZX
217429|Rhinoptera javanica|Species|ray|MRJ||Flapnose ray|Taa||||Flapneus-rog
1517439|Rhinopteridae|Family|ray
105723|Rhizoprionodon|Genus|shark|RHZ||Sharpnose sharks||||Requins aiguilles gussi
105802|Rhizoprionodon acutus|Species|shark|RHA||Milk shark||||Requin à museau pointu|Melkhaai
205527|Rhynchobatus|Genus|ray|RZN||Wedgefishes||||Raie-guitare mauritanienne
217378|Rhynchobatus djiddensis|Species|ray|RCD||Giant guitarfish||||Poisson paille à pois|Reuse-sandkruiper
278218|Rhynchobatus laevis|Species|ray|RZL||Smoothnose wedgefish
398283|Rhynchobatus palpebratus|Species|ray|RZP||Eyebrow wedgefish
206163|Rhynchocinetes|Genus|prawn
212926|Rhynchocinetes durbanensis|Species|prawn|RCY||Striped hinge beak shrimp
106785|Rhynchocinetidae|Family|prawn
105768|Rostroraja|Genus|ray
105896|Rostroraja alba|Species|ray|RJA||White skate||||Raie blanche|Spiesneus-rog
138300|Saccostrea|Genus|bivalve|OZX
181316|Saccostrea cuccullata|Species|bivalve|CSC||Hooded oyster||||Huître-capuchon
126062|Sarda|Genus|tuna|BZX||Bonitos||||Bonites
219713|Sarda orientalis|Species|tuna|BIP||Striped bonito||||Bonite oriental|Gestreepte bonito
127021|Sarda sarda|Species|tuna|BON||Atlantic bonito||||Bonite à dos rayé|Atlantiese bonito
125721|Sardinella|Genus|sardine|SIX||Sardinellas|Simu|||Sardinelles
212268|Sardinella albella|Species|sardine|SDB||White sardinella|||Sardinha Branca|Sardinelle blanche
212277|Sardinella gibbosa|Species|sardine|SAG||Goldstripe sardinella||||Sardinelle dorée
203974|Sardinops|Genus|sardine|JNX||Pilchards||||Pilchards
217452|Sardinops sagax|Species|sardine|CHP||Pacific sardine||||Sardine du Pacifique|Sardyn
125704|Sargocentron|Genus|fish
217949|Sargocentron tiereoides|Species|fish
126081|Sarpa|Genus|seabream
127064|Sarpa salpa|Species|seabream|SLM||Salema||||Saupe|Strepie
125557|Scaridae|Family|parrotfish|PWT||Parrotfishes|Pono|Tabaka|Papagaio|Perroquets
159299|Scarus|Genus|parrotfish|USX|||Pono
219110|Scarus caudofasciatus|Species|parrotfish|UYS||Redbarred parrotfish||||Perroquet à bandes rouges
219096|Scarus falcipinnis|Species|parrotfish|UKS||Sicklefin parrotfish|Pono|||Perroquet faucille
219121|Scarus ferrugineus|Species|parrotfish|UBG||Rusty parrotfish||||Perroquet ronille
219105|Scarus festivus|Species|parrotfish|UKV||Festive parrotfish|Pono|||Perroquet tête
219113|Scarus frenatus|Species|parrotfish|USZ||Bridled parrotfish|Pono|||Perroquet à six bandes
219132|Scarus fuscopurpureus|Species|parrotfish|UBJ||Purple-brown parrotfish||Tabaka||Perroquet pourpre-marron
219127|Scarus ghobban|Species|parrotfish|USY||Blue-barred parrotfish|Pono|||Perroquet barbe bleue|Bloubalk-papegaaivis
219104|Scarus globiceps|Species|parrotfish|ULZ||Globehead parrotfish|Pono kasiki|||Perroquet globeux
276049|Scarus guacamaia|Species|parrotfish|QUF||Rainbow parrotfish||||Perroquet arc-en-ciel
219129|Scarus niger|Species|parrotfish|UVN||Dusky parrotfish|Pono|||Perroquet dorade
219111|Scarus oviceps|Species|parrotfish|JOV||Dark capped parrotfish||||Perroquet banane
219125|Scarus psittacus|Species|parrotfish|UVD||Common parrotfish|Pono|||Perroquet commun
219124|Scarus rubroviolaceus|Species|parrotfish|UVE||Ember parrotfish|Pono|||Perroquet braisé|Kool-papegaaivis
219135|Scarus russelii|Species|parrotfish|UVG||Eclipse parrotfish|Pono|Tabaka||Perroquet éclipse
219114|Scarus scaber|Species|parrotfish|UME||Fivesaddle parrotfish|Pono|||Perroquet à cinq selles|Vyfsaal-papegaaivis
219098|Scarus tricolor|Species|parrotfish|UVH||Tricolour parrotfish|Pono|||Perroquet tricolore
219119|Scarus viridifucatus|Species|parrotfish|UMF||Roundhead parrotfish||||Perroquet tête ronde
125558|Sciaenidae|Family|kob|CDX||Croakers, drums||||Sciaenidés
203906|Scolopsis|Genus|snapper|MOB||Monocle breams||||Mamilas
712733|Scolopsis bimaculata|Species|snapper|NSI||Thumbprint monocle bream|Kanga macho|||Mamila Saint Pierre
209222|Scolopsis ghanam|Species|snapper|NSG||Arabian monocle bream||||Mamila arabe
209217|Scolopsis vosmeri|Species|snapper|NSP||Whitecheek monocle bream||||Mamila joues blanches|Silwerflits stekelwang
126063|Scomber|Genus|mackerel|MAZ||Scomber mackerels||||Maquereaux scomber
127022|Scomber japonicus|Species|mackerel|MAS||Pacific chub mackerel||||Maquereau espagnol Pacifique|Makriel
204103|Scomberoides|Genus|trevally|QUE||Queenfishes|||Machope|Sauteurs
218432|Scomberoides commersonnianus|Species|trevally|OBM||Talang queenfish||||Sauteur talang
218434|Scomberoides lysan|Species|trevally|OBY||Doublespotted queenfish||||Sauteur sabre|Dubbelkol-koninginvis
218433|Scomberoides tol|Species|trevally|OBJ||Needlescaled queenfish||||Sauteur leurre|Naaldskub-koninginvis
126064|Scomberomorus|Genus|kingfish|KGX||Seerfishes||||Thazards
127024|Scomberomorus commerson|Species|kingfish|COM||Narrow-barred Spanish mackerel|Nguru|Lamatra|Serra|Thazard rayé indo-pacifique|Koning-makriel
219716|Scomberomorus guttatus|Species|kingfish|GUT||Indo-Pacific king mackerel||||Thazard ponctué indo-pacifique
219719|Scomberomorus plurilineatus|Species|kingfish|KAK||Kanadi kingfish|Nguru-kanadi|||Thazard kanadi|Gespikkelde katonkel
125559|Scombridae|Family|tuna|MAX||Mackerels||||Maquereaux
125595|Scorpaenidae|Family|fish|SCO||Scorpionfishes, redfishes||||Rascasses, sébastes
204563|Scorpaenopsis|Genus|fish
218110|Scorpaenopsis diabolus|Species|fish|||Devil scorpionfish|||||Vals steenvis
105693|Scyliorhinidae|Family|shark|SYX||Catsharks||||Chiens,holbiches,rousset.
205756|Scylla|Genus|crab|YUX
208814|Scylla serrata|Species|crab|MUD||Indo-Pacific swamp crab|Kaa|Drakaka|Santola|Crabe de palétuviers|Reuse-modderkrap|Unonkala|Inkalankala
106795|Scyllaridae|Family|lobster|LOS||Slipper lobsters||||Cigales
206197|Scylliogaleus|Genus|shark
220022|Scylliogaleus quecketti|Species|shark|TSK||Flapnose houndshark||||Virli à clapet
125942|Selar|Genus|mackerel
159646|Selar crumenophthalmus|Species|mackerel|BIS||Bigeye scad||||Sélar coulisou
11723|Sepiidae|Family|cuttlefish|||Cuttlefish|Dome||Choco
204951|Sepioteuthis|Genus|squid|UHW||Reef squids||||Calmars Sepioteuthis
220317|Sepioteuthis lessoniana|Species|squid|UHL||Bigfin reef squid||||Calmar tonnelet
106731|Sergestidae|Family|prawn|SHS||Sergestid shrimps||||Crevettes sergestid
125944|Seriola|Genus|trevally|AMX||Amberjacks||||Sérioles
218436|Seriola lalandi|Species|trevally|YTC||Yellowtail amberjack||||Sériole chicard|Geelstert
126818|Seriola rivoliana|Species|trevally|YTL||Longfin yellowtail||||Sériole limon
206699|Seriolina|Genus|trevally
218438|Seriolina nigrofasciata|Species|trevally|RNJ||Blackbanded trevally||||Sériole amourez|Swartband-koningvis
125561|Serranidae|Family|grouper|BSX||Groupers, seabasses||||Serranidés
126070|Serranus|Genus|grouper|BAS||Combers||||Serrans
127041|Serranus cabrilla|Species|grouper|CBR||Comber||||Serran-chèvre|Kammer
125562|Siganidae|Family|rabbitfish|||Rabbitfish|Tafi
126071|Siganus|Genus|rabbitfish|SPI||Spinefeet|Tafi|||Sigans
219686|Siganus argenteus|Species|rabbitfish|IGA||Streamlined spinefoot|Tafi|||Sigan vermiculé
219687|Siganus canaliculatus|Species|rabbitfish|SCN||White-spotted spinefoot|Tafi|||Sigan pintade
219690|Siganus corallinus|Species|rabbitfish|IGR||Blue-spotted spinefoot||||Sigan corail
273912|Siganus fuscescens|Species|rabbitfish|IGF||Mottled spinefoot
273916|Siganus lineatus|Species|rabbitfish|IGI||Golden-lined spinefoot|Tafi|||Sigan raies d'or
127044|Siganus luridus|Species|rabbitfish|IGU||Dusky spinefoot
127045|Siganus rivulatus|Species|rabbitfish|SRI||Marbled spinefoot||||Poisson-lapin
219692|Siganus stellatus|Species|rabbitfish|IUT||Brown-spotted spinefoot|Tafi|||Sigan marguerite
219688|Siganus sutor|Species|rabbitfish|IUU||Shoemaker spinefoot|Tafi|Henjy|Peixe coelho sapateiro|Sigan cordonnier|Witspikkel-konynvis
125563|Sillaginidae|Family|fish|WHS||Sillago-whitings||||Sillaginidés
126072|Sillago|Genus|fish|ILX
127046|Sillago sihama|Species|fish|ILS||Silver sillago|||Pescadinha|Pêche-madame argenté|Silwer sillago
138515|Solen|Genus|bivalve|RAZ||Solen razor clams||||Couteaux Solen
233|Solenidae|Family|bivalve|SOI||Razor clams, knife clams||||Couteaux
204528|Sousa|Genus|dolphin
383586|Sousa plumbea|Species|dolphin|QPU||Indian Ocean humpback dolphin||||Dauphin à bosse de l'O. Indien
125564|Sparidae|Family|seabream|SBX||Porgies, seabreams||||Dentés, spares
206429|Sparodon|Genus|seabream
218627|Sparodon durbanensis|Species|seabream|SDE||Musselcracker seabream|||||Witmosselkraker
126084|Sphyraena|Genus|barracuda|BAR||Barracudas|Mzia||Barracuda|Bécunes
212044|Sphyraena acutipinnis|Species|barracuda|YRA||Sharpfin barracuda|Toa
345843|Sphyraena barracuda|Species|barracuda|GBA||Great barracuda||Janogno||Barracuda|Barrakuda
212051|Sphyraena flavicauda|Species|barracuda|BAQ||Yellowtail barracuda|||Pescada
212045|Sphyraena jello|Species|barracuda|BAC||Pickhandle barracuda||Mandreandovoke||Bécune jello|Piksteel-barrakuda
212056|Sphyraena obtusata|Species|barracuda|YRB||Obtuse barracuda|Msusa|||Bécune obtuse
212050|Sphyraena putnamae|Species|barracuda|BAN||Sawtooth barracuda||||Bécune chevronnée
212049|Sphyraena qenie|Species|barracuda|BAB||Blackfin barracuda
125565|Sphyraenidae|Family|barracuda|BAZ||Barracudas||||Bécunes, barracudas
105730|Sphyrna|Genus|shark|SPN||Hammerhead sharks||||Requins marteau
105816|Sphyrna lewini|Species|shark|SPL||Scalloped hammerhead||||Requin-marteau halicorne|Skulprandhamerkophaai
105817|Sphyrna mokarran|Species|shark|SPK||Great hammerhead||||Grand requin marteau|Groot-hammerkophaai
105819|Sphyrna zygaena|Species|shark|SPZ||Smooth hammerhead||||Requin-marteau commun|Gladde hamerkophaai
105694|Sphyrnidae|Family|shark|SPY||Hammerhead sharks||||Requins marteau
138517|Spirula|Genus|squid
141548|Spirula spirula|Species|squid|RKS||Ram's horn squid||||Spirule|Ramshoringskulp
11721|Spirulidae|Family|squid
125722|Spratelloides|Genus|sardine
126424|Spratelloides delicatulus|Species|sardine|SPD||Delicate round herring||||Hareng rond
1517447|Spratelloididae|Family|sardine
105716|Squalidae|Family|shark|DGX||Dogfish sharks||||Squales
105782|Squalus|Genus|shark|DGZ||Dogfishes||||Aiguillats
105925|Squalus megalops|Species|shark|DOP||Shortnose spurdog||||Aiguillat nez court|Stompneus-penhaai
105783|Squatina|Genus|shark|RNZ||Angelsharks
217373|Squatina africana|Species|shark|SUF||African angelshark||||Ange de mer africain
105717|Squatinidae|Family|shark|ASK||Angelsharks, sand devils||||Anges de mer
206765|Stegostoma|Genus|shark
313100|Stegostoma tigrinum|Species|shark|OSF||Zebra shark||||Requin zèbre
148874|Stegostomatidae|Family|shark
137024|Stenella|Genus|dolphin|DSP||Spotted dolphins||||Dauphins tachetés
137109|Stenella longirostris|Species|dolphin|DSI||Spinner dolphin||||Dauphin longirostre
106797|Stenopodidae|Family|prawn
107066|Stenopus|Genus|prawn
210370|Stenopus hispidus|Species|prawn|TPD||Banded coral shrimp
204183|Stethojulis|Genus|wrasse
219058|Stethojulis albovittata|Species|wrasse|SJV||Bluelined wrasse
219063|Stethojulis interrupta|Species|wrasse|QDF||Cutribbon wrasse|||||Snylint-lipvis
123184|Stichopodidae|Family|sea-cucumber
123459|Stichopus|Genus|sea-cucumber|JTA
149789|Stichopus chloronotus|Species|sea-cucumber|JCC||Greenfish||||Trepang vert
210906|Stichopus herrmanni|Species|sea-cucumber|JNG
206924|Stolephorus|Genus|anchovy|STO||Stolephorus anchovies||||Anchois Stolephorus
212287|Stolephorus holodon|Species|anchovy|SXV||Natal anchovy|||||Doring-ansjovis
212280|Stolephorus indicus|Species|anchovy|ESI||Indian anchovy||||Anchois indien|Indiese ansjovis
224639|Striostrea|Genus|bivalve
224641|Striostrea margaritacea|Species|bivalve|IOM||Sand oyster|||||Kaapse oester
23123|Strombidae|Family|gastropod|JTX||Conch shells
159253|Strongylura|Genus|needlefish
217876|Strongylura leiura|Species|needlefish|SYQ||Banded needlefish|Mtumbuu||||Geelvin-naaldvis
206258|Suezichthys|Genus|wrasse
278742|Suezichthys gracilis|Species|wrasse|QDJ||Slender wrasse
203929|Sufflamen|Genus|triggerfish
276851|Sufflamen chrysopterum|Species|triggerfish|UFC|219895:Sufflamen chrysopterus|Halfmoon triggerfish|Kikande
276852|Sufflamen fraenatum|Species|triggerfish|UIA||Masked triggerfish||||Baliste masqué
203950|Synanceia|Genus|fish
215627|Synanceia verrucosa|Species|fish|QFV||Stonefish||||Poisson pierre commun|Steenvis
154251|Synanceiidae|Family|fish
105753|Taeniura|Genus|ray
217422|Taeniura lymma|Species|ray|RTY||Ribbontail stingray|Nyenga|||Pastenague queue à ruban|Bloukol-lintstertrog
712972|Taeniurops meyeni|Species|ray|RTE|217421:Taeniura meyeni|Round ribbontail ray||||Pastenague éventail
126092|Terapon|Genus|fish|THO||Terapon perches
218350|Terapon jarbua|Species|fish|TJB||Jarbua terapon||||Violon jarbua|Doringvis
218349|Terapon theraps|Species|fish|TEH||Largescaled terapon|Ngagu|||Violon tigre|Reguitstreep-doringvis
125568|Terapontidae|Family|fish|THE||Tigerperches||||Violons
216725|Terebralia palustris|Species|gastropod|TBP||Mud creeper||||Potamide des marais
125612|Tetraodontidae|Family|fish|PUX||Puffers||||Compères
126014|Tetrapturus|Genus|billfish|WHH||Spearfishes||||Makaires Tetrapturus
219734|Tetrapturus angustirostris|Species|billfish|SSP||Shortbill spearfish||||Makaire à rostre court
206876|Tetrosomus|Genus|fish
219915|Tetrosomus gibbosus|Species|fish|QKA||Humpback turretfish|Kikande|||Coffre bossu
126024|Thalassoma|Genus|wrasse|TWX
212207|Thalassoma hebraicum|Species|wrasse|QPL||Goldbar wrasse||||Kakatoi lézard|Goudstaaf-lipvis
212209|Thalassoma lunare|Species|wrasse|TWO||Moon wrasse||||Girelle verte|Maanstert-lipvis
212213|Thalassoma purpureum|Species|wrasse|QKB||Surge wrasse|Stefua|||Girelle hublot|Branders-lipvis
204317|Thamnaconus|Genus|triggerfish|TAW||Horse-faced filefishes
220079|Thamnaconus modestoides|Species|triggerfish|TDJ||Modest filefish||||Bourse mingo
206469|Thelenota|Genus|sea-cucumber
210916|Thelenota ananas|Species|sea-cucumber|TFQ||Prickly redfish||||Holothurie ananas
206082|Thenus|Genus|lobster|TVX||Flathead lobsters||||Cigales raquettes
210362|Thenus orientalis|Species|lobster|THQ||Flathead lobster||||Cigale raquette
158703|Thryssa|Genus|anchovy
212291|Thryssa baelama|Species|anchovy|EYB||Baelama anchovy||||Anchois-moustache sardin
212289|Thryssa setirostris|Species|anchovy|EYT||Longjaw thryssa||||Anchois-moustache cornu
212290|Thryssa vitrirostris|Species|anchovy|EYV||Orangemouth anchovy|||Ocar de cristal|Anchois-moustache cristal
126065|Thunnus|Genus|tuna|TUS||True tunas||||Thons Thunnus
127026|Thunnus alalunga|Species|tuna|ALB||Albacore||||Germon|Albakoor
127027|Thunnus albacares|Species|tuna|YFT||Yellowfin tuna|Jodari|Tôna|Atum albacora|Albacore|Geelvintuna
127028|Thunnus obesus|Species|tuna|BET||Bigeye tuna|Jodari macho makubwa|||Thon obèse|Grootoog-tuna
219722|Thunnus tonggol|Species|tuna|LOT||Longtail tuna||||Thon mignon
204166|Thyrsites|Genus|snoek
219697|Thyrsites atun|Species|snoek|SNK|318761:Leionura atun|Snoek||||Escolier|Snoek
205669|Thysanophrys|Genus|fish
218156|Thysanophrys chiltonae|Species|fish||||Vumbama
105718|Torpedinidae|Family|ray|TOD||Electric rays||||Torpilles, raies électriq.
826639|Torpedo|Genus|ray|TOE||Torpedo rays||||Torpilles
217379|Torpedo fuscomaculata|Species|ray|TTU||Black-spotted torpedo||||Raie trembleur|Swartspikkel-drilvis
217380|Torpedo sinuspersici|Species|ray|TTJ||Variable torpedo ray||||Torpille auréolée|Marmer-drilvis
123179|Toxopneustidae|Family|urchin
125945|Trachinotus|Genus|trevally|POX||Pompanos||||Pompaneaux
218439|Trachinotus africanus|Species|trevally|TCI||Southern pompano||||Pompaneau africain|Suidelike pompano
218440|Trachinotus baillonii|Species|trevally|TBA||Small spotted dart||||Pompaneau muscadin|Kleinkol-pompano
151169|Trachinotus blochii|Species|trevally|POO||Snubnose pompano||||Pompaneau lune
218442|Trachinotus botla|Species|trevally|TCO||Largespotted dart||||Pompaneau pierrot|Grootkolpompano
125946|Trachurus|Genus|mackerel|JAX||Jack and horse mackerels||||Chinchards noirs
218444|Trachurus capensis|Species|mackerel|HMC||Cape horse mackerel||||Chinchard du Cap|Maasbanker
218445|Trachurus delagoa|Species|mackerel|TUD||African scad||||Chinchard galati|Afrikaanse maasbanker
126822|Trachurus trachurus|Species|mackerel|HOM||Atlantic horse mackerel||||Chinchard d'Europe|Maasbanker
106823|Trachysalambria|Genus|prawn
107113|Trachysalambria curvirostris|Species|prawn|TRV|220281:Trachypenaeus curvirostris|Southern rough shrimp||||Crevette-archer
203966|Triaenodon|Genus|shark
214557|Triaenodon obesus|Species|shark|TRB||Whitetip reef shark||||Requin corail|Stompkophaai
105695|Triakidae|Family|shark|TRK||Houndsharks, smoothhounds||||Émissoles, requins-hâ
206647|Triakis|Genus|shark
220023|Triakis megalopterus|Species|shark|TTE||Sharptooth houndshark||||Virli dentu|Gespikkelde sloothaai
125571|Trichiuridae|Family|snoek|CUT||Hairtails, scabbardfishes|||Peixe fita|Poissons-sabres, sabres
126098|Trichiurus|Genus|snoek|TCW||Hairtails||||Poissons-sabres
127089|Trichiurus lepturus|Species|snoek|LHT||Largehead hairtail|Panga|||Poisson-sabre commun|Haarstert
205753|Tridacna|Genus|bivalve|QQX||Giant clams||Hima||Tridacnes
207675|Tridacna maxima|Species|bivalve|DKX||Elongate giant clam||||Bénitier allongé
207674|Tridacna squamosa|Species|bivalve|TDS||Fluted giant clam||||Grande tridacne gaufrée
206063|Tripneustes|Genus|urchin
212453|Tripneustes gratilla|Species|urchin|TQG||Striped sea urchin
503|Turbinidae|Family|gastropod
151576|Turbo|Genus|gastropod|UXS||Turbans||||Turbos
413374|Turbo sarmaticus|Species|gastropod|GIW||Giant periwinkle|||||Reuse-alikreukel
1802015|Turrum fulvoguttatum|Species|trevally|NGU|218385:Carangoides fulvoguttatus|Yellowspotted trevally||||Carangue pailletée|Geelspikkel koningvis
1802028|Turrum gymnostethus|Species|trevally|NGY|218392:Carangoides gymnostethus|Bludger||||Carangue balo|Bludger
137026|Tursiops|Genus|dolphin
254983|Tursiops aduncus|Species|dolphin|DBZ||Indo-Pacif. bottlenose dolphin||||Grand dauphin indo-pacifique
125690|Tylosurus|Genus|needlefish|NED||Needlefishes||||Aiguilles
159259|Tylosurus crocodilus|Species|needlefish|BTS||Hound needlefish||||Aiguille crocodile|Krokodil-naaldvis
126055|Umbrina|Genus|kob|UBS||Drums||||Ombrines
127011|Umbrina canariensis|Species|kob|UCA||Canary drum|Beha|||Ombrine bronze|Baardman
127013|Umbrina ronchus|Species|kob|UMO||Fusca drum||||Ombrine fusca
126036|Upeneus|Genus|goatfish|GOX||Goatfishes||||Rougets-souris
126989|Upeneus moluccensis|Species|goatfish|UPM||Goldband goatfish|||Salmonete|Rouget-souris bande d'or
218690|Upeneus sulphureus|Species|goatfish|UPS||Sulphur goatfish|Mkundaji|||Rouget-souris aurore
218685|Upeneus taeniopterus|Species|goatfish|UMQ||Finstripe goatfish
218689|Upeneus tragula|Species|goatfish|UPT||Freckled goatfish|Mkundaji|||Rouget-souris à bande sombre
218691|Upeneus vittatus|Species|goatfish|UPI||Yellowstriped goatfish||||Rouget-souris orangé
107079|Upogebia|Genus|prawn|UES||Mud shrimps|||||Moddergarnaal
106803|Upogebiidae|Family|prawn
206604|Urogymnus|Genus|ray
217424|Urogymnus asperrimus|Species|ray|RUA||Porcupine ray
341467|Uroteuthis|Genus|squid
410411|Uroteuthis duvaucelii|Species|squid|OJD||Indian squid|Ngisi|||Calmar indien
206344|Variola|Genus|grouper
218305|Variola albimarginata|Species|grouper|VRA||White-edged lyretail||||Croissant queue blanche
218304|Variola louti|Species|grouper|VRL||Yellow-edged lyretail|Kikokwe|||Croissant queue jaune|Geelrant-maanstert
204816|Wetmorella|Genus|wrasse||||Nzumari
219069|Wetmorella albofasciata|Species|wrasse|WEA||Whitebanded sharpnose wrasse
159485|Xanthichthys|Genus|triggerfish
219897|Xanthichthys auromarginatus|Species|triggerfish|XAC||Gilded triggerfish
126101|Xiphias|Genus|billfish
127094|Xiphias gladius|Species|billfish|SWO||Swordfish|Nduaro|||Espadon|Swaardvis
125574|Xiphiidae|Family|billfish
151428|Zanclidae|Family|fish||||||||Moorse afgod
204304|Zanclus|Genus|fish
220083|Zanclus cornutus|Species|fish|ZAO||Moorish idol|Kibangala mwewe|||Cocher blanc|Moorse afgod
204630|Zebrasoma|Genus|surgeonfish
277555|Zebrasoma desjardinii|Species|surgeonfish||||Togoo
219680|Zebrasoma gemmatum|Species|surgeonfish|ZML||Spotted tang||||Acanthure à pierreries
219679|Zebrasoma scopas|Species|surgeonfish|ZEA||Twotone tang
712902|Zebrasoma velifer|Species|surgeonfish|ZEV|219684:Zebrasoma veliferum|Sailfin tang|Kitata|||Chirurgien à voile
`;
