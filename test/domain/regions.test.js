import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRegion, regionKeysOf, scoreCompany } from '@tackline/domain';

const liesIn = (region, wanted) => scoreCompany({ region }, { regions: [wanted] }).score === 20;

// A company's location, the ICP regions that hold it, and some that do not.
const CASES = [
    ['us', 'United States|USA|U.S.|U.S.A.|North America|NA|Americas', 'Europe|LATAM|Texas'],
    ['DE', 'Germany|Deutschland|DEU|Europe|EU|EMEA|DACH', 'Delaware|US|Nordics'],
    ['Wilmington, DE', 'US|Delaware|Wilmington', 'DE|Germany|Europe'],
    ['Munich, DE', 'Germany|Munich|DACH', 'US|Delaware'],
    ['Parsippany, New Jersey', 'US|NJ|New Jersey', 'Jersey|Europe'],
    ['San Francisco, CA, USA', 'California|US|San Francisco|San Francisco, CA', 'Canada|Texas'],
    ['Toronto, ON, CA', 'Canada|Ontario|North America', 'US|California'],
    ['London, UK; Remote', 'United Kingdom|GB|Europe|EMEA|UK&I|London|Remote', 'EU|Ukraine'],
    ['London, Ontario', 'Canada', 'UK|London, UK'],
    ['Glasgow, Scotland', 'UK|Scotland', 'England'],
    ['Atlanta, Georgia', 'US|Georgia', 'Asia|EMEA'],
    ['Tbilisi, Georgia', 'Georgia|GE|EMEA', 'US|Georgia, US'],
    ['Santa Fe, New Mexico', 'US', 'Mexico|LATAM'],
    ['New England', 'New England', 'UK'],
    ['Lebanon, PA', 'Pennsylvania', 'Lebanon|Panama'],
    ['Lagos, LA, Nigeria; LA, Nigeria', 'Africa|EMEA', 'Laos|US'],
    ['San Mateo, CA, USA; Helsinki, Finland', 'US|Nordics', 'APAC'],
    ['Perth, WA', 'Australia|APAC|ANZ', 'US'],
    ['Washington, D.C.', 'US|District of Columbia', 'Washington'],
    ['500 Main St, Austin TX 78701', 'Texas|Austin', 'Mexico'],
    ['Amsterdam, NL', 'Netherlands|The Netherlands|Benelux', 'Canada'],
    ['São Paulo', 'Brazil|LATAM|South America', 'EMEA'],
    ['Mexico', 'LATAM|North America', 'South America'],
    ['Israel', 'EMEA|Middle East', 'APAC'],
    ['Korea, Republic of', 'South Korea|APAC|Asia-Pacific', 'North Korea'],
    ['Trinidad & Tobago', 'TT|Caribbean', 'Europe'],
    ['Remote (US)', 'United States', 'Canada'],
    ['Germany, France', 'Germany|France', 'Spain'],
    ['France', 'Germany, France|US/France|Spain & France', 'Paris|Germany, Spain'],
    ['DACH', 'DACH|Europe|EMEA', 'Germany'],
    ['Greater Seattle Area', 'Washington|US', 'Canada'],
    ['US West', 'US West|US', 'US East'],
    ['North Georgia', 'North Georgia', 'Asia'],
    ['Niederlande', 'NL|Benelux', 'DACH'],
    ['Zone 2', 'zone 2', 'Zone 3'],
];

for (const [region, inside, outside] of CASES) {
    test(`“${region}” lies in ${inside.split('|')[0]}`, () => {
        assert.deepEqual(
            [...inside.split('|'), ...outside.split('|')].filter(wanted => liesIn(region, wanted)),
            inside.split('|'),
        );
    });
}

test('any location that can be read lies in itself', () => {
    const pieces = ['DE', 'Georgia', 'EMEA', 'Paris', 'and', 'the', '10115', 'x', 'USA', '北京'];
    const location = fc
        .array(fc.constantFrom(...pieces, ', ', ', ', ' ', '; ', ' (', ' & '), { maxLength: 7 })
        .map(parts => parts.join(''));
    fc.assert(
        fc.property(location, text => regionKeysOf(text).length === 0 || liesIn(text, text)),
        { seed: 6, numRuns: 2000 },
    );
});

test('a blank location is unknown', () => {
    for (const region of [undefined, null, ' ', 'N/A', 'none']) {
        assert.equal(scoreCompany({ region }, { regions: ['US'] }).parts.region, 'unknown');
    }
});

test('a code is shown as its name, and anything else as written', () => {
    assert.deepEqual(['us', 'DE', 'GBR', 'TX', 'EU', 'Wilmington, DE'].map(formatRegion), [
        'United States',
        'Germany',
        'United Kingdom',
        'Texas',
        'EU',
        'Wilmington, DE',
    ]);
});
