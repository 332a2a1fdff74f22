// Quotes are told by their shape and not their wording, so this holds in any language.

const QUOTED = /^\s*>/;
const HEADER_LINE = /^\*?\p{L}[\p{L} ]{0,19}\s?[:：]\*?\s*\S/u;
const FROM_LINE = /^\*?(from|von|de|da|van|fr[aå]n?|od|от)\s?:/i;
const ORIGINAL_RULE = /^\s*-{3,20} ?\p{L}[\p{L}' ]{2,40}-{3,20}\s*$/u;
const TIME_OR_YEAR = /\d[:.h]\d\d|\b(19|20)\d\d\b/;
const WROTE =
    /wrote|[eé]crit|schrieb|escribi|escreveu|scritto|schreef|skrev|kirjoitti|napisa|pisze|napsal|писал|写道|작성|<[^<>@]{1,64}@/i;
const OUR_FOOTER = /\?token=[0-9a-f]{32}|^\s*Unsubscribe:\s*$/;

/** "On 7 Jan 2027, Ada <ada@keel.example> wrote:" */
const introducesQuote = line =>
    line.length < 400 &&
    /[:：]$/.test(line.trimEnd()) &&
    TIME_OR_YEAR.test(line) &&
    WROTE.test(line);

/** Outlook's From, Sent, To and Subject lines. Unlike a signature's, one has a date and time. */
const startsHeaderBlock = (lines, index) => {
    const block = lines.slice(index, index + 6);
    return (
        HEADER_LINE.test(block[0]) &&
        block.filter(line => HEADER_LINE.test(line)).length >= 3 &&
        block.slice(0, 4).some(line => /\d:\d\d/.test(line) && /\d{4}|\d\/\d/.test(line)) &&
        block.slice(0, 2).some(line => FROM_LINE.test(line) || line.includes('@'))
    );
};

/** How many lines from `index` introduce a quote. Mail programs wrap a long introduction. */
const introductionAt = (lines, index) => {
    const [line, next = ''] = lines.slice(index, index + 2);
    if (introducesQuote(line)) {
        return 1;
    }
    return TIME_OR_YEAR.test(line) && !introducesQuote(next) && introducesQuote(line + next)
        ? 2
        : 0;
};

/** What the sender wrote, without the mail that they quote. Answers between quotes are kept. */
export const ownWordsOf = text => {
    const lines = text.split('\n');
    const own = [];
    for (let index = 0; index < lines.length; index += 1) {
        const line = lines[index];
        if (QUOTED.test(line) || OUR_FOOTER.test(line)) {
            continue;
        }
        const introduction = introductionAt(lines, index);
        const unmarkedQuote =
            introduction && !lines.slice(index, index + 6).some(each => QUOTED.test(each));
        if (unmarkedQuote || ORIGINAL_RULE.test(line) || startsHeaderBlock(lines, index)) {
            break;
        }
        if (introduction) {
            index += introduction - 1;
        } else if (!/^_{10,}$/.test(line.trim())) {
            own.push(line.trimEnd());
        }
    }
    return own
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim();
};
