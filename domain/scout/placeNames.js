// What countries-list does not hold. A bar separates the spellings of one place.

const GULF = 'AE BH KW OM QA SA';
const MIDDLE_EAST = `${GULF} EG IL IQ IR JO LB PS SY TR YE`;
const NORTH_AFRICA = 'DZ EG EH LY MA SD TN';
const CENTRAL_ASIA = 'KG KZ TJ TM UZ';
const SOUTH_ASIA = 'AF BD BT IN LK MV NP PK';
const SOUTHEAST_ASIA = 'BN ID KH LA MM MY PH SG TH TL VN';
const EAST_ASIA = 'CN HK JP KP KR MN MO TW';
const CENTRAL_AMERICA = 'BZ CR GT HN NI PA SV';
const CARIBBEAN =
    'AG AI AW BB BL BQ BS CU CW DM DO GD GP HT JM KN KY LC MF MQ MS PR SX TC TT VC VG VI';
const NORDICS = 'AX DK FI FO IS NO SE';
const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';

/** World region → its countries, and whole continents after an asterisk. */
export const WORLD_REGIONS = {
    'North America|NA|NAM|NORAM|NAMER': '*NA',
    Europe: '*EU',
    'EMEA|Europe, Middle East and Africa': `*EU *AF ${MIDDLE_EAST} ${CENTRAL_ASIA} AM AZ GE`,
    'APAC|Asia Pacific|APJ|JAPAC': `*OC ${SOUTH_ASIA} ${SOUTHEAST_ASIA} ${EAST_ASIA}`,
    'LATAM|Latin America': `*SA MX ${CENTRAL_AMERICA} ${CARIBBEAN}`,
    'EU|European Union': EU,
    'DACH|D-A-CH': 'AT CH DE LI',
    'Nordics|Nordic|Nordic countries': NORDICS,
    Benelux: 'BE LU NL',
    'UK and Ireland|UKI|UK&I': 'GB IE',
    'ANZ|Australia and New Zealand': 'AU NZ',
    'Americas|AMER': '*NA *SA',
    'South America': '*SA',
    'Central America': CENTRAL_AMERICA,
    Caribbean: CARIBBEAN,
    'EEA|European Economic Area': `${EU} IS LI NO`,
    Scandinavia: 'DK NO SE',
    'Baltics|Baltic states': 'EE LT LV',
    Iberia: 'AD ES GI PT',
    'Western Europe': 'AT BE CH DE ES FR GB IE IT LI LU MC NL PT',
    'Central Europe': 'AT CH CZ DE HU LI PL SI SK',
    'Northern Europe': `${NORDICS} EE GB IE LT LV`,
    'Southern Europe': 'AD AL BA CY ES GR HR IT ME MK MT PT RS SI SM VA',
    'Eastern Europe|CEE|Central and Eastern Europe':
        'AL BA BG BY CZ EE HR HU LT LV MD ME MK PL RO RS RU SI SK UA XK',
    'Middle East': MIDDLE_EAST,
    'GCC|Gulf states': GULF,
    'MENA|Middle East and North Africa': `${MIDDLE_EAST} ${NORTH_AFRICA}`,
    'MEA|Middle East and Africa': `*AF ${MIDDLE_EAST}`,
    Africa: '*AF',
    'North Africa': NORTH_AFRICA,
    Asia: '*AS',
    'Central Asia': CENTRAL_ASIA,
    'South Asia': SOUTH_ASIA,
    'Southeast Asia|South East Asia|SEA|ASEAN': SOUTHEAST_ASIA,
    'East Asia': EAST_ASIA,
    Oceania: '*OC',
    'Worldwide|Global': '*AF *AN *AS *EU *NA *OC *SA',
};

