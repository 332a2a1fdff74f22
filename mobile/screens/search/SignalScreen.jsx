import { dayOf, formatDay, normalizeDomain, SIGNAL_KIND_LABELS } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    CompanyFactRow,
    FactRow,
    Page,
    Pill,
    RecordGate,
    Row,
    ScrollBody,
} from '../../components';
import { useSignalRecord } from '../../src/api/search';
import { useSession } from '../../src/context/SessionContext';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { SIGNAL_LOOKS } from '../../src/utils/recordKinds';

// A feed chooses the address, so it may open a web page and nothing else.
const WEB_ADDRESS = /^https?:\/\//i;

const SignalDetail = ({ signal, navigation }) => {
    const { timeZone } = useSession();
    const openLink = useOpenLink();
    const { icon, tone } = SIGNAL_LOOKS[signal.kind];
    const { companyId, publishedAt, url } = signal;
    const hasSource = WEB_ADDRESS.test(url);

    return (
        <Page title={signal.kind === 'news' ? 'News' : 'Signal'}>
            <ScrollBody gap={12}>
                <Row>
                    <Pill text={SIGNAL_KIND_LABELS[signal.kind]} icon={icon} tone={tone} />
                </Row>
                <AppText kind="figure" role="heading" aria-level={2} selectable>
                    {signal.title}
                </AppText>
                <Card>
                    <CompanyFactRow record={signal} />
                    <FactRow
                        icon="calendar"
                        label="Published"
                        value={publishedAt && formatDay(dayOf(publishedAt, timeZone))}
                    />
                    <FactRow
                        icon="globe"
                        label="Source"
                        value={hasSource && normalizeDomain(url)}
                    />
                </Card>
                {hasSource && (
                    <ActionButton
                        title="Read the story"
                        icon="open"
                        role="link"
                        needsConnection
                        onPress={() => openLink(url)}
                    />
                )}
                <ActionButton
                    title="Ask copilot"
                    icon="sparkles"
                    look="soft"
                    onPress={() =>
                        navigation.navigate('Chat', {
                            contextType: 'company',
                            contextId: companyId,
                        })
                    }
                />
            </ScrollBody>
        </Page>
    );
};

const SignalScreen = ({ navigation, route }) => (
    <RecordGate title="Signal" result={useSignalRecord(route.params.id)}>
        {signal => <SignalDetail signal={signal} navigation={navigation} />}
    </RecordGate>
);

export default SignalScreen;
