import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { MAX_IMPORT_ROWS, MAX_UPLOAD_BYTES, scoreCompany } from '@tackline/domain';
import { guardCell, unguardCell } from '../../backend/src/transfer/csv.js';
import { readRecords } from '../../backend/src/transfer/readRecords.js';
import { csvOf, workbookOf } from '../support/transfer.js';

const columnOf = async (kind, field, heading, cells, choices) => {
    const lines = cells.map((cell, index) => `Row ${index},"${cell}"`);
    const read = await readRecords(csvOf(`Name,${heading}`, ...lines), kind, choices);
    return { ...read, values: read.records.map(record => record[field]) };
};

const dates = (cells, choices) =>
    columnOf('opportunities', 'closeDate', 'Close date', cells, choices);

const linesOf = ({ problems }) => problems.map(({ line }) => line);

const DEALS = [
    ['Deal name', 'Company', 'Amount', 'Stage', 'Close date'],
    ['Renewal for the new season', 'Müller & Söhne', '1250.5', 'Proposal', '2027-03-01'],
    ['Pilot in the north of the city', 'Café Crème', '90000', 'Closed Won', '2027-07-13'],
];
const textOf = (rows, separator = ',', end = '\n') =>
    rows.map(row => row.join(separator)).join(end);

test('a table gives the same records however it was saved', async () => {
    const { records } = await readRecords(Buffer.from(textOf(DEALS)), 'opportunities');
    assert.deepEqual(records[0], {
        name: 'Renewal for the new season',
        companyName: 'Müller & Söhne',
        amount: 125_050,
        currency: 'USD',
        stage: 'propose',
        closeDate: '2027-03-01',
    });
    const [header, ...rows] = DEALS;
    const typed = rows.map(row => row.with(2, Number(row[2])).with(4, new Date(row[4])));
    const forms = {
        'mark, semicolons, CRLF, blank rows and notes': `\ufeffPipeline, Q1\r\n\r\n${textOf(DEALS, ';', '\r\n;;;;\r\n')}`,
        'tabs in UTF-16': iconv.encode(textOf(DEALS, '\t'), 'utf16'),
        'Windows-1252': iconv.encode(textOf(DEALS), 'windows-1252'),
        'a separator line and decimal commas': `sep=;\n${textOf(DEALS, ';').replace('.5', ',50')}`,
        'capitals and underscores': textOf([
            header.map(name => name.toUpperCase().replace(' ', '_')),
            ...rows,
        ]),
        'a report’s footer': `${textOf(DEALS)}\n\n"My deals"\n"Confidential Information - Do Not Distribute"\n`,
        'a workbook’s second sheet': workbookOf({
            About: [['Made by sales']],
            Deals: [['Q1'], [], header, ...typed],
        }),
    };
    for (const [form, file] of Object.entries(forms)) {
        const read = await readRecords(Buffer.from(file), 'opportunities');
        assert.deepEqual([read.records, read.problems], [records, []], form);
    }
});

test('one date that fits a single order settles its whole column', async () => {
    assert.deepEqual((await dates(['01-03-2017', '13-07-2017'])).values, [
        '2017-03-01',
        '2017-07-13',
    ]);
    assert.deepEqual((await dates(['1/3/17', '7/13/17 9:30 PM'])).values, [
        '2017-01-03',
        '2017-07-13',
    ]);
});

test('dates that fit both orders are asked about, never guessed', async () => {
    const cells = ['01/03/2027', '04/05/2027'];
    const asked = await dates(cells);
    assert.deepEqual(asked.values, [null, null]);
    assert.deepEqual(
        [asked.questions[0].about, asked.questions[0].example],
        ['dateOrder', '01/03/2027'],
    );
    assert.deepEqual((await dates(cells, { dateOrder: 'day_first' })).values, [
        '2027-03-01',
        '2027-05-04',
    ]);
    assert.deepEqual((await dates(['02/02/2027'])).questions, []);
});

