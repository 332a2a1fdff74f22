import { textKey } from '../common/text.js';
import { homeOfCity, placeKey, placesCalled } from './gazetteer.js';

const NO_PLACE = /^(n a|none|null|unknown|)$/;

const PART_OF_A_PLACE =
    /^greater |\b((north|south)?(east|west)|north|south)(ern)?\b|\b(central|metro(politan)?|area|region)\b/g;

/** The place that holds an area such as "Greater Boston" or "US West". */
const placeAround = key => {
    const core = key.replace(PART_OF_A_PLACE, '').trim();
    const [place = homeOfCity(core), other] = placesCalled(core);
    return core && !other ? place : undefined;
};

const isWide = key => placesCalled(key).some(place => place.kind !== 'state');

/** What the last part means after the others: a state, unless they point to another country. */
const readLast = (last, earlier) => {
    const readings = placesCalled(last);
    const hints = earlier.flatMap(part => [
        homeOfCity(part),
        ...placesCalled(part).filter(place => place.kind === 'state' || part === last),
    ]);
    return (
        readings.find(place => hints.some(hint => hint && hint.country === place.country)) ??
        readings.find(place => earlier.length > 0 && place.country === 'US') ??
        readings[0]
    );
};

/** "Germany, France" and "DE, AT" are lists. "MH, India" and "Georgia, USA" are addresses. */
const isList = (parts, place) =>
    place?.kind !== 'state' &&
    parts.every(isWide) &&
    (parts.every(part => part.length === 2) ||
        parts.every(part => part.length > 2 || part === 'us' || part === 'uk'));

/** Reads the parts of an address from its end. Gives the narrowest known `place` and the `towns`. */
const readAddress = parts => {
    const towns = parts.slice(0, -1);
    const last = parts[parts.length - 1];
    const place = readLast(last, towns);
    if (!place) {
        const [rest] = towns.length ? readAddress(towns) : [];
        return [
            {
                place: homeOfCity(last) ?? rest?.place ?? placeAround(last),
                towns: [...(rest?.towns ?? []), last],
            },
        ];
    }
    const inner = towns[towns.length - 1];
    const state = placesCalled(inner).find(
        each => each.kind === 'state' && place.kind === 'country' && each.country === place.country,
    );
    if (state) {
        return [{ place: state, towns: towns.slice(0, -1) }];
    }
    if (isList(parts, place)) {
        return parts.map(part => ({ place: placesCalled(part)[0], towns: [] }));
    }
    if (place.kind === 'region') {
        return readAddress(towns).map(each => ({ ...each, place: each.place ?? place }));
    }
    const home = homeOfCity(inner);
    return [{ place: home?.within.includes(place.within[0]) ? home : place, towns }];
};

/** "Austin TX" and "Berlin Germany" end in a place, though no comma says so. "New England" does not. */
const splitEnding = part => {
    const words = part.trim().split(/\s+/);
    const at = words.findIndex((word, index) => {
        const ending = words.slice(index).join(' ');
        const key = placeKey(ending);
        return placesCalled(key).length && (key.length > 3 || ending === ending.toUpperCase());
    });
    return at > 0 &&
        !/^new$/i.test(words[at - 1]) &&
        !placesCalled(placeKey(part)).length &&
        !homeOfCity(placeKey(part))
        ? [words.slice(0, at).join(' '), words.slice(at).join(' ')]
        : [part];
};

const isOneName = text => placesCalled(placeKey(text)).length > 0;

/** A town loses its postcode, but a sales territory such as "Zone 2" keeps its number. */
const townKey = text => textKey(text.replace(/\d{4,}(-\d+)?/g, ''));

const readLocations = region => {
    const text = String(region ?? '').slice(0, 500);
    if (NO_PLACE.test(textKey(text))) {
        return [];
    }
    return (isOneName(text) ? [text] : text.split(/[;|/\n]/)).flatMap(location => {
        const parts = (isOneName(location) ? [location] : location.split(/[,()]| [-–] /))
            .flatMap(part => (isOneName(part) ? [part] : part.split(/ (?:&|and) /)))
            .flatMap((part, index, all) => (index === all.length - 1 ? splitEnding(part) : [part]))
            .map(part => (isOneName(part) ? placeKey(part) : townKey(part)))
            .filter(Boolean);
        return parts.length ? readAddress(parts) : [];
    });
};

/** A town's keys, most exact first. A town's name is in lower case and a known place's is not. */
const keysOfTown = (town, place) => [
    ...(place?.country ? place.within.slice(0, place.kind === 'state' ? 2 : 1) : []).map(
        name => `${town}, ${name}`,
    ),
    town,
];

/** The keys of every town, state, country and world region that a company's location lies in. */
export const regionKeysOf = region => [
    ...new Set(
        readLocations(region).flatMap(({ place, towns }) => [
            ...towns.flatMap(town => keysOfTown(town, place)),
            ...(place?.within ?? []),
        ]),
    ),
];

/** The keys that a region in an ICP asks for. A bare code is a country's; "Georgia" is both. */
export const wantedRegionKeys = region => {
    const key = placeKey(String(region ?? ''));
    if (key.length > 3 && placesCalled(key).length) {
        return placesCalled(key).map(place => place.within[0]);
    }
    return readLocations(region).map(({ place, towns }) =>
        towns.length ? keysOfTown(towns[0], place)[0] : place.within[0],
    );
};

/** The states, countries and world regions of a location, by the names that an ICP would use. */
export const regionNamesOf = region => [
    ...new Set(
        readLocations(region).flatMap(({ place }) =>
            place ? [place.name, ...place.within.slice(1, -1)] : [],
        ),
    ),
];

/** 'region', 'country' or 'state'. */
export const placeKindOf = name => placesCalled(placeKey(name))[0]?.kind;

/** A location for display: a bare code becomes its country's or state's name. */
export const formatRegion = region => {
    const text = (region ?? '').trim();
    const [place] = /^[a-z.]{2,6}$/i.test(text) ? placesCalled(placeKey(text)) : [];
    return place?.country && placeKey(text).length <= 3 ? place.name : text;
};
