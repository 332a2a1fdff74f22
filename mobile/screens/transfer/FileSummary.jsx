import { countOf, IMPORT_KIND_LABELS } from '@tackline/domain';
import { AppText, ChoiceField, Notice, Section, Segments, StepDots } from '../../components';
import ProblemList from './ProblemList';
import QuestionSection from './QuestionSection';
import SampleRow from './SampleRow';

/** What a file was read as. `onChange` adjusts that reading, and `onReadAs` starts it afresh. */
const FileSummary = ({ fileName, preview, reading, fallbackCompany, onChange, onReadAs }) => {
    const { kind, sheets } = preview;
    return (
        <>
            <StepDots step={1} count={3} />
            <Section title={fileName}>
                <AppText kind="small">
                    {countOf(preview.rowCount, 'row')}. Nothing is saved until you import.
                </AppText>
                <Segments
                    options={IMPORT_KIND_LABELS}
                    value={reading.kind ?? kind}
                    onChange={wanted =>
                        wanted !== (reading.kind ?? kind) &&
                        onReadAs({ kind: wanted, sheet: preview.sheet })
                    }
                />
                {sheets.length > 1 && (
                    <ChoiceField
                        label="Sheet"
                        icon="grid"
                        options={{ ...sheets }}
                        value={String(reading.sheet ?? preview.sheet)}
                        onChange={sheet => onReadAs({ sheet: Number(sheet) })}
                    />
                )}
                {preview.hasUnknownCompanies && (
                    <Notice
                        tone="warning"
                        text={`Some rows name their company only by an ID that hasn’t been imported. Import your companies first, or those rows go under “${fallbackCompany}”.`}
                    />
                )}
            </Section>
            {preview.questions
                .filter(question => question.readings)
                .map(question => (
                    <QuestionSection
                        key={question.about}
                        question={question}
                        value={reading[question.about]}
                        onChange={answer => onChange({ [question.about]: answer })}
                    />
                ))}
            {preview.records.length > 0 && (
                <Section title="First rows">
                    {preview.records.map(record => (
                        <SampleRow
                            key={record.line}
                            kind={kind}
                            record={record}
                            fallbackCompany={fallbackCompany}
                        />
                    ))}
                </Section>
            )}
            <ProblemList problems={preview.problems} problemCount={preview.problemCount} />
        </>
    );
};

export default FileSummary;
