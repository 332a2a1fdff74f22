import { clipText, QUICK_ACTIONS, suggestedQuestions } from '@tackline/domain';
import { Card, EmptyState, OptionRow, ScrollBody, Section } from '../../components';
import { useOnline } from '../../src/hooks/useOnline';
import { PICKER_TITLES, QUICK_ACTION_LOOKS } from './quickActionLooks';

const NAME_LENGTH = 40;

/** A conversation before its first question: a quick action's prompt, or questions to start with. */
const ChatIntro = ({ chip, action, onAsk, onChoose }) => {
    const online = useOnline();
    const preset = QUICK_ACTIONS[action];
    return (
        <ScrollBody gap={0}>
            {preset ? (
                <EmptyState
                    {...QUICK_ACTION_LOOKS[action]}
                    title={preset.label}
                    hint={preset.prompt(chip.contextName || '…').replace('….', '…')}
                    action={{
                        title: PICKER_TITLES[preset.type],
                        needsConnection: true,
                        onPress: onChoose,
                    }}
                />
            ) : (
                <>
                    <EmptyState
                        icon="sparkles"
                        title={
                            chip.contextName
                                ? `Ask about ${clipText(chip.contextName, NAME_LENGTH)}`
                                : 'How can I help?'
                        }
                        hint={
                            chip.contextName
                                ? 'I read its people, deals, notes, mail and signals, and show my sources.'
                                : 'Name any account, deal or person. I answer from your team’s records and show my sources.'
                        }
                    />
                    <Section title="Try asking" small>
                        <Card flush>
                            {suggestedQuestions(chip.contextType).map(text => (
                                <OptionRow
                                    key={text}
                                    label={text}
                                    opens
                                    disabled={!online}
                                    onPress={() => onAsk({ text })}
                                />
                            ))}
                        </Card>
                    </Section>
                </>
            )}
        </ScrollBody>
    );
};

export default ChatIntro;
