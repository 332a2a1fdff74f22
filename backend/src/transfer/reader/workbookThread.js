import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/universal';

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

const sheets = await readExcelFile(workerData);
parentPort.postMessage(sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) })));
