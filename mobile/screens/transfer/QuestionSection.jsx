import { CODE_PAGE_LABELS, formatDay } from '@tackline/domain';
import { AppText, Card, OptionRow, Section } from '../../components';

const WORDINGS = {
    dateOrder: ({ column, example }) => ({
        title: `Which date is ${example}?`,
        text: `The dates in “${column}” can be read both ways.`,
        answers: { day_first: 'Day first', month_first: 'Month first' },
        icon: 'calendar',
        show: formatDay,
    }),
    encoding: () => ({
        title: 'Which spelling is right?',
        text: 'This file isn’t saved as UTF-8, so its letters can be read in several ways. If none is right, save it as CSV UTF-8.',
        answers: CODE_PAGE_LABELS,
        icon: 'language',
        show: String,
    }),
};

/** Something that a file leaves open, with one of its values as each answer would read it. */
const QuestionSection = ({ question, value, onChange }) => {
    const { title, text, answers, icon, show } = WORDINGS[question.about](question);
    return (
        <Section title={title}>
            <AppText kind="small">{text}</AppText>
            <Card flush stripe={value ? undefined : 'warning'}>
                {Object.entries(answers).map(([answer, hint]) => (
                    <OptionRow
                        key={answer}
                        label={show(question.readings[answer])}
                        hint={hint}
                        icon={icon}
                        selected={answer === value}
                        onPress={() => onChange(answer)}
                    />
                ))}
            </Card>
        </Section>
    );
};

export default QuestionSection;
