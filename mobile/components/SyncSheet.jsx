import { useSyncState } from '../src/api/syncState';
import { useCopy } from '../src/hooks/useCopy';
import { useTask } from '../src/hooks/useTask';
import { describeSetback, describeWrite } from '../src/offline/describeWrite';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Card from './Card';
import ListCard from './ListCard';
import Notice from './Notice';
import Row from './Row';
import Section from './Section';
import Sheet from './Sheet';

const MOST_SHOWN = 50;

const SetbackCard = ({ setback, onDismiss }) => {
    const copy = useCopy();
    const { title, text } = describeWrite(setback.write);

    return (
        <Card stripe={setback.refused ? 'error' : 'warning'}>
            <AppText kind="row">{title}</AppText>
            <AppText kind="small">{describeSetback(setback)}</AppText>
            <AppText selectable lines={8}>
                {text}
            </AppText>
            <Row wrap>
                <ActionButton
                    look="soft"
                    compact
                    icon="copy"
                    title="Copy text"
                    onPress={() => copy(text)}
                />
                <ActionButton
                    look="quiet"
                    compact
                    title="Discard"
                    onPress={() => onDismiss(setback.write.id)}
                />
            </Row>
        </Card>
    );
};

const SyncSheet = ({ onClose }) => {
    const { waiting, setbacks, dismiss, retry } = useSyncState();
    const [syncNow, syncing] = useTask(retry);
    return (
        <Sheet title="Your changes" onClose={onClose}>
            {setbacks.map(setback => (
                <SetbackCard key={setback.write.id} setback={setback} onDismiss={dismiss} />
            ))}
            {waiting.length > 0 ? (
                <Section title="Safe on this phone, waiting to sync" small>
                    {waiting.slice(0, MOST_SHOWN).map(write => {
                        const { title, text } = describeWrite(write);
                        return (
                            <ListCard
                                key={write.id}
                                icon="cloud-upload"
                                tone="warning"
                                title={title}
                                subtitle={text}
                            />
                        );
                    })}
                    {waiting.length > MOST_SHOWN && (
                        <AppText tone="muted">And {waiting.length - MOST_SHOWN} more.</AppText>
                    )}
                    <ActionButton
                        look="soft"
                        title="Sync now"
                        busy={syncing}
                        needsConnection
                        onPress={syncNow}
                    />
                </Section>
            ) : (
                <Notice tone="success" text="Nothing is waiting to sync." />
            )}
        </Sheet>
    );
};

export default SyncSheet;
