import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const DAYS_FROM_1900_TO_1904 = 1462;

// The library counts days from 1904 when this flag is "1". LibreOffice writes "true".
const missesEpoch = Object.values(
    unzipSync(workerData, { filter: ({ name }) => name === 'xl/workbook.xml' }),
).some(xml => strFromU8(xml).includes('date1904="true"'));

const textOfCell = cell => {
    if (cell instanceof Date) {
        cell.setUTCDate(cell.getUTCDate() + (missesEpoch ? DAYS_FROM_1900_TO_1904 : 0));
        return cell.toJSON()?.replace('T00:00:00.000Z', '') ?? '';
    }
    // A fourth decimal keeps 12.345 from being read as twelve thousand.
    return typeof cell === 'number' ? String(cell).replace(/\.\d{3}$/, '$&0') : String(cell ?? '');
};

const rowsOf = data =>
    data.flatMap((cells, index) =>
        cells.some(cell => cell !== null) ? { line: index + 1, cells: cells.map(textOfCell) } : [],
    );

const sheets = await readExcelFile(workerData);
// A sheet that is a chart has no data.
parentPort.postMessage(sheets.map(({ sheet, data = [] }) => ({ name: sheet, rows: rowsOf(data) })));
