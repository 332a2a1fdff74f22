import * as v from 'valibot';
import { idField, nameField } from '../common/fields.js';
import { STAGES } from '../pipeline/stages.js';
import { IMPORT_KIND_LABELS, MAX_IMPORT_COLUMNS } from './fields.js';

/** How many of a file's stage names, or owner names, a preview lists. */
export const MAX_IMPORT_LABELS = 100;

/** What Windows saves a plain CSV file as, by where it was set up. */
export const CODE_PAGE_LABELS = {
    'windows-1252': 'Western European',
    'windows-1250': 'Central European',
    'windows-1251': 'Cyrillic',
    'windows-1253': 'Greek',
    'windows-1254': 'Turkish',
    shift_jis: 'Japanese',
    gb18030: 'Chinese',
    'euc-kr': 'Korean',
};

const mapOf = value =>
    v.pipe(
        v.record(v.pipe(v.string(), v.nonEmpty(), v.maxLength(300)), value),
        v.maxEntries(MAX_IMPORT_LABELS * 5),
    );

const position = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_IMPORT_COLUMNS));

/** What a seller changed in the preview. Whatever is left out follows the server's suggestion. */
export const importChoicesSchema = v.partial(
    v.object({
        kind: v.picklist(Object.keys(IMPORT_KIND_LABELS)),
        sheet: position,
        hasHeader: v.boolean(),
        mapping: mapOf(v.pipe(v.array(position), v.maxLength(10))),
        encoding: v.picklist(Object.keys(CODE_PAGE_LABELS)),
        dateOrder: v.picklist(['day_first', 'month_first']),
        stages: mapOf(v.picklist(STAGES)),
        owners: mapOf(idField()),
        fallbackCompany: nameField('Enter a company name'),
        named: v.boolean(),
    }),
);
