import { useNavigation } from '@react-navigation/native';
import {
    ActionButton,
    AppText,
    DetailBody,
    DetailHero,
    ListCard,
    Page,
    Pill,
    Section,
} from '../../components';
import { useCompany } from '../../src/api/companies';
import { useShareLink } from '../../src/hooks/useShareLink';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import { CompanyContacts } from './CompanyLists';
import ScoreBadge from './ScoreBadge';
import SignalRow from './SignalRow';
import StatusPills from './StatusPills';
import { useStatusMoves } from './useStatusMoves';

/** An opportunity that Scout suggests: why, where, and whom to approach. */
const SuggestionPage = ({ deal }) => {
    const navigation = useNavigation();
    const company = useCompany(deal.companyId).record;
    const { save, hide, unhide } = useStatusMoves('opportunity')(deal);
    const other = hide || unhide;

    return (
        <Page
            title="Opportunity"
            actions={[useShareLink('opportunity', deal.id)]}
            footer={
                <ActionButton
                    title="Save to Pipeline"
                    icon="bookmark"
                    busy={!save}
                    needsConnection
                    onPress={save?.onPress}
                />
            }
        >
            <DetailBody
                hero={
                    <DetailHero name={deal.name} initialsOf={deal.companyName}>
                        <Pill text="Suggested" icon="bulb" tone="warning" />
                        <StatusPills record={deal} />
                    </DetailHero>
                }
                summary={
                    <>
                        <Section title="Why now">
                            <SignalRow signal={deal.signal} />
                            <AppText kind="small">
                                Nobody on your team has an open deal there. Saving this makes it
                                yours, in Qualify.
                            </AppText>
                        </Section>
                        <Section title="Company">
                            <ListCard
                                title={deal.companyName}
                                subtitle={company && RECORD_KINDS.company.describe(company)}
                                trailing={<ScoreBadge score={deal.matchScore} />}
                                onPress={() =>
                                    navigation.navigate('Company', { id: deal.companyId })
                                }
                            />
                        </Section>
                    </>
                }
            >
                {company && <CompanyContacts company={company} />}
                {other && (
                    <ActionButton
                        look="soft"
                        icon={other.icon}
                        title={other.label}
                        onPress={other.onPress}
                    />
                )}
            </DetailBody>
        </Page>
    );
};

export default SuggestionPage;