test('a date may be spelled in many ways, and one that is none is reported', async () => {
    const spellings = [
        '1 Mar 2027',
        'Monday, March 1st, 2027',
        '01-MAR-27',
        '1. März 2027',
        '2027/3/1',
        '20270301',
        '46447',
        '2027-03-01T23:30:00-08:00',
        '1803902400000',
    ];
    const read = await dates([...spellings, '2027-02-30', 'Q3', 'March 2027']);
    assert.deepEqual(read.values, [...spellings.map(() => '2027-03-01'), null, null, null]);
    assert.equal(read.problems.length, 3);
});

test('employees may be a range, open-ended, unknown or spoilt by a spreadsheet', async () => {
    const cells = [
        '51-200',
        '10,001+',
        'NA',
        'Jan-50',
        '1.2k',
        '250.0',
        '1,001 to 5,000 employees',
    ];
    const read = await columnOf('companies', 'employees', '# Employees', cells);
    assert.deepEqual(read.values, [126, 10_001, null, null, 1200, 250, 3001]);
    assert.deepEqual(linesOf(read), [5]);
    assert.match(read.problems[0].message, /“Jan-50” looks like a range/);
});

test('an amount takes its currency and scale from its cell or heading', async () => {
    const amounts = async (heading, ...cells) =>
        (await columnOf('opportunities', 'amount', heading, cells)).records.map(
            ({ amount, currency }) => `${amount} ${currency}`,
        );
    assert.deepEqual(await amounts('Value', '€1.250,50', '£25k', '1.5E7', ''), [
        '125050 EUR',
        '2500000 GBP',
        '1500000000 USD',
        '0 USD',
    ]);
    assert.deepEqual(await amounts('Value (€k)', '12.5'), ['1250000 EUR']);
    assert.deepEqual(await amounts('Value', '950.000', '1200.000'), ['95000 USD', '120000 USD']);
    const workbook = workbookOf({
        Deals: [
            ['Deal', 'Amount'],
            ['Pilot', 12.346],
        ],
    });
    assert.equal((await readRecords(workbook, 'opportunities')).records[0].amount, 1235);
});

test('links to one directory are not domains, but tell namesakes apart', async () => {
    const { records, problems } = await readRecords(
        csvOf(
            'Company,Website',
            'Atlas,https://firms.example/c/atlas',
            'Atlas,https://firms.example/c/atlas-2',
            'Borealis,https://firms.example/c/borealis',
        ),
        'companies',
    );
    assert.deepEqual(
        records.map(({ domain }) => domain),
        [null, null, null],
    );
    assert.equal(new Set(records.map(({ externalId }) => externalId)).size, 3);
    assert.deepEqual(problems, []);

    const mixed = await columnOf('companies', 'domain', 'URL', [
        'https://www.Acme.com/about?x=1',
        'facebook.com/joes',
        'a.com.cy',
    ]);
    assert.deepEqual([mixed.values, linesOf(mixed)], [['acme.com', null, 'a.com.cy'], [3]]);
});

test('a country’s code after a town is not taken for a US state', async () => {
    const file = csvOf(
        'Name,City,Country',
        'A,Lemgo,DE',
        'B,Surat,in',
        'C,Berlin,DE',
        'D,,CA',
        'E,Lyon,FR',
    );
    const { records } = await readRecords(file, 'companies');
    assert.deepEqual(
        records.map(({ region }) => region),
        ['Lemgo, Germany', 'Surat, India', 'Berlin, DE', 'CA', 'Lyon, FR'],
    );
});

test('a US state is not taken for a country', async () => {
    const { records } = await columnOf('companies', 'region', 'State', ['CA', 'DE', 'TX']);
    const scores = region =>
        records.map(record => scoreCompany(record, { regions: [region] }).score);
    assert.deepEqual(
        [scores('United States'), scores('Canada')],
        [
            [20, 20, 20],
            [0, 0, 0],
        ],
    );
});