/** Other names in English, and the large markets' in German, French, Spanish, Italian and Dutch. */
export const COUNTRY_SPELLINGS = {
    AE: 'UAE',
    AT: 'Autriche|Oostenrijk',
    BE: 'Belgien|Belgique|Bélgica|Belgio',
    CH: 'Suisse|Suiza|Svizzera|Zwitserland',
    CN: 'PRC|Mainland China|People’s Republic of China|Chine|Cina',
    DE: 'Allemagne|Alemania|Germania|Duitsland',
    DK: 'Dänemark|Dinamarca|Danimarca|Denemarken',
    ES: 'Spanien|Espagne|Spagna|Spanje',
    FR: 'Frankreich|Francia|Frankrijk',
    GB: `UK|Great Britain|Britain|Großbritannien|Vereinigtes Königreich|Royaume-Uni|Reino Unido|
        Regno Unito|Verenigd Koninkrijk`,
    IT: 'Italien|Italie',
    KR: 'Korea|Korea, Republic of|Korea, South',
    NL: 'Holland|Niederlande|Pays-Bas|Países Bajos|Paesi Bassi',
    PL: 'Polen|Pologne|Polonia',
    SE: 'Schweden|Suède|Suecia|Svezia|Zweden',
    TW: 'Taiwan, Province of China',
    US: 'Vereinigte Staaten|États-Unis|Estados Unidos|Stati Uniti|Verenigde Staten',
};

/** Country → its states, each as its postal code and its names. */
export const STATES = {
    US: `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,
        DE Delaware,DC District of Columbia|Washington DC,FL Florida,GA Georgia,HI Hawaii,ID Idaho,
        IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,
        MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,
        NV Nevada,NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,
        ND North Dakota,OH Ohio,OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,
        SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,
        WA Washington,WV West Virginia,WI Wisconsin,WY Wyoming`,
    CA: `AB Alberta,BC British Columbia,MB Manitoba,NB New Brunswick,NL Newfoundland and Labrador,
        NS Nova Scotia,NT Northwest Territories,NU Nunavut,ON Ontario,PE Prince Edward Island,
        QC Quebec,SK Saskatchewan,YT Yukon`,
    AU: `ACT Australian Capital Territory,NSW New South Wales,NT Northern Territory,QLD Queensland,
        SA South Australia,TAS Tasmania,VIC Victoria,WA Western Australia`,
    GB: 'ENG England,NIR Northern Ireland,SCT Scotland,WLS Wales',
};

/**
 * Country or state → cities beside its capital that are often named alone, or that tell a country's
 * code from a state's, as in "Munich, DE" and "Wilmington, DE".
 */
export const CITIES = {
    'US-CA': 'San Francisco|San Francisco Bay Area|Bay Area|Silicon Valley|Los Angeles|San Diego',
    'US-NY': 'New York City|NYC',
    'US-TX': 'Austin|Dallas|Houston',
    'US-MA': 'Boston',
    'US-IL': 'Chicago',
    'US-WA': 'Seattle',
    'US-GA': 'Atlanta',
    'US-FL': 'Miami',
    'US-CO': 'Denver',
    'CA-ON': 'Toronto|Mississauga|Kitchener',
    'CA-BC': 'Vancouver',
    'CA-QC': 'Montreal|Quebec City',
    'CA-AB': 'Calgary|Edmonton',
    'CA-MB': 'Winnipeg',
    'CA-SK': 'Saskatoon|Regina',
    'AU-NSW': 'Sydney',
    'AU-VIC': 'Melbourne',
    'AU-WA': 'Perth',
    'AU-SA': 'Adelaide',
    AE: 'Dubai',
    AR: 'Rosario|Mendoza',
    BR: 'São Paulo|Rio de Janeiro',
    CH: 'Zurich|Geneva|Basel',
    CN: 'Shanghai|Shenzhen',
    CO: 'Medellín|Cali|Barranquilla',
    DE: `Munich|München|Hamburg|Frankfurt|Frankfurt am Main|Cologne|Köln|Stuttgart|Düsseldorf|Leipzig|
        Dresden|Hannover|Nuremberg|Nürnberg|Bremen|Essen|Dortmund|Bonn|Karlsruhe|Mannheim|Heidelberg|
        Aachen|Darmstadt|Münster|Bielefeld|Potsdam|Walldorf|Bavaria|Bayern|Hessen|NRW`,
    ES: 'Barcelona',
    ID: 'Bandung|Surabaya|Bali',
    IL: 'Tel Aviv|Tel Aviv-Yafo|Haifa|Herzliya',
    IN: 'Mumbai|Bengaluru|Bangalore|Delhi|Hyderabad|Chennai|Pune|Kolkata|Gurugram|Gurgaon|Noida|Ahmedabad',
    IT: 'Milan|Milano',
    MA: 'Casablanca|Marrakesh',
    TR: 'Istanbul',
};
