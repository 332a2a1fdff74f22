import { continents, countries } from 'countries-list';
import { textKey } from '../common/text.js';

const OTHER_NAMES = { US: ['USA', 'United States of America'], GB: ['UK', 'Great Britain'] };

let places;

/** Each known spelling → the place's own key, then the keys of the regions that contain it. */
const placesByName = () => {
    if (!places) {
        places = new Map();
        for (const [code, country] of Object.entries(countries)) {
            const keys = [textKey(country.name), textKey(continents[country.continent])];
            for (const name of [code, country.name, country.native, ...(OTHER_NAMES[code] ?? [])]) {
                places.set(textKey(name), keys);
            }
        }
    }
    return places;
};

/** The keys of every region that a company's location lies in, narrowest first. */
export const regionKeysOf = region => {
    const key = textKey(region);
    return key ? (placesByName().get(key) ?? [key]) : [];
};

/** The key of a region that an ICP names. */
export const regionKey = region => regionKeysOf(region)[0];
