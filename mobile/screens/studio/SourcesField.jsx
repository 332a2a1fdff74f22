import { useState } from 'react';
import { ActionButton, FieldFrame } from '../../components';
import SourceCard from './SourceCard';
import SourcesSheet from './SourcesSheet';

const SourcesField = ({ value: ids, onChange, ...frame }) => {
    const [choosing, setChoosing] = useState(false);
    return (
        <FieldFrame {...frame}>
            {ids.map(id => (
                <SourceCard
                    key={id}
                    id={id}
                    onRemove={() => onChange(ids.filter(other => other !== id))}
                />
            ))}
            <ActionButton
                look="dashed"
                compact
                icon="add"
                title="Choose sources"
                onPress={() => setChoosing(true)}
            />
            {choosing && (
                <SourcesSheet
                    title="Sources"
                    initialIds={ids}
                    onChoose={onChange}
                    onClose={() => setChoosing(false)}
                />
            )}
        </FieldFrame>
    );
};

export default SourcesField;
