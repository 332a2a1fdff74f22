import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { countOf, icpCeiling, icpSchema, MATCH_THRESHOLD } from '@tackline/domain';
import { Notice } from '../../components';
import { useIcpChoices, useMatchEstimate } from '../../src/api/targets';

const RULE = `A company needs ${MATCH_THRESHOLD} points to show in Scout.`;

const noticeFor = ({ ceiling, count, unavailable, directorySize }) => {
    if (ceiling > 0 && ceiling < MATCH_THRESHOLD) {
        return {
            tone: 'warning',
            text: `This ICP can never reach ${MATCH_THRESHOLD}: it gives ${ceiling} points at most. Add another criterion.`,
        };
    }
    if (directorySize === 0) {
        return {
            text: `${RULE} The directory is empty, so only those you add or import are scored.`,
        };
    }
    if (count === undefined) {
        return { text: ceiling && !unavailable ? 'Counting the companies that match…' : RULE };
    }
    return count
        ? { tone: 'success', text: `About ${countOf(count, 'company', 'companies')} would match.` }
        : { tone: 'warning', text: 'No company in the directory would match yet.' };
};

/** How many companies the ICP in a form would find, or why it can find none. */
const IcpReach = ({ form }) => {
    const values = useWatch({ control: form.control });
    const { success, output } = v.safeParse(icpSchema, { ...values, name: 'ICP' });
    const { name, ...criteria } = output;
    const ceiling = success ? icpCeiling(criteria) : 0;
    const estimate = useMatchEstimate(ceiling >= MATCH_THRESHOLD ? criteria : null);
    const { directorySize } = useIcpChoices();
    return (
        <View aria-live="polite">
            <Notice {...noticeFor({ ceiling, directorySize, ...estimate })} />
        </View>
    );
};

export default IcpReach;
