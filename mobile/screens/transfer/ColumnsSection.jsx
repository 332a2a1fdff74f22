import { useState } from 'react';
import { clipText, countOf, IMPORT_FIELDS, matchesQuery } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    Notice,
    OptionRow,
    OptionsSheet,
    SearchableSheet,
    Section,
} from '../../components';
import SwitchRow from './SwitchRow';

const SEARCH_FROM = 12;
const EXAMPLE_LENGTH = 24;
const LEFT_OUT = 'Not imported';

const examplesOf = column => column.examples.join(', ') || 'Empty';

const ColumnSheet = ({ columns, chosen, onChoose, ...sheet }) => {
    const options = [
        { label: LEFT_OUT, selected: !chosen.length, onPress: () => onChoose([]) },
        ...columns.map((column, index) => ({
            key: index,
            label: column.heading,
            hint: examplesOf(column),
            selected: chosen.includes(index),
            onPress: () => onChoose([index]),
        })),
    ];
    return columns.length > SEARCH_FROM ? (
        <SearchableSheet
            searchLabel="Search columns"
            optionsFor={text => options.filter(({ label }) => !text || matchesQuery(label, text))}
            noMatch="No column has that name."
            {...sheet}
        />
    ) : (
        <OptionsSheet options={options} {...sheet} />
    );
};

/** Which column fills each field. Fields that none fills are folded away. */
const ColumnsSection = ({ preview, choices, onChange }) => {
    const { kind, columns, questions } = preview;
    const mapping = { ...preview.mapping, ...choices.mapping };
    const unsure = questions.some(({ about }) => about === 'columns');
    const [showAll, setShowAll] = useState(false);
    const [editing, setEditing] = useState(null);
    const fields = Object.keys(IMPORT_FIELDS[kind]);
    const shown = fields.filter(field => showAll || mapping[field] || (unsure && field === 'name'));
    const used = new Set(Object.values(mapping).flat()).size;

    return (
        <Section title="Columns">
            <AppText kind="small">
                Using {used} of {countOf(columns.length, 'column')}. Tap a field to change its
                column.
            </AppText>
            {unsure && (
                <Notice
                    tone="warning"
                    text="The file doesn’t say which column holds the names. Check these before you import."
                />
            )}
            {(unsure || choices.hasHeader !== undefined) && (
                <SwitchRow
                    label="The first row holds column names"
                    value={choices.hasHeader ?? preview.headerLine !== null}
                    onChange={hasHeader => onChange({ hasHeader })}
                />
            )}
            <Card flush>
                {shown.map(field => {
                    const [first, ...others] = (mapping[field] ?? []).map(index => columns[index]);
                    const [example = ''] = [first, ...others].flatMap(each => each?.examples ?? []);
                    const more = others.length ? ` +${others.length}` : '';
                    return (
                        <OptionRow
                            key={field}
                            label={IMPORT_FIELDS[kind][field]}
                            value={first ? first.heading + more : LEFT_OUT}
                            hint={clipText(example, EXAMPLE_LENGTH)}
                            opens
                            onPress={() => setEditing(field)}
                        />
                    );
                })}
            </Card>
            {shown.length < fields.length && (
                <ActionButton
                    look="dashed"
                    compact
                    icon="add"
                    title="More fields"
                    onPress={() => setShowAll(true)}
                />
            )}
            {editing && (
                <ColumnSheet
                    title={IMPORT_FIELDS[kind][editing]}
                    columns={columns}
                    chosen={mapping[editing] ?? []}
                    onChoose={indexes =>
                        onChange({ mapping: { ...choices.mapping, [editing]: indexes } })
                    }
                    onClose={() => setEditing(null)}
                />
            )}
        </Section>
    );
};

export default ColumnsSection;
