import { getCountryDataList } from 'countries-list';
import { wordsOf } from '../common/text.js';
import { CITIES, COUNTRY_SPELLINGS, STATES, WORLD_REGIONS } from './placeNames.js';

/** One spelling of a place's name: no dots, postcode, "the" or "and". */
export const placeKey = text =>
    wordsOf(text.replace(/\.(?=\p{L}(\.|\s|$))/gu, ''))
        .filter(word => !/\d|^(the|and)$/.test(word))
        .join(' ');

const build = () => {
    const places = new Map();
    const cities = new Map();
    const byCode = new Map();
    const add = (names, place) =>
        new Set(names.map(placeKey).filter(Boolean)).forEach(key =>
            places.set(key, [...(places.get(key) ?? []), place]),
        );

    const countries = getCountryDataList();
    const codesOf = member =>
        member.startsWith('*')
            ? countries
                  .filter(each => (each.continents ?? [each.continent]).includes(member.slice(1)))
                  .map(each => each.iso2)
            : member;
    const regions = Object.entries(WORLD_REGIONS).map(([spellings, members]) => ({
        names: spellings.split('|'),
        codes: new Set(members.split(' ').flatMap(codesOf)),
    }));
    const regionsAround = codes =>
        regions
            .filter(region => codes.every(code => region.codes.has(code)))
            .map(region => region.names[0]);

    for (const { names, codes } of regions) {
        const within = [...new Set([names[0], ...regionsAround([...codes])])];
        add(names, { kind: 'region', name: names[0], within });
    }
    for (const { iso2, iso3, name, native, alias = [], capital } of countries) {
        const within = [name, ...regionsAround([iso2])];
        const place = { kind: 'country', name, country: iso2, within };
        const spellings = COUNTRY_SPELLINGS[iso2]?.split('|') ?? [];
        add([iso2, iso3, name, native, ...alias, ...spellings], place);
        byCode.set(iso2, place);
        cities.set(placeKey(capital), place);
    }
    for (const [country, list] of Object.entries(STATES)) {
        for (const state of list.split(',')) {
            const [, code, spellings] = state.match(/(\w+) (.+)/);
            const names = spellings.split('|');
            const within = [`${names[0]}, ${country}`, ...byCode.get(country).within];
            const place = { kind: 'state', name: names[0], country, within };
            add([code, `${country}-${code}`, ...names], place);
            byCode.set(`${country}-${code}`, place);
        }
    }
    for (const [code, names] of Object.entries(CITIES)) {
        names.split('|').forEach(name => cities.set(placeKey(name), byCode.get(code)));
    }
    return { places, cities };
};

let built;

/**
 * The world regions, countries and states that a key can mean, in that order. A place's `within`
 * names the place itself and then all that contain it.
 */
export const placesCalled = key => (built ??= build()).places.get(key) ?? [];

/** The country or state of a well-known city. */
export const homeOfCity = key => (built ??= build()).cities.get(key);
