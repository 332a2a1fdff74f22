import { DAY_MS, wordsOf } from '@tackline/domain';

const STARTS =
    'Alder Amber Ash Bay Birch Black Blue Bright Cedar Clear Copper Crow Dun East Elm Ever Fair Fern Fox Glen Granite Green Hart Hazel High Iron Ivy Juniper Kestrel Kings Lark Long Maple Marl Mill North Oak Otter Pine Quill Raven Red Rush Salt Silver Stone Swift Thorn True Vine West Wil Wind Yarrow'.split(
        ' ',
    );
const ENDS =
    'bank bridge brook crest field ford gate haven line mark mont peak point port ridge stead vale view way wood'.split(
        ' ',
    );
const FOUNDERS =
    'Abbott Ames Ballard Becker Bellamy Calloway Conrad Corwin Dahl Delaney Dorsey Eckert Ellery Falk Farrow Garner Gerber Halden Harlow Holt Ingram Jessen Jolley Keane Kramer Lambert Linder Lowell Maddox Mercer Morrow Nolte Norris Oberg Orton Palmer Pruitt Ramsey Renner Roth Sauer Sloane Sutter Tate Thiel Ulmer Vance Voss Wexler Winther Yates Zeller'.split(
        ' ',
    );
const FIRST_NAMES =
    'Aisha Amara Anders Beth Bruno Camille Carl Chen Claire Daniel Diego Elena Emeka Erin Fatima Felix Freya Gareth Grace Hannah Henrik Hiro Imogen Ines Ivan Jamal Joanna Julia Karim Katrin Kavya Lars Leah Lucía Marcus Marta Mei Miles Nadia Niall Olga Oscar Paolo Priya Rafael Ruth Samir Sanne Sofia Theo Tomás Ursula Victor Wendy Yusuf Zoë'.split(
        ' ',
    );
const LAST_NAMES =
    "Abara Adams Andersen Bakker Bauer Bennett Bianchi Brooks Castillo Chopra Clarke Costa Dalton Dubois Duffy Engel Eriksen Evans Ferreira Fischer Foster García Gupta Haas Haddad Hayes Hughes Ibrahim Ito Jansen Jenkins Keller Kim Kowalski Larsen Laurent Lehmann Lopez Mensah Meyer Moreau Müller Murray Nakamura Nguyen Nilsson Novak O'Neil Osei Park Patel Petrov Quinn Reyes Richter Rossi Schmidt Silva Singh Sullivan Tanaka Turner Vargas Visser Walsh Weber Young Zhang".split(
        ' ',
    );
const REGIONS = [
    'United States',
    'Chicago, IL',
    'Savannah, Georgia',
    'Toronto, ON, Canada',
    'Leeds, UK',
    'DE',
    'Hamburg, Germany',
    'Rotterdam, Netherlands',
    'France',
    'Sweden',
    'Poland',
    'Australia',
    'Singapore',
    'Brazil',
];

// Industry → the last words of its companies' names, and what they do.
const TRADES = {
    Logistics: [
        ['Freight', 'Logistics', 'Cargo'],
        [
            'runs a regional trucking fleet',
            'operates cold chain warehouses',
            'forwards ocean and air freight',
            'delivers parcels overnight from six depots',
            'picks and packs for online shops',
            'hauls containers from port to rail',
        ],
    ],
    Manufacturing: [
        ['Industries', 'Works', 'Components'],
        [
            'machines precision parts for export',
            'builds packaging lines',
            'casts pumps and valves for utilities',
            'supplies carmakers from three plants',
        ],
    ],
    Retail: [
        ['Outfitters', 'Market', 'Home'],
        [
            'sells outdoor gear in stores and by ecommerce',
            'runs a grocery chain with its own fleet',
            'ships furniture from one warehouse',
        ],
    ],
    Software: [
        ['Labs', 'Systems', 'Cloud'],
        [
            'builds billing tools for clinics',
            'sells an AI assistant to support teams',
            'hosts ecommerce storefronts',
        ],
    ],
    Healthcare: [
        ['Health', 'Medical', 'Diagnostics'],
        ['runs outpatient clinics', 'distributes vaccines by cold chain', 'makes imaging devices'],
    ],
    'Financial Services': [
        ['Capital', 'Mutual', 'Payments'],
        ['lends to small businesses', 'insures cargo and fleet operators', 'clears card payments'],
    ],
    Energy: [
        ['Energy', 'Power', 'Solar'],
        ['installs rooftop solar', 'services offshore wind farms', 'stores power for the grid'],
    ],
    'Food & Beverage': [
        ['Foods', 'Brewing', 'Farms'],
        [
            'packs fresh produce for export',
            'brews and bottles for grocers',
            'bakes for two thousand stores a day',
            'delivers chilled meals by cold chain',
        ],
    ],
};

const TITLES = [
    'Chief Operating Officer',
    'VP Operations',
    'VP Supply Chain',
    'Director of Logistics',
    'Head of Procurement',
    'Chief Financial Officer',
    'IT Director',
    'Operations Manager',
    'Supply Chain Analyst',
];

export const HEADLINES = {
    news: [
        'opens a second distribution centre',
        'names a new chief executive',
        'wins a national contract',
    ],
    hiring: ['is hiring a Head of Supply Chain', 'adds 40 roles in operations'],
    funding: ['raises a $24M Series B', 'secures growth funding for Europe'],
    tech: ['moves its ERP to the cloud', 'rolls out warehouse automation'],
};

export const inventPerson = (random, domain, title = random.pick(TITLES)) => {
    const name = `${random.pick(FIRST_NAMES)} ${random.pick(LAST_NAMES)}`;
    // 555-01xx numbers are reserved for fiction.
    return {
        name,
        title,
        email: `${wordsOf(name).join('.')}@${domain}`,
        phone: `+1 202 555 01${random.between(10, 99)}`,
    };
};

const inventCompany = (random, stem) => {
    const industry = random.pick(Object.keys(TRADES));
    const [endings, trades] = TRADES[industry];
    const name = `${stem} ${random.pick(endings)}`;
    const domain = `${wordsOf(stem).join('')}.example`;
    return {
        name,
        domain,
        industry,
        employees: random.pick([12, 40, 90, 150, 300, 600, 1500, 4000]) + random.between(0, 60),
        region: random.pick(REGIONS),
        description: `${name} ${random.pick(trades)}. Founded in ${random.between(1968, 2021)}.`,
        people: random
            .shuffle(TITLES)
            .slice(0, random.between(2, 3))
            .map(title => inventPerson(random, domain, title)),
        signals: random
            .shuffle(Object.keys(HEADLINES))
            .slice(0, random.between(0, 2))
            .map(kind => ({
                kind,
                title: `${name} ${random.pick(HEADLINES[kind])}`,
                url: `https://${domain}/press/${kind}`,
                publishedAt: Date.now() - random.between(1, 150) * DAY_MS,
            })),
    };
};

/** Fictional companies with their people and signals. */
export const inventDirectory = (random, count) => {
    const pairsOf = (firsts, seconds, each, joint) =>
        firsts.flatMap(first =>
            random
                .shuffle(seconds.filter(second => second !== first))
                .slice(0, each)
                .map(second => first + joint + second),
        );
    const stems = random.shuffle([
        ...FOUNDERS,
        ...pairsOf(FOUNDERS, FOUNDERS, 2, ' & '),
        ...pairsOf(STARTS, ENDS, 7, ''),
    ]);
    return Array.from({ length: count }, (unused, index) => {
        const round = Math.floor(index / stems.length);
        return inventCompany(random, stems[index % stems.length] + (round ? ` ${round + 1}` : ''));
    });
};
