import { useRef } from 'react';
import { MERGE_TAGS, mergeTagText } from '@tackline/domain';
import {
    AppText,
    Card,
    Chip,
    ChipCloud,
    FormField,
    IconButton,
    IconTile,
    Row,
} from '../../components';

/** One step of the cadence form. A chip puts its merge tag where the cursor last was. */
const StepFields = ({ form, index, onRemove }) => {
    const number = index + 1;
    const focused = useRef('body');
    const selections = useRef({});

    const field = (name, label) => ({
        form,
        name: `steps.${index}.${name}`,
        label,
        'aria-label': `Step ${number} ${label.toLowerCase()}`,
    });
    const takesTags = name => ({
        onFocus: () => {
            focused.current = name;
        },
        onSelectionChange: ({ nativeEvent }) => {
            selections.current[name] = nativeEvent.selection;
        },
    });

    const insert = tag => {
        const path = `steps.${index}.${focused.current}`;
        const text = form.getValues(path);
        const { start = text.length, end = start } = selections.current[focused.current] ?? {};
        const before = text.slice(0, start) + mergeTagText(tag);
        selections.current[focused.current] = { start: before.length };
        form.setValue(path, before + text.slice(end), { shouldDirty: true, shouldValidate: true });
    };

    return (
        <Card>
            <Row gap={10}>
                <IconTile icon="mail" tone="indigo" size={34} />
                <AppText kind="row" role="heading" aria-level={2} grow>{`Step ${number}`}</AppText>
                {onRemove && (
                    <IconButton
                        icon="trash"
                        size={20}
                        tone="error"
                        label={`Remove step ${number}`}
                        onPress={onRemove}
                    />
                )}
            </Row>
            <FormField
                {...field('dayOffset', 'Day')}
                icon="calendar"
                kind="count"
                hint={index === 0 ? 'Days after enrolling. 0 is the same day.' : undefined}
            />
            <FormField
                {...field('subject', 'Subject')}
                {...takesTags('subject')}
                next={`steps.${index}.body`}
                hint={index > 0 ? 'Leave it empty to stay in the first mail’s thread.' : undefined}
            />
            <FormField
                {...field('body', 'Message')}
                {...takesTags('body')}
                rows={7}
                hint={
                    index === 0
                        ? 'In {{firstName|there}}, “there” stands in for a missing name.'
                        : undefined
                }
            />
            <ChipCloud>
                {MERGE_TAGS.map(tag => (
                    <Chip
                        key={tag.name}
                        text={tag.label}
                        icon="add"
                        label={`Insert ${tag.label.toLowerCase()} in step ${number}`}
                        onPress={() => insert(tag)}
                    />
                ))}
            </ChipCloud>
        </Card>
    );
};

export default StepFields;
