import {
    countOf,
    formatDay,
    formatMoney,
    formatRegion,
    joinFacts,
    STAGE_LABELS,
} from '@tackline/domain';
import { ListCard, Pill } from '../../components';

const DESCRIBERS = {
    companies: ({ domain, industry, employees, region }) => ({
        subtitle: joinFacts(domain, formatRegion(region)),
        facts: [industry, employees !== null && countOf(employees, 'employee')],
    }),
    contacts: ({ title, companyName, email, phone }) => ({
        subtitle: joinFacts(title, companyName),
        facts: [email, phone],
    }),
    opportunities: ({ companyName, amount, currency, stage, closeDate }) => ({
        subtitle: companyName,
        facts: [
            formatMoney(amount, currency),
            STAGE_LABELS[stage],
            closeDate && formatDay(closeDate),
        ],
    }),
};

const TONES = ['blue', 'purple', 'secondary'];

/** A row of the file as the record that it will become. */
const SampleRow = ({ kind, record, fallbackCompany }) => {
    const { subtitle, facts } = DESCRIBERS[kind]({
        ...record,
        companyName: record.companyName || fallbackCompany,
    });
    const pills = facts.map((text, index) =>
        text ? <Pill key={index} text={text} tone={TONES[index]} /> : null,
    );
    return (
        <ListCard title={record.name} subtitle={subtitle} pills={facts.some(Boolean) && pills} />
    );
};

export default SampleRow;
