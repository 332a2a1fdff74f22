import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecords } from '../../backend/src/transfer/readRecords.js';
import { csvOf } from '../support/transfer.js';

const EXPECTED = {
    companies: {
        name: 'Keelworks',
        domain: 'keel.example',
        industry: 'Marine',
        employees: 120,
        region: 'Norway',
    },
    contacts: {
        name: 'Ada Keel',
        title: 'CFO',
        email: 'ada@keel.example',
        companyName: 'Keelworks',
    },
    opportunities: {
        name: 'Refit',
        companyName: 'Keelworks',
        amount: 120_000,
        stage: 'closed_won',
        closeDate: '2027-03-14',
    },
};

// Source → kind → its header and one row.
const FILES = {
    Salesforce: {
        companies: [
            'Id,Name,ParentId,BillingCountry,Website,PhotoUrl,Industry,NumberOfEmployees,Site',
            '001A,Keelworks,001B,Norway,www.keel.example,/photo/1,Marine,120,Headquarters',
        ],
        contacts: [
            'Salutation,First Name,Last Name,Title,Account Name,Email,Account Owner',
            'Ms.,Ada,Keel,CFO,Keelworks,ada@keel.example,Ben',
        ],
        opportunities: [
            'Opportunity Owner,Account Name,Opportunity Name,Stage,Expected Revenue,Amount,Probability (%),Close Date,Created Date',
            'Ben,Keelworks,Refit,Closed Won,600,"1,200.00",100,3/14/2027,1/2/2027',
        ],
    },
    Dynamics: {
        companies: [
            'Account Name,Address 1: Country/Region,Website,Industry,No. of Staff',
            'Keelworks,Norway,keel.example,Marine,120',
        ],
        opportunities: [
            'Topic,Potential Customer,Est. revenue,Est. close date,Sales Stage,Status',
            'Refit,Keelworks,1200,3/14/2027,Close,Won',
        ],
    },
    'a CRM in French': {
        companies: [
            'Nom de l’entreprise;Site internet;Secteur d’activité;Effectifs;Pays/Région',
            'Keelworks;keel.example;Marine;110 à 130;Norway',
        ],
        contacts: [
            'Prénom;Nom;Fonction / Rôle;Pour écrire;Nom du compte',
            'Ada;Keel;CFO;ada@keel.example;Keelworks',
        ],
        opportunities: [
            'Nom de la transaction;Phase de la transaction;Date de fermeture;Montant HT;Entreprise associée',
            'Refit;Gagnée;14/03/2027;1 200,00;Keelworks',
        ],
    },
    'a sheet in German': {
        opportunities: [
            'Projekt;Kunde;Wert in TEUR;Status;Abschluss',
            'Refit;Keelworks;1,2;gewonnen;14. Mrz 27',
        ],
    },
    HubSpot: {
        companies: [
            'Record ID,Company name,Company owner,Company Domain Name,Country/Region,Industry,Number of Employees',
            '7,Keelworks,Ben,keel.example,Norway,Marine,120',
        ],
        contacts: [
            'hs_object_id,firstname,lastname,email,jobtitle,company',
            '7,Ada,Keel,ada@keel.example,CFO,Keelworks',
        ],
        opportunities: [
            'Record ID,Deal Name,Deal Stage,Close Date,Weighted amount,Amount,Associated Company,Associated Company IDs',
            '7,Refit,Closed won,2027-03-14 16:02,600,1200,Keelworks,9',
        ],
    },
    Pipedrive: {
        companies: [
            'Organization - ID,Organization - Name,Organization - Open deals,Organization - Website,Organization - Industry,Organization - Number of employees,Organization - Country of Address',
            '7,Keelworks,2,keel.example,Marine,120,Norway',
        ],
        contacts: [
            'Person - Name,Person - Organization,Person - Job title,Person - Email - Work,Person - Email - Home',
            'Ada Keel,Keelworks,CFO,,ada@keel.example',
        ],
        opportunities: [
            'Deal - Title,Deal - Weighted value,Deal - Value,Deal - Organization,Deal - Stage,Deal - Status,Deal - Expected close date,Deal - Won time',
            'Refit,600,1200,Keelworks,Proposal Made,Won,,2027-03-14 10:00:00',
        ],
    },
    Zoho: {
        companies: [
            'Record Id,Account Owner.id,Account Name,Parent Account,Website,Industry,Employees,Billing Country',
            'zcrm_7,zcrm_1,Keelworks,Holdings,keel.example,Marine,120,Norway',
        ],
        contacts: [
            'Record Id,First Name,Last Name,Account Name.id,Account Name,Email,Title,Contact Name',
            'zcrm_8,Ada,Keel,zcrm_7,Keelworks,ada@keel.example,CFO,Ms. Ada Keel',
        ],
        opportunities: [
            'Record Id,Deal Owner,Amount,Deal Name,Closing Date,Account Name.id,Account Name,Stage',
            'zcrm_9,Ben,1200,Refit,2027-03-14,zcrm_7,Keelworks,Closed Won',
        ],
    },
    Apollo: {
        companies: [
            'Company,Company Name for Emails,Account Stage,# Employees,Industry,Website,Company Linkedin Url,Company Country,Latest Funding Amount',
            'Keelworks,Keel,Cold,120,Marine,http://keel.example,http://linkedin.com/company/keel,Norway,500000',
        ],
        contacts: [
            'First Name,Last Name,Title,Company Name,Email Status,Email,Contact Owner,Stage,Latest Funding Amount',
            'Ada,Keel,CFO,Keelworks,Verified,ada@keel.example,ben@us.example,Cold,500000',
        ],
    },
    LinkedIn: {
        contacts: [
            'Notes:\n"Some addresses are missing, as you may notice."\n\nFirst Name,Last Name,URL,Email Address,Company,Position,Connected On',
            'Ada,Keel,https://www.linkedin.com/in/ada,ada@keel.example,Keelworks,CFO,01 Mar 2025',
        ],
    },
    Google: {
        contacts: [
            'Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Organization 1 - Name,Organization 1 - Title',
            'Ada Keel,Ada,Keel,* Work,ada@keel.example ::: ada@home.example,Keelworks,CFO',
        ],
    },
    Outlook: {
        contacts: [
            "Title,First Name,Last Name,Company,Job Title,Account,E-mail Address,E-mail Display Name,Manager's Name",
            'Dr.,Ada,Keel,Keelworks,CFO,,ada@keel.example,Ada Keel (ada@keel.example),Ben',
        ],
    },
    'a hand-made sheet': {
        companies: [
            'Client,Web site,Sector,Approx. headcount,HQ',
            'Keelworks,https://keel.example/,Marine,~120,Norway',
        ],
        contacts: [
            'Vorname;Name;Position;Firma;E-Mail',
            'Ada;Keel;CFO;Keelworks;Ada <ada@keel.example>',
        ],
        opportunities: [
            'Project,Customer,Deal value ($),Status,Expected close',
            'Refit,Keelworks,$1.2k,WON!,14 March 2027',
        ],
    },
};

