import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { clipText } from '@tackline/domain';
import { Card, Chip, ChipRow, ChoiceField, FactRow, FormField, ScrollBody } from '../../components';
import { usePersonas } from '../../src/api/targets';
import { useTeam } from '../../src/api/team';
import FormatField from './FormatField';
import SourcesField from './SourcesField';

const ANGLES = [
    'The cost of doing nothing',
    'A customer’s before and after',
    'How it works',
    'Return on investment',
];

const GenerateFields = ({ form }) => {
    const navigation = useNavigation();
    const personas = usePersonas().rows;
    const personaId = useWatch({ control: form.control, name: 'personaId' });
    const brandVoice = useTeam().record?.brandVoice ?? '';
    const set = (name, value) => form.setValue(name, value, { shouldDirty: true });

    return (
        <ScrollBody gap={16}>
            <FormField form={form} name="sourceIds" as={SourcesField} label="Sources" />
            <FormField form={form} name="format" as={FormatField} label="Format" />
            {personas.length > 0 && (
                <FormField
                    form={form}
                    name="personaId"
                    as={ChoiceField}
                    label="Persona (optional)"
                    text={personas.find(({ id }) => id === personaId)?.title}
                    placeholder="Any reader"
                    icon="person"
                    options={Object.fromEntries(personas.map(({ id, title }) => [id, title]))}
                    onClear={() => set('personaId', null)}
                />
            )}
            <FormField
                form={form}
                name="angle"
                label="Angle (optional)"
                placeholder="What should it argue or focus on?"
                rows={2}
            />
            <ChipRow>
                {ANGLES.map(angle => (
                    <Chip key={angle} text={angle} onPress={() => set('angle', angle)} />
                ))}
            </ChipRow>
            <Card>
                <FactRow
                    icon="megaphone"
                    tone="purple"
                    label="Brand voice"
                    value={clipText(brandVoice.replace(/\s+/g, ' '), 70)}
                    blank="Not set, so the tone will be neutral"
                    onPress={() => navigation.navigate('BrandVoice')}
                />
            </Card>
        </ScrollBody>
    );
};

export default GenerateFields;
