import {
    COLLECTION_OF_TYPE,
    chunk,
    MAX_IN_VALUES,
    queryTerms,
    recordOf,
    wordsOf,
} from '@tackline/domain';
import { questionStems } from '../search/stems.js';
import { withTerms } from '../search/withTerms.js';

export const MAX_NAMED = 4;

const TYPES = ['company', 'contact', 'opportunity'];
const MAX_WORDS = 400;
const LONGEST_NAME = 6;
const MAX_WHOLE_NAMES = 60;
const MAX_PART_NAMES = 5;
// A part of a name that this many records share names none of them.
const TOO_COMMON = 8;

const UNSPACED = /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー])/u;
const UNSPACED_GAP = new RegExp(`(?<=${UNSPACED.source}) (?=${UNSPACED.source})`, 'gu');

// What sellers ask about. Such a word counts in a record's whole name, but never by itself.
const TRADE_STEMS = new Set(
    questionStems(
        `account amount attention best biggest brief buyer call close company compare contact date
        deal discover draft email first focus follow forecast going happened help know largest last
        latest list lost mail make meeting month need negotiate new next note open opportunity owns
        pipeline plan prep propose qualify quarter reply risk shorter stage status step summarise
        talk today total up week won worth write year`,
    ),
);

/** A text's words, with each character of an unspaced script as a word. */
const unitsOf = text =>
    wordsOf(text)
        .flatMap(word => word.split(UNSPACED))
        .filter(Boolean);

const keyOf = words => words.join(' ').replace(UNSPACED_GAP, '');

const readWords = question =>
    question
        .split(/[.!?\n]+\s/)
        .flatMap(sentence =>
            (sentence.match(/[\p{L}\p{N}\p{M}]+/gu) ?? []).flatMap((typed, place) =>
                unitsOf(typed).map(word => ({
                    word,
                    telling: questionStems(word).some(stem => !TRADE_STEMS.has(stem)),
                    capital: place > 0 && /^\p{Lu}./u.test(typed),
                })),
            ),
        )
        .slice(0, MAX_WORDS);

/** Every run of words that could be a name, the likeliest first. */
const phrasesOf = words => {
    const weightOf = word => 2 * word.capital + word.telling;
    return words
        .flatMap((first, start) =>
            words
                .slice(start, start + LONGEST_NAME)
                .map((last, offset) => words.slice(start, start + offset + 1)),
        )
        .filter(run => run.some(weightOf))
        .map(run => ({
            run,
            key: keyOf(run.map(({ word }) => word)),
            weight: Math.min(weightOf(run[0]), weightOf(run.at(-1))),
        }))
        .sort((a, b) => b.weight - a.weight || a.run.length - b.run.length);
};

const overlaps = (a, b) => a.run.some(word => b.run.includes(word));

const isSure = ({ whole, run }) => whole && run.length > 1;

const read = async (query, limit) => (await query.limit(limit).get()).docs.map(recordOf);

const wholeNames = (collection, phrases) =>
    chunk(phrases.slice(0, MAX_WHOLE_NAMES), MAX_IN_VALUES).map(async group => {
        const keys = [...new Set(group.map(({ key }) => key))];
        return (await read(collection.where('nameKey', 'in', keys), MAX_IN_VALUES)).map(record => ({
            record,
            whole: true,
            run: group.find(({ key }) => key === record.nameKey).run,
        }));
    });

const partNames = (collection, phrases, taken) =>
    phrases
        .filter(({ run, key, weight }) => weight && run.length <= 2 && key.length > 1)
        .filter(({ run }, index, [likeliest]) => run[0].capital || !likeliest.run[0].capital)
        .filter(phrase => !taken.some(match => overlaps(match, phrase)))
        .slice(0, MAX_PART_NAMES)
        .map(async ({ run, key }) => {
            const found = await read(withTerms(collection, queryTerms(key)), TOO_COMMON);
            const wanted = ` ${run.map(({ word }) => word).join(' ')} `;
            // A word in lower case may be any word, so it has to start the name.
            const fits = name => (run[0].capital ? name.includes(wanted) : name.startsWith(wanted));
            const named = found.filter(record => fits(` ${unitsOf(record.name).join(' ')} `));
            return named.length < TOO_COMMON
                ? named.map(record => ({ record, whole: false, run }))
                : [];
        });

export const companyIdOf = ({ type, record }) =>
    type === 'company' ? record.id : record.companyId;

/** Each word of the question goes to its best match. Equally good matches are all kept. */
const choose = (matches, uid) => {
    const scored = matches.map(match => {
        const backed = matches.some(
            other => companyIdOf(other) === companyIdOf(match) && !overlaps(other, match),
        );
        const merits = [
            backed,
            match.whole,
            match.type === 'company',
            match.record.ownerId === uid,
        ];
        return {
            ...match,
            score: merits.reduce((sum, merit) => sum * 2 + merit, match.run.length),
        };
    });
    return scored
        .sort((a, b) => b.score - a.score)
        .reduce((chosen, match) => {
            const beaten = other =>
                other.record.id === match.record.id ||
                (other.score > match.score && overlaps(other, match));
            return chosen.some(beaten) ? chosen : [...chosen, match];
        }, []);
};

/** A name that many records share, such as "Renewal", must not crowd out one that says whose. */
const clearestOf = chosen => {
    const namesakes = match => chosen.filter(other => overlaps(other, match)).length;
    const clear = chosen.filter(match => namesakes(match) < MAX_NAMED);
    return clear.length ? clear.sort((a, b) => namesakes(a) - namesakes(b)) : chosen;
};

/**
 * The companies, people and deals that a question names in whole or in part, each as
 * `{ type, record, sure }`. It takes two rounds of queries, whose reads do not grow with the team.
 */
export const findNamedRecords = async (context, question) => {
    const phrases = phrasesOf(readWords(question));
    const inEachType = async lookUp => {
        const answers = TYPES.flatMap(type =>
            lookUp(context.collection(COLLECTION_OF_TYPE[type])).map(async matches =>
                (await matches).map(match => ({ ...match, type })),
            ),
        );
        return (await Promise.all(answers)).flat();
    };
    const whole = await inEachType(collection => wholeNames(collection, phrases));
    const parts = await inEachType(collection =>
        partNames(collection, phrases, whole.filter(isSure)),
    );
    return clearestOf(choose([...whole, ...parts], context.uid))
        .slice(0, MAX_NAMED)
        .map(match => ({ type: match.type, record: match.record, sure: isSure(match) }));
};
