import assert from 'node:assert/strict';
import { text as textOf } from 'node:stream/consumers';
import { e2e, services } from '../support/e2e.js';
import { csvOf } from '../support/transfer.js';
import { newOwner } from '../support/world.js';

const openTransfer = async app => {
    await app.tap('Menu');
    await app.tap('Import and export');
};

const pick = (app, ...file) => app.pickFile('Choose a file', ...file);

e2e(
    'a file is picked, checked and imported, and its deals are in Pipeline and in an export',
    async open => {
        const app = await open({ as: await newOwner(services) });
        await openTransfer(app);
        await pick(app, 'deals.pdf', csvOf('%PDF-1.7'));
        await app.sees('This type of file can’t be imported. Save it as CSV or XLSX.');

        await pick(
            app,
            'deals.csv',
            csvOf(
                'Title;Organization;Worth;Stage;Expected close date',
                'Hull refit;Acme;1.250,50;Parked;01/03/2031',
                'Mast survey;;Call for quote;Lead in;04/05/2031',
            ),
        );
        await app.sees('Which date is 01/03/2031?');
        await app.sees('No company');
        assert.ok(await app.control('Import 2 deals').isDisabled());
        await app.tap('1 Mar 2031');
        await app.tap('More fields');
        await app.tap('Amount: Not imported');
        await app.tap('Worth');
        await app.sees('$1,250.50');
        await app.tap('Parked: Choose');
        await app.tap('Qualify');
        await app.tap('Import 2 deals');

        await app.sees('Import finished');
        await app.sees('Also added for these rows: 2 companies.');
        await app.sees('1 problem');
        await app.sees('Line 3');
        await app.tap('Open Pipeline');
        await app.sees('Hull refit');
        await app.sees('Mast survey');

        await openTransfer(app);
        await app.sees('2 created');
        await app.tap('Export deals');
        await app.tap('Export');
        const [download] = await Promise.all([
            app.page.waitForEvent('download'),
            app.tap('Save or share'),
        ]);
        assert.match(
            await textOf(await download.createReadStream()),
            /"Hull refit","Acme",,"1250.50","USD","Qualify","2031-03-01"/,
        );
    },
);
