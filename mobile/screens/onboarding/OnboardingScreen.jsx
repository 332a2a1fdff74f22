import { useState } from 'react';
import { icpSchema, teamProfileSchema } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    LoadState,
    Page,
    ScrollBody,
    StepDots,
    SubmitButton,
} from '../../components';
import { useSignOut } from '../../src/api/account';
import { useTeam, useTeamActions } from '../../src/api/team';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';
import TeamProfileFields from '../settings/TeamProfileFields';
import IcpFields, { BLANK_ICP } from '../target/IcpFields';
import IcpReach from '../target/IcpReach';
import OptionalList from './OptionalList';

const TITLE = 'Set up Tackline';

const STEPS = [
    { title: 'Your company', hint: 'Outreach and the copilot’s answers start from this.' },
    {
        title: 'Your ideal customer',
        hint: 'This is your first ideal customer profile (ICP). Scout scores companies against it.',
    },
    { title: 'What you sell, and to whom', hint: 'Optional. You can add these later in Target.' },
];

const SIGN_OUT_QUESTION = {
    title: 'Sign out?',
    message: 'Your answers are saved only when you finish. You’ll start here next time.',
    action: 'Sign out',
    danger: true,
};

const OPTIONAL_LISTS = ['solutions', 'personas'];

const signOutAction = onPress => ({ icon: 'log-out', label: 'Sign out', onPress });

const Steps = ({ team, signOut }) => {
    const { name, website, industry, description } = team;
    const profileForm = useSchemaForm(teamProfileSchema, { name, website, industry, description });
    const icpForm = useSchemaForm(icpSchema, BLANK_ICP);
    const [step, setStep] = useState(0);
    const [answers, setAnswers] = useState({ solutions: [], personas: [] });
    const { finishOnboarding } = useTeamActions();
    const [finish, finishing] = useTask(() => finishOnboarding(team, answers));
    const { confirm } = useFeedback();
    const leave = async () => (await confirm(SIGN_OUT_QUESTION)) && signOut();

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
            leading={step > 0 ? undefined : null}
            onBack={goBack}
            actions={[signOutAction(leave)]}
            footer={
                step < 2 ? (
                    <>
                        {step === 1 && <IcpReach form={icpForm} />}
                        <SubmitButton
                            key={step}
                            form={step === 0 ? profileForm : icpForm}
                            title="Continue"
                            onSubmit={advance}
                        />
                    </>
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
                {step === 2 &&
                    OPTIONAL_LISTS.map(collection => (
                        <OptionalList
                            key={collection}
                            collection={collection}
                            items={answers[collection]}
                            onChange={keep(collection)}
                        />
                    ))}
            </ScrollBody>
        </Page>
    );
};

const OnboardingScreen = () => {
    const { record: team, status, refresh } = useTeam();
    const signOut = useSignOut();
    return team ? (
        <Steps team={team} signOut={signOut} />
    ) : (
        <Page title={TITLE} leading={null} actions={[signOutAction(signOut)]}>
            <LoadState status={status} onRetry={refresh} />
        </Page>
    );
};

export default OnboardingScreen;