for (const [source, kinds] of Object.entries(FILES)) {
    test(`the kind and the columns of files from ${source} are recognised`, async () => {
        for (const [kind, lines] of Object.entries(kinds)) {
            const read = await readRecords(csvOf(...lines));
            const [record] = read.records;
            assert.deepEqual([read.kind, read.problems, read.questions], [kind, [], []]);
            assert.deepEqual(record, { ...record, ...EXPECTED[kind] });
        }
    });
}

test('the stage names that CRMs come with have a stage', async () => {
    const names = {
        qualify: 'Prospecting, Qualification, appointmentscheduled, Lead In, Contact Made',
        discover:
            'Needs Analysis, Value Proposition, Id. Decision Makers, Qualified To Buy, Demo Scheduled',
        propose: 'Proposal/Price Quote, presentationscheduled, Proposal Made, Propose',
        negotiate:
            'Negotiation/Review, Decision Maker Bought-In, Contract Sent, Negotiations Started',
        closed_won: 'closedwon, Closed - Won, closed_won',
        closed_lost: 'closedlost, Closed-Lost to Competition, Unqualified',
    };
    for (const [stage, list] of Object.entries(names)) {
        const lines = list.split(', ').map(name => `${name},${name}`);
        const { records } = await readRecords(csvOf('Deal,Stage', ...lines), 'opportunities');
        assert.equal(records.length, lines.length);
        records.forEach(record => assert.equal(record.stage, stage, record.name));
    }
});
