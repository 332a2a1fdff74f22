import { uploadFile } from './files.js';
import { finishJob } from './jobs.js';

const OLD_ACCOUNTS = `Account Name,Website,Industry,Employees,Billing Country
Tidewater Haulage,tidewaterhaulage.example,Logistics,2400,United States
Kessler Kühltransport,kessler-kuehl.example,Logistics,85,Germany
Brackwater Dairy,brackwater.example,Food & Beverage,Jan-50,Ireland
`;

const EXPO_LEADS = `First Name,Last Name,Job Title,Company,Email
Rosa,Delgado,Director of Logistics,Pelican Parcel,rosa.delgado@pelicanparcel.example
Wim,de Groot,VP Operations,Maasland Produce,wim@maasland.example
Tess,Whitlock,Transport Planner,Pelican Parcel,tess at pelicanparcel
`;

const importFile = async (person, kind, fileName, text) => {
    const key = await uploadFile(person, fileName, text);
    const { id } = await person.call('startImport', { key, fileName, choices: { kind } });
    await finishJob(person, id);
};

export const seedTransfer = async ({ owner, seller }) => {
    await importFile(owner, 'companies', 'Accounts from the old CRM.csv', OLD_ACCOUNTS);
    await importFile(seller, 'contacts', 'Freight Expo leads.csv', EXPO_LEADS);
};
