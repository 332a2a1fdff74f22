import { useState } from 'react';
import { brandVoiceSchema } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    EmptyState,
    FormField,
    FormPage,
    Notice,
    Page,
    RecordGate,
    ScrollBody,
} from '../../components';
import { useDocumentActions } from '../../src/api/documents';
import { useTeam, useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';
import SourcesSheet from './SourcesSheet';

const TITLE = 'Brand voice';
const PURPOSE = 'How your team sounds. Generate and Rewrite both follow it.';

const BrandVoiceForm = ({ navigation, team }) => {
    const { notify } = useFeedback();
    const { editTeam } = useTeamActions();
    const { draftBrandVoice } = useDocumentActions();
    const form = useSchemaForm(brandVoiceSchema, { brandVoice: team.brandVoice });
    const [choosing, setChoosing] = useState(false);
    const [sourceIds, setSourceIds] = useState([]);
    const [drafted, setDrafted] = useState(null);

    const show = text => form.setValue('brandVoice', text, { shouldDirty: true });

    const [draft, drafting] = useTask(async ids => {
        setSourceIds(ids);
        const { brandVoice, model } = await draftBrandVoice(ids);
        setDrafted({ model, replaced: drafted?.replaced ?? form.getValues('brandVoice') });
        show(brandVoice);
    });

    const undo = () => {
        show(drafted.replaced);
        setDrafted(null);
    };

    const save = async values => {
        await editTeam(team, values);
        notify('Brand voice saved');
        navigation.goBack();
    };

    return (
        <FormPage title={TITLE} form={form} onSubmit={save}>
            <AppText tone="secondary">{PURPOSE}</AppText>
            <ActionButton
                look="soft"
                icon="sparkles"
                title={drafting ? 'Drafting…' : 'Draft from documents'}
                busy={drafting}
                needsConnection
                onPress={() => setChoosing(true)}
            />
            {drafted && (
                <Notice
                    icon="sparkles"
                    text={`Drafted by ${drafted.model}. Edit it, then save.`}
                    action={{ title: 'Undo', onPress: undo }}
                />
            )}
            <FormField
                form={form}
                name="brandVoice"
                label="Your brand voice"
                placeholder="Plain and confident. Short sentences. Lead with the customer’s result, and never say “leverage”."
                hint="Name the tone, the words that you use and the ones that you avoid."
                rows={10}
            />
            {choosing && (
                <SourcesSheet
                    title="Brand documents"
                    initialIds={sourceIds}
                    onChoose={draft}
                    onClose={() => setChoosing(false)}
                />
            )}
        </FormPage>
    );
};

const BrandVoiceView = ({ team }) => (
    <Page title={TITLE}>
        {team.brandVoice ? (
            <ScrollBody gap={14}>
                <AppText tone="secondary">{PURPOSE}</AppText>
                <Card>
                    <AppText selectable>{team.brandVoice}</AppText>
                </Card>
                <Notice icon="lock-closed" text="Only the team’s owner can change it." />
            </ScrollBody>
        ) : (
            <ScrollBody>
                <EmptyState
                    icon="megaphone"
                    title="No brand voice yet"
                    hint="Ask your team’s owner to write one. Until then, the tone is neutral."
                />
            </ScrollBody>
        )}
    </Page>
);

const BrandVoiceScreen = ({ navigation }) => {
    const Body = useSession().user.role === 'owner' ? BrandVoiceForm : BrandVoiceView;
    return (
        <RecordGate title={TITLE} result={useTeam()}>
            {team => <Body navigation={navigation} team={team} />}
        </RecordGate>
    );
};

export default BrandVoiceScreen;
