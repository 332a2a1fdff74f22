import { addDays } from '@tackline/domain';

const LANGUAGES = [
    'en',
    'de',
    'fr',
    'es',
    'it',
    'pt',
    'nl',
    'sv',
    'fi',
    'ru',
    'uk',
    'ja',
    'zh',
    'ko',
];
const READ_LENGTH = 1200;
const LONGEST_ABSENCE_DAYS = 400;
const LONGEST_WITHOUT_A_YEAR = 270;

const dayIn = parts =>
    new Date(Date.UTC(parts.get('year'), parts.get('month') - 1, parts.get('day')))
        .toISOString()
        .slice(0, 10);

/**
 * The day that an out-of-office names for the return: the last one ahead that it mentions. Of two
 * readings of the same words the fuller one counts, then the nearer: 02/03 is February or March.
 */
export const readReturnDay = async (text, today) => {
    const chrono = await import('chrono-node');
    const reference = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
    const readings = [chrono.en.GB, ...LANGUAGES.map(language => chrono[language].casual)]
        .flatMap(parser =>
            parser.parse(text.slice(0, READ_LENGTH), reference, { forwardDate: true }),
        )
        .map(({ index, text: words, start, end }) => {
            const parts = end ?? start;
            const known = ['day', 'month', 'year'].filter(part => parts.isCertain(part));
            const dated = known.includes('day');
            // A short weekday is a common word in some other language: "sat", "to", "mon".
            const named = parts.isCertain('weekday') && /\p{L}{5}|\p{Lo}/u.test(words);
            return {
                from: index,
                to: index + words.length,
                day: dayIn(parts),
                known,
                dated,
                named,
            };
        })
        .filter(({ dated, named }) => dated || named);

    const isAhead = ({ day, known }) =>
        day > today &&
        day <=
            addDays(today, known.includes('year') ? LONGEST_ABSENCE_DAYS : LONGEST_WITHOUT_A_YEAR);
    const fullness = ({ known, from, to }) =>
        known.length * 1000 + (known.length === 3 ? 0 : to - from);
    const beats = (other, reading) =>
        other.from < reading.to &&
        reading.from < other.to &&
        (fullness(other) > fullness(reading) ||
            (fullness(other) === fullness(reading) && isAhead(other) && other.day < reading.day));

    const best = readings.filter(
        each => isAhead(each) && !readings.some(other => beats(other, each)),
    );
    const dates = best.filter(({ dated }) => dated);
    return (
        (dates.length ? dates : best)
            .map(({ day }) => day)
            .sort()
            .at(-1) ?? null
    );
};