test('Title is a deal’s name, a job title or an honorific', async () => {
    const first = async (kind, ...lines) => (await readRecords(csvOf(...lines), kind)).records[0];
    assert.equal((await first('opportunities', 'Title,Value', 'New roof,100')).name, 'New roof');
    assert.equal((await first('contacts', 'Name,Title', 'Ada Keel,CFO')).title, 'CFO');
    assert.equal(
        (await first('contacts', 'Title,Name,Job Title', 'Capt.,Ada Keel,CFO')).title,
        'CFO',
    );
    assert.equal((await first('contacts', 'Title,Name,Job Title', 'Capt.,Ada Keel,')).title, '');
    assert.equal((await first('contacts', 'Title,Name', 'Dr.,Ada Keel')).title, '');
});

test('a lone accent in English text, and a comma in a single column, stay as they are', async () => {
    const names = [
        'The Office of the Harbour and the Ship',
        'José and the Team, Inc.',
        'The Other One',
    ];
    const { records } = await readRecords(csvOf('Company', ...names), 'companies');
    assert.deepEqual(
        records.map(({ name }) => name),
        names,
    );
});

test('a file without a header keeps its first row, and asks for a check', async () => {
    const read = await readRecords(
        csvOf('Acme AB,http://acme.se', 'Company,https://company.se'),
        'companies',
    );
    assert.deepEqual(
        read.records.map(({ name, domain }) => `${name} ${domain}`),
        ['Acme AB acme.se', 'Company company.se'],
    );
    assert.deepEqual(read.questions, [{ about: 'columns' }]);
    const [ada] = (await readRecords(csvOf('Ada,Keel,ada@acme.se'), 'contacts')).records;
    assert.deepEqual([ada.name, ada.email], ['Ada Keel', 'ada@acme.se']);
});

test('every row is a record or is refused, with the line that it starts on', async () => {
    const read = await readRecords(
        csvOf(
            'Deal,Company,Amount',
            '"Two\r\nlines",Acme,Call for quote',
            '',
            ',,5',
            'Pilot,Acme, Inc.,5',
            'Deal,Company,Amount',
            'Refund,Acme,-5',
            'Total,,10',
        ),
        'opportunities',
    );
    assert.deepEqual(
        read.records.map(({ name, amount }) => [name, amount]),
        [
            ['Two lines', 0],
            ['Refund', 0],
        ],
    );
    assert.deepEqual(
        read.problems.map(({ line, refused }) => `${line} ${refused}`),
        ['2 false', '5 true', '6 true', '7 true', '8 false', '9 true'],
    );
    assert.equal(read.rowCount, 6);
});

