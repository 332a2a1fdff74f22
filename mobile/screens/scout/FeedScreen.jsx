import { countOf, feedSchema } from '@tackline/domain';
import { ActionButton, AppText, FormField, FormPage, RecordGate } from '../../components';
import { useCompany, useCompanyActions } from '../../src/api/companies';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';

const TITLE = 'News feed';

const FeedForm = ({ company, onDone }) => {
    const { followFeed, unfollowFeed } = useCompanyActions();
    const { notify } = useFeedback();
    const form = useSchemaForm(feedSchema, { url: company.feed?.url ?? company.domain ?? '' });

    const follow = async ({ url }) => {
        const { added } = await followFeed(company, url);
        onDone();
        notify(`Following the feed: ${countOf(added, 'new item')}`);
    };
    const [unfollow, busy] = useTask(async () => {
        form.reset();
        await unfollowFeed(company);
        onDone();
        notify('No longer following the feed');
    });

    return (
        <FormPage title={TITLE} form={form} onSubmit={follow} submitTitle="Follow" needsConnection>
            <AppText tone="secondary">
                {`Tackline reads the feed every few hours and files what ${company.name} publishes as news, hiring, funding or tech.`}
            </AppText>
            <FormField
                form={form}
                name="url"
                label="Feed address"
                icon="radio"
                kind="url"
                hint="An RSS or Atom feed, or a blog or newsroom that has one."
            />
            {company.feed && (
                <ActionButton
                    look="danger"
                    title="Stop following"
                    busy={busy}
                    needsConnection
                    onPress={unfollow}
                />
            )}
        </FormPage>
    );
};

const FeedScreen = ({ navigation, route }) => (
    <RecordGate title={TITLE} result={useCompany(route.params.id)}>
        {company => <FeedForm company={company} onDone={navigation.goBack} />}
    </RecordGate>
);

export default FeedScreen;
