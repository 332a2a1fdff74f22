import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText, Pill } from '../../components';
import { useCompanyActions } from '../../src/api/companies';
import { useFeedback } from '../../src/context/FeedbackContext';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import SwipeCard from './SwipeCard';

const CompanyRow = ({ company, icpName }) => {
    const navigation = useNavigation();
    const { attempt } = useFeedback();
    const { setCompanyStatus } = useCompanyActions();
    const to = status => () => attempt(() => setCompanyStatus(company, status));

    return (
        <SwipeCard
            key={company.id}
            title={company.name}
            subtitle={RECORD_KINDS.company.describe(company)}
            pills={
                <>
                    {icpName && <Pill text={icpName} tone="purple" />}
                    {company.status === 'saved' && (
                        <Pill text="Saved" icon="bookmark" tone="success" />
                    )}
                </>
            }
            trailing={
                <AppText
                    kind="figure"
                    tone="blue"
                    role="img"
                    aria-label={`Score ${company.matchScore}`}
                >
                    {company.matchScore}
                </AppText>
            }
            right={
                company.status !== 'saved' && {
                    label: 'Save',
                    icon: 'bookmark',
                    tone: 'success',
                    run: to('saved'),
                }
            }
            left={
                company.status !== 'hidden' && {
                    label: 'Hide',
                    icon: 'eye-off',
                    tone: 'error',
                    run: to('hidden'),
                }
            }
            onPress={() => navigation.navigate('Company', { id: company.id })}
        />
    );
};

export default memo(CompanyRow);