test('a file that cannot be read is refused with its cause', async () => {
    const hugeWorkbook = zipSync({ 'xl/1.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
    const oldWorkbook = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
    for (const [file, cause] of [
        [Buffer.alloc(0), /empty/],
        [csvOf(',,', ''), /empty/],
        [Buffer.alloc(MAX_UPLOAD_BYTES + 1), /limit is 25 MB/],
        [csvOf('Name', 'A\n'.repeat(MAX_IMPORT_ROWS + 1)), /more than 100,000 rows/],
        [csvOf('Name,Size', 'A,1', '"B,2', 'C,3'), /quotation mark near line 3/],
        [csvOf('Employees,Country', '10,Spain'), /No column holds a name/],
        [csvOf('%PDF-1.7'), /isn’t a CSV or XLSX/],
        [hugeWorkbook, /too large to open/],
        [oldWorkbook, /password or is in the old XLS format/],
        [workbookOf({ A: [['Name']] }).subarray(0, 200), /can’t be opened/],
    ]) {
        await assert.rejects(readRecords(file, 'companies'), cause);
    }
});

test('a guarded cell starts no formula, and reads back as it was', () => {
    const cells = fc.string({ unit: fc.constantFrom(..."'=+-@\t 01a") });
    fc.assert(
        fc.property(cells, text => {
            assert.doesNotMatch(guardCell(text), /^\s*[=+\-@]|^\t/);
            assert.equal(unguardCell(guardCell(text)), text);
        }),
        { seed: 10, numRuns: 500 },
    );
});

test('a heading’s unit and a column’s other values decide what a number is', async () => {
    for (const [heading, cells, cents] of [
        ['amount_cents', ['4550'], 4550],
        ['value_k', ['4.5'], 450_000],
        ['T&M value', ['45'], 4500],
        ['Value per m', ['45'], 4500],
        ['Amount', ['666,667', '20,5'], 66_667],
        ['Amount', ['666,667', '20'], 66_666_700],
    ]) {
        const { values } = await columnOf('opportunities', 'amount', heading, cells);
        assert.equal(values[0], cents, `${heading}: ${cells}`);
    }
    const currencies = await columnOf('opportunities', 'currency', 'Amount', ['9 Kč', 'Fr. 9.–']);
    assert.deepEqual(currencies.values, ['CZK', 'CHF']);
    const sizes = await columnOf('companies', 'employees', 'Employees (000s)', ['2.125']);
    assert.deepEqual(sizes.values, [2125]);
});

test('a column about the record’s upkeep is not taken for a field that it looks like', async () => {
    const deals = await readRecords(
        csvOf('ID,Amount,Created', '7,90,2027-01-05 10:00 UTC'),
        'opportunities',
    );
    assert.deepEqual([deals.records[0].name, deals.records[0].closeDate], ['Deal 7', null]);
    const contacts = await columnOf('contacts', 'email', 'Added by', ['ben@keel.example']);
    assert.deepEqual(contacts.values, [null]);
});

test('a deal with several associated companies goes under the first', async () => {
    const { values } = await columnOf('opportunities', 'companyName', 'Associated Company', [
        'Keel;Tide',
    ]);
    assert.deepEqual(values, ['Keel']);
});

test('a workbook may count its days from 1904, and have a chart for a sheet', async () => {
    for (const flag of ['1', 'true']) {
        const files = unzipSync(
            workbookOf({
                Deals: [
                    ['Deal', 'Close date'],
                    ['Refit', new Date('2023-03-13')],
                ],
            }),
        );
        files['xl/workbook.xml'] = strToU8(
            strFromU8(files['xl/workbook.xml']).replace(
                '<sheets>',
                `<workbookPr date1904="${flag}"/><sheets><sheet name="Chart" sheetId="9" r:id="c"/>`,
            ),
        );
        const { records } = await readRecords(zipSync(files), 'opportunities');
        assert.equal(records[0].closeDate, '2027-03-14', flag);
    }
});

test('a workbook’s text may be stored as CDATA', async () => {
    const files = unzipSync(workbookOf({ Firms: [['Name'], ['Keel'], ['Luff']] }));
    files['xl/1.xml'] = strToU8(
        strFromU8(files['xl/1.xml']).replace('Keel', '<![CDATA[Køl & Sons <AS> &amp; $1]]>'),
    );
    const { records } = await readRecords(zipSync(files), 'companies');
    assert.deepEqual(
        records.map(({ name }) => name),
        ['Køl & Sons <AS> &amp; $1', 'Luff'],
    );
});

test('a file in a code page asks which, and is read by the answer', async () => {
    const bytes = iconv.encode('Name,Industry\nŁódź Logistics,Freight\n', 'windows-1250');
    const [question] = (await readRecords(bytes, 'companies')).questions;
    assert.deepEqual(
        [question.about, question.readings['windows-1250'], question.readings['windows-1252']],
        ['encoding', 'Łódź', '£ódŸ'],
    );
    const { records } = await readRecords(bytes, 'companies', { encoding: 'windows-1250' });
    assert.equal(records[0].name, 'Łódź Logistics');
    assert.deepEqual((await readRecords(csvOf('Name', 'Łódź'), 'companies')).questions, []);
});
