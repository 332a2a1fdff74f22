import { useState } from 'react';
import { icpSchema, personaSchema, solutionSchema, teamProfileSchema } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    IconButton,
    LoadState,
    Page,
    ScrollBody,
    StepDots,
    SubmitButton,
} from '../../components';
import { useSignOut } from '../../src/api/account';
import { useTeam, useTeamActions } from '../../src/api/team';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';
import TeamProfileFields from '../settings/TeamProfileFields';
import IcpFields, { BLANK_ICP } from '../target/IcpFields';
import PersonaFields, { BLANK_PERSONA } from '../target/PersonaFields';
import SolutionFields, { BLANK_SOLUTION } from '../target/SolutionFields';
import OptionalList from './OptionalList';

const TITLE = 'Set up Tackline';

const STEPS = [
    { title: 'Your company', hint: 'Outreach and the copilot’s answers start from this.' },
    {
        title: 'Your ideal customer',
        hint: 'Scout lists the companies that score 50 points or more.',
    },
    { title: 'What you sell, and to whom', hint: 'Optional. You can add these later in Target.' },
];

const SOLUTIONS = {
    title: 'Solutions',
    noun: 'solution',
    icon: 'cube',
    schema: solutionSchema,
    blank: BLANK_SOLUTION,
    Fields: SolutionFields,
};
const PERSONAS = {
    title: 'Personas',
    noun: 'persona',
    icon: 'id-card',
    schema: personaSchema,
    blank: BLANK_PERSONA,
    Fields: PersonaFields,
};

const Steps = ({ team }) => {
    const { name, website, industry, description } = team;
    const profileForm = useSchemaForm(teamProfileSchema, { name, website, industry, description });
    const icpForm = useSchemaForm(icpSchema, BLANK_ICP);
    const [step, setStep] = useState(0);
    const [answers, setAnswers] = useState({ solutions: [], personas: [] });
    const { finishOnboarding } = useTeamActions();
    const [finish, finishing] = useTask(() => finishOnboarding(team, answers));
    const signOut = useSignOut();

    const keep = part => value => setAnswers({ ...answers, [part]: value });
    const advance = value => {
        keep(step === 0 ? 'profile' : 'icp')(value);
        setStep(step + 1);
    };
    const goBack = () => setStep(step - 1);
    useBackButton(goBack, step > 0);

    return (
        <Page
            title={TITLE}
            leading={
                step > 0 ? <IconButton icon="chevron-back" label="Back" onPress={goBack} /> : null
            }
            actions={[{ icon: 'log-out', label: 'Sign out', onPress: signOut }]}
            footer={
                step < 2 ? (
                    <SubmitButton
                        key={step}
                        form={step === 0 ? profileForm : icpForm}
                        title="Continue"
                        onSubmit={advance}
                    />
                ) : (
                    <ActionButton
                        title="Finish"
                        busy={finishing}
                        needsConnection
                        onPress={finish}
                    />
                )
            }
        >
            <ScrollBody key={step} gap={14}>
                <StepDots step={step} count={STEPS.length} />
                <AppText kind="title" role="heading" aria-level={2}>
                    {STEPS[step].title}
                </AppText>
                <AppText tone="secondary">{STEPS[step].hint}</AppText>
                {step === 0 && <TeamProfileFields form={profileForm} />}
                {step === 1 && <IcpFields form={icpForm} />}
                {step === 2 && (
                    <>
                        <OptionalList
                            kind={SOLUTIONS}
                            items={answers.solutions}
                            onChange={keep('solutions')}
                        />
                        <OptionalList
                            kind={PERSONAS}
                            items={answers.personas}
                            onChange={keep('personas')}
                        />
                    </>
                )}
            </ScrollBody>
        </Page>
    );
};

const OnboardingScreen = () => {
    const { record: team, status, refresh } = useTeam();
    return team ? (
        <Steps team={team} />
    ) : (
        <Page title={TITLE} leading={null}>
            <LoadState status={status} onRetry={refresh} />
        </Page>
    );
};

export default OnboardingScreen;
