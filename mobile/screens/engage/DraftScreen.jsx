import { useState } from 'react';
import { LoadState, Page } from '../../components';
import { useContact } from '../../src/api/contacts';
import { useDeal } from '../../src/api/deals';
import { useDraftActions } from '../../src/api/drafts';
import MailPage from './MailPage';

const NewMail = ({ contactId, opportunityId, ...given }) => {
    const { newDraftId } = useDraftActions();
    const deal = useDeal(opportunityId);
    const contact = useContact(contactId ?? deal.record?.contactIds[0]);
    const [opened, setOpened] = useState(null);

    if (!opened && deal.status !== 'loading' && contact.status !== 'loading') {
        setOpened({
            id: newDraftId(),
            start: {
                to: contact.record?.email ?? '',
                contactId: contactId ?? contact.record?.id ?? null,
                opportunityId: opportunityId ?? null,
                companyId: (contact.record ?? deal.record)?.companyId ?? null,
                ...given,
            },
        });
    }
    return opened ? (
        <MailPage {...opened} isNew />
    ) : (
        <Page title="Draft">
            <LoadState status="loading" />
        </Page>
    );
};

/** Takes a mail's `id`, or a new draft's first fields, such as `contactId` and `opportunityId`. */
const DraftScreen = ({ route: { params } }) =>
    params?.id ? <MailPage id={params.id} /> : <NewMail key={JSON.stringify(params)} {...params} />;

export default DraftScreen;
