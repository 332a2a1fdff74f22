import { strToU8, zipSync } from 'fflate';
import { uploadFile } from '../../dev/seed/files.js';

const escaped = text => text.replace(/[&<]/g, mark => `&#${mark.charCodeAt(0)};`);

const cellXml = (cell, address) => {
    if (cell instanceof Date) {
        return `<c r="${address}" s="1"><v>${cell / 86_400_000 + 25_569}</v></c>`;
    }
    return typeof cell === 'number'
        ? `<c r="${address}"><v>${cell}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
};

const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells
        .map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${row + 1}`))
        .join('')}</row>`;

/** An XLSX file from sheet name → rows of texts, numbers and dates. */
export const workbookOf = sheets => {
    const names = Object.keys(sheets);
    const each = toXml => names.map((name, index) => toXml(name, index + 1)).join('');
    const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    const files = {
        'xl/workbook.xml': `<workbook xmlns:r="${types}"><sheets>${each(
            (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`,
        )}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>${each(
            (name, n) => `<Relationship Id="s${n}" Type="${types}/worksheet" Target="${n}.xml"/>`,
        )}<Relationship Id="styles" Type="${types}/styles" Target="styles.xml"/></Relationships>`,
        'xl/styles.xml':
            '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    };
    names.forEach((name, index) => {
        const rows = sheets[name].map(rowXml).join('');
        files[`xl/${index + 1}.xml`] = `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
    });
    return zipSync(
        Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
    );
};

/** A CSV file from its lines. */
export const csvOf = (...lines) => Buffer.from(`${lines.join('\n')}\n`);

export const uploadTable = (person, bytes) => uploadFile(person, 'table.csv', bytes);
