import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const escaped = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

// The library skips text in CDATA, and counts days from 1904 only when that flag is "1", where
// LibreOffice writes "true".
const MISREAD = ['<![CDATA[', 'date1904="true"'];

const respelled = xml =>
    xml
        .replace(/<!\[CDATA\[([^]*?)(?:\]\]>|$)/g, (section, text) => escaped(text))
        .replace(/(?<=\s)date1904="true"/, 'date1904="1"');

const legible = bytes => {
    const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    const misread = Object.entries(parts)
        .map(([name, part]) => [name, Buffer.from(part.buffer, part.byteOffset, part.length)])
        .filter(([, xml]) => MISREAD.some(spelling => xml.includes(spelling)));
    misread.forEach(([name, xml]) => (parts[name] = Buffer.from(respelled(xml.toString()))));
    return misread.length ? zipSync(parts, { level: 0 }) : bytes;
};

const textOfCell = cell => {
    if (cell instanceof Date) {
        return cell.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
    }
    // A fourth decimal keeps 12.345 from being read as twelve thousand.
    return typeof cell === 'number' ? String(cell).replace(/\.\d{3}$/, '$&0') : String(cell ?? '');
};

const rowsOf = data =>
    data.flatMap((cells, index) =>
        cells.some(cell => cell !== null) ? { line: index + 1, cells: cells.map(textOfCell) } : [],
    );

const sheets = await readExcelFile(legible(workerData));
// A sheet that is a chart has no data.
parentPort.postMessage(sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: rowsOf(data) })));
