import { DAY_MS, documentsQuery } from '@tackline/domain';
import { readSource } from '../../backend/src/studio/sources.js';
import { instantModel } from '../standins/model/index.js';
import { docxOf, pdfOf, pngOf, uploadSource } from './files.js';
import { finishJob } from './jobs.js';

const CASE_STUDY = [
    'Norrvik Foods ships chilled goods to 1,400 stores',
    `Norrvik Foods has been a Harborlight customer for two years.
Before that, one delivery in nine arrived late.
The problem showed only when a store rang to complain.
Planners struggled through eleven carrier portals every morning.`,
    `Setup took twelve days and needed no new hardware.
Late deliveries fell by 31% in the first quarter.
Each planner saved six hours a week.
The next step is a rollout to inbound freight.`,
];

const SPEC = [
    'Shipment Radar',
    'The product puts every shipment on one screen, whoever carries it.',
    'Manual tracking finds a delay hours after it began. By then the cost is a missed slot and a fine.',
    'The platform connects to 240 carriers by API or EDI. It works out a new arrival time with every scan.',
    'Alerts have cut status calls by half. Arrival times improved to within 20 minutes.',
    'A pilot covers two carriers and runs for 30 days. Pricing is per shipment, with no seat fees.',
];

const BRAND_GUIDE = `How Harborlight writes

We write the way a good dispatcher talks. You get the fact first, then what to do about it.

Keep sentences short. Back each claim with one number. Say "late", never "suboptimal". Leave out superlatives.`;

const LATE_PER_THOUSAND = [112, 108, 110, 93, 81, 76];

const chartColour = (x, y) => {
    const month = Math.floor((x - 30) / 60);
    if ((x - 30) % 60 < 40 && y < 270 && y > 270 - LATE_PER_THOUSAND[month] * 2) {
        return month < 3 ? [176, 184, 196] : [0, 101, 210];
    }
    return y % 60 === 30 ? [224, 224, 224] : [255, 255, 255];
};

const paragraph = text => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;

const addSource = async (person, fileName, bytes) => {
    const id = await uploadSource(person, fileName, bytes);
    await readSource(person, { input: { id } });
    return id;
};

const generate = async (person, choices) => {
    const { jobId } = await person.call('generateDocument', choices);
    await finishJob(Object.create(person, { model: { value: instantModel } }), jobId);
};

/** Dates the documents, and their activities, three days apart. */
const spreadOverWeeks = async person => {
    const batch = person.db.batch();
    const newestFirst = await person.list(documentsQuery());
    const { docs } = await person
        .collection('activities')
        .where('targetType', '==', 'document')
        .get();
    for (const activity of docs) {
        const id = activity.get('targetId');
        const age = (1 + 3 * newestFirst.findIndex(document => document.id === id)) * DAY_MS;
        const dated = { createdAt: activity.get('createdAt') - age };
        batch.update(activity.ref, dated).update(person.ref('documents', id), dated);
    }
    await batch.commit();
};

export const seedStudio = async ({ owner, seller }) => {
    const [caseStudy, spec] = await Promise.all([
        addSource(owner, 'Norrvik Foods case study.pdf', pdfOf(CASE_STUDY)),
        addSource(seller, 'Shipment Radar spec.docx', docxOf(SPEC.map(paragraph).join(''))),
        addSource(owner, 'Brand guide.txt', BRAND_GUIDE),
        addSource(owner, 'Late deliveries by month.png', pngOf(400, 300, chartColour)),
    ]);
    const sourceIds = [caseStudy, spec];
    await Promise.all([
        generate(owner, { sourceIds, format: 'podcast', angle: 'Why deliveries run late' }),
        generate(owner, { sourceIds, format: 'white_paper', angle: 'The cost of manual tracking' }),
        generate(seller, { sourceIds, format: 'blog', angle: 'From eleven portals to one screen' }),
        generate(seller, { sourceIds, format: 'outreach', angle: '31% fewer late deliveries' }),
    ]);
    await spreadOverWeeks(owner);
};
